export type TaskStep = 'opening' | 'reading' | 'archiving' | 'validating' | 'copying' | 'committing';

/** `fraction` is the completed part of the whole task, from 0 to 1. */
export type TaskProgress = { step: TaskStep; fraction: number };

export type TaskOptions = {
  /** Aborting makes the task reject, unless it has reported the `committing` step. */
  signal?: AbortSignal;
  onProgress?: (progress: TaskProgress) => void;
};

export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('Task was aborted');
}
