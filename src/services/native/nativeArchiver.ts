import { listContents, NO_COMPRESSION, subscribe, unzip, zip } from 'react-native-zip-archive';
import { AppError } from '../../models/errors';
import { getParentDirectory } from '../../utils/fileUris';
import type { ArchiveEntry, ArchiveOptions, Archiver } from '../archiver';
import { nativeFileSystem, runFileWrite } from './nativeFileSystem';

async function runWithProgress(
  onProgress: ArchiveOptions['onProgress'],
  writeFiles: () => Promise<unknown>,
): Promise<void> {
  let reportedFraction = 0;
  const subscription = subscribe(({ progress }) => {
    // Android counts source paths as it reaches them, so it reports 1 after each one and then decreases.
    if (progress > reportedFraction && progress < 1) {
      reportedFraction = progress;
      onProgress?.(progress);
    }
  });
  try {
    await runFileWrite(writeFiles);
    onProgress?.(1);
  } finally {
    subscription.remove();
  }
}

async function listEntries(archivePath: string): Promise<ArchiveEntry[]> {
  const entries = await listContents(archivePath);
  return entries.filter(entry => !entry.isDirectory).map(({ path, size }) => ({ path, byteCount: size }));
}

/** On iOS, unzip ignores a failure to close an extracted file, which leaves that file truncated. */
async function verifyExtractedSizes(archivePath: string, outputDirectory: string): Promise<void> {
  const entries = await listEntries(archivePath);
  const byteCountsByPath = new Map(
    entries.map(entry => [`${outputDirectory}/${entry.path}`, entry.byteCount]),
  );
  const directories = new Set(Array.from(byteCountsByPath.keys(), getParentDirectory));

  for (const directory of directories) {
    for (const { name, byteCount } of await nativeFileSystem.listDirectory(directory)) {
      const expectedByteCount = byteCountsByPath.get(`${directory}/${name}`) ?? 0;
      if (byteCount < expectedByteCount) {
        throw new AppError(
          'unexpected',
          `Extracted file is truncated: byteCount=${byteCount}, expectedByteCount=${expectedByteCount}`,
        );
      }
    }
  }
}

export const nativeArchiver: Archiver = {
  listEntries,

  createArchive(sourcePaths, archivePath, { signal, onProgress }) {
    return runWithProgress(onProgress, () =>
      zip(sourcePaths, archivePath, { compressionLevel: NO_COMPRESSION, signal }),
    );
  },

  extractArchive(archivePath, outputDirectory, { signal, onProgress, entryPaths }) {
    return runWithProgress(onProgress, async () => {
      await unzip(archivePath, outputDirectory, { signal, entries: entryPaths });
      await verifyExtractedSizes(archivePath, outputDirectory);
    });
  },
};
