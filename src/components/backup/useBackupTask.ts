import { useEffect, useRef, useState } from 'react';
import { BackupError, getBackupProblem, type BackupProblem } from '../../models/backup/backupError';
import type { TaskOptions, TaskProgress, TaskStep } from '../../models/backup/backupTask';
import { useServices } from '../../services/platformContext';

export type BackupTask = ReturnType<typeof useBackupTask>;

/** Runs one backup or restore operation at a time with the screen on. Unmounting aborts it. */
export function useBackupTask() {
  const { crashReporter, wakeLock } = useServices();
  // Primitive values, so that a progress event within the same percent causes no render.
  const [step, setStep] = useState<TaskStep | null>(null);
  const [percent, setPercent] = useState(0);
  const [isCanceling, setIsCanceling] = useState(false);
  const [problem, setProblem] = useState<BackupProblem | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function handleProgress(progress: TaskProgress) {
    setStep(progress.step);
    setPercent(Math.round(progress.fraction * 100));
  }

  async function runTask(runOperation: (options: TaskOptions) => Promise<void>): Promise<void> {
    if (controllerRef.current) return;
    const controller = new AbortController();
    const releaseLock = wakeLock.acquireLock();
    controllerRef.current = controller;
    setProblem(null);
    setIsCanceling(false);
    try {
      await runOperation({ signal: controller.signal, onProgress: handleProgress });
    } catch (error) {
      if (controller.signal.aborted) return;
      if (!(error instanceof BackupError)) crashReporter.reportError(error);
      setProblem(getBackupProblem(error));
    } finally {
      controllerRef.current = null;
      releaseLock();
      setStep(null);
    }
  }

  function cancelTask() {
    controllerRef.current?.abort();
    setIsCanceling(true);
  }

  const isCancelable = step !== null && step !== 'committing';
  return { step, percent, isCancelable, isCanceling, problem, runTask, cancelTask };
}
