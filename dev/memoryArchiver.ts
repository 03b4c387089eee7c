import { unzipSync, zipSync } from 'fflate';
import type { ArchiveEntry, ArchiveOptions, Archiver } from '../src/services/archiver';
import { getBaseName } from '../src/utils/fileUris';
import type { MemoryFileSystem } from './memoryFileSystem';

function reportProgress({ signal, onProgress }: ArchiveOptions, fraction: number): void {
  if (signal?.aborted) throw new Error(`Archive operation aborted: fraction=${fraction}`);
  onProgress?.(fraction);
}

/** Reads and writes real ZIP files in `fileSystem`. */
export function createMemoryArchiver(fileSystem: MemoryFileSystem): Archiver {
  function listSourceFiles(sourcePath: string): [string, Uint8Array][] {
    if (fileSystem.files.has(sourcePath)) return [[getBaseName(sourcePath), fileSystem.readFile(sourcePath)]];
    const prefix = `${sourcePath}/`;
    return [...fileSystem.files]
      .filter(([path]) => path.startsWith(prefix))
      .map(([path, contents]) => [path.slice(prefix.length), contents]);
  }

  return {
    async createArchive(sourcePaths, archivePath, options) {
      const archive = zipSync(Object.fromEntries(sourcePaths.flatMap(listSourceFiles)), { level: 0 });
      reportProgress(options, 0.5);
      await fileSystem.writeFile(archivePath, archive);
      reportProgress(options, 1);
    },

    async listEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      unzipSync(fileSystem.readFile(archivePath), {
        filter({ name, originalSize }) {
          if (!name.endsWith('/')) entries.push({ path: name, byteCount: originalSize });
          return false;
        },
      });
      return entries;
    },

    async extractArchive(archivePath, outputDirectory, options) {
      const extractedFiles = unzipSync(fileSystem.readFile(archivePath), {
        filter: ({ name }) => !name.endsWith('/') && (options.entryPaths?.includes(name) ?? true),
      });
      reportProgress(options, 0.5);
      await fileSystem.createDirectory(outputDirectory);
      for (const [path, contents] of Object.entries(extractedFiles)) {
        fileSystem.addFile(`${outputDirectory}/${path}`, contents);
      }
      reportProgress(options, 1);
    },
  };
}
