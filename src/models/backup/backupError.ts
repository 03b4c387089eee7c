import { getErrorCode } from '../errors';

export type BackupProblem =
  | { code: 'notBackup' | 'multipleBackups' | 'damaged' | 'newerVersion' | 'unsafePath' | 'tooLarge' }
  | { code: 'storageFull' | 'unexpected' }
  | { code: 'insufficientSpace'; missingByteCount: number }
  /** `fieldPath` locates the value in the manifest, as in `pours[3].rating`. */
  | { code: 'invalidRecord'; fieldPath: string; recordName: string | null };

/** Ends a backup or restore for a cause that the UI names. Only `problem` may hold user content. */
export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem) {
    super(`Backup operation failed: code=${problem.code}`);
    this.name = 'BackupError';
    this.problem = problem;
  }
}

export function getBackupProblem(error: unknown): BackupProblem {
  if (error instanceof BackupError) return error.problem;
  return { code: getErrorCode(error) === 'storageFull' ? 'storageFull' : 'unexpected' };
}
