export type ErrorCode = 'storageFull' | 'newerDataVersion' | 'unexpected';

/** A failure whose cause the UI can name. Crash reports may include `message`, so it has no user content. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}

/** Accepts a thrown value, or the ErrorCode with which a store endpoint or thunk rejected. */
export function getErrorCode(error: unknown): ErrorCode {
  if (error instanceof AppError) return error.code;
  return error === 'storageFull' || error === 'newerDataVersion' ? error : 'unexpected';
}
