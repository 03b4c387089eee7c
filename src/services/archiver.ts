/** `path` is relative to the archive root. `byteCount` is the uncompressed size. */
export type ArchiveEntry = { path: string; byteCount: number };

export type ArchiveOptions = {
  /** Aborting makes the operation reject. */
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
};

export type ExtractOptions = ArchiveOptions & {
  /** A nonempty list of the entries to extract. The default is every entry. */
  entryPaths?: string[];
};

/** Reads and writes ZIP files. A failed operation may leave partial output, which the caller deletes. */
export interface Archiver {
  /**
   * Writes an uncompressed ZIP to `archivePath`, which must not exist. A file in `sourcePaths` is stored at
   * the archive root. A directory contributes its contents, without its own name.
   */
  createArchive(sourcePaths: string[], archivePath: string, options: ArchiveOptions): Promise<void>;
  /** Returns file entries only. Rejects if `archivePath` is not a readable ZIP. */
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  extractArchive(archivePath: string, outputDirectory: string, options: ExtractOptions): Promise<void>;
}
