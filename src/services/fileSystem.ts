export type DirectoryEntry = { name: string; isDirectory: boolean; byteCount: number };

/**
 * Paths are absolute, without a scheme or percent-encoding.
 * A write that fails because the device is full rejects with AppError `storageFull`.
 */
export interface FileSystem {
  /** Persistent storage that is private to the app. */
  documentDirectory: string;
  /** A cache subdirectory that only this app's code writes to. Startup deletes it, so it may not exist. */
  temporaryDirectory: string;
  /** Returns the URI from which an image component loads the file at `path`. */
  getFileUri(path: string): string;
  /** Creates `path` and its parents. Does nothing if it exists. */
  createDirectory(path: string): Promise<void>;
  /** Returns the direct children of `path`, or an empty list if it does not exist. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Reads UTF-8. */
  readTextFile(path: string): Promise<string>;
  /** Writes UTF-8. The parent directory must exist. */
  writeTextFile(path: string, text: string): Promise<void>;
  /** The parent of `destinationPath` must exist, and `destinationPath` must not. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a directory tree. Does nothing if `path` does not exist. */
  deletePath(path: string): Promise<void>;
  /** Deletes `temporaryDirectory`, and the temporary files of the platform's pickers. */
  deleteTemporaryFiles(): Promise<void>;
  getFreeByteCount(): Promise<number>;
}
