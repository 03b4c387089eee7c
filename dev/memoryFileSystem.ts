import { strFromU8, strToU8 } from 'fflate';
import type { DirectoryEntry, FileSystem } from '../src/services/fileSystem';
import { getBaseName, getParentDirectory } from '../src/utils/fileUris';
import type { FaultInjector } from './faultInjector';

const TEMPORARY_DIRECTORY = '/cache';
const FREE_BYTE_COUNT = 64_000_000_000;

export interface MemoryFileSystem extends FileSystem {
  /** File contents by absolute path. */
  files: ReadonlyMap<string, Uint8Array>;
  readFile(path: string): Uint8Array;
  /** Creates the parent directories too, and is not subject to injected faults. */
  addFile(path: string, contents: Uint8Array): void;
  writeFile(path: string, contents: Uint8Array): Promise<void>;
}

/** Enforces the preconditions of FileSystem, so code that would fail on a phone fails here too. */
export function createMemoryFileSystem(faults: FaultInjector): MemoryFileSystem {
  const files = new Map<string, Uint8Array>();
  const childPathsByDirectory = new Map([['', new Set<string>()]]);

  function addDirectory(path: string): Set<string> {
    const existingChildPaths = childPathsByDirectory.get(path);
    if (existingChildPaths) return existingChildPaths;
    const childPaths = new Set<string>();
    addDirectory(getParentDirectory(path)).add(path);
    childPathsByDirectory.set(path, childPaths);
    return childPaths;
  }

  function addFile(path: string, contents: Uint8Array) {
    addDirectory(getParentDirectory(path)).add(path);
    files.set(path, contents);
  }

  function removeTree(path: string) {
    childPathsByDirectory.get(path)?.forEach(removeTree);
    childPathsByDirectory.delete(path);
    childPathsByDirectory.get(getParentDirectory(path))?.delete(path);
    files.delete(path);
  }

  function readFile(path: string): Uint8Array {
    const contents = files.get(path);
    if (!contents) throw new Error(`File does not exist: path=${path}`);
    return contents;
  }

  async function writeFile(path: string, contents: Uint8Array) {
    await faults.interceptWrite('file');
    if (!childPathsByDirectory.has(getParentDirectory(path))) {
      throw new Error(`Parent directory does not exist: path=${path}`);
    }
    addFile(path, contents);
  }

  async function deletePath(path: string) {
    await faults.interceptWrite('file');
    removeTree(path);
  }

  function getDirectoryEntry(path: string): DirectoryEntry {
    return {
      name: getBaseName(path),
      isDirectory: !files.has(path),
      byteCount: files.get(path)?.length ?? 0,
    };
  }

  return {
    documentDirectory: '/documents',
    temporaryDirectory: TEMPORARY_DIRECTORY,
    files,
    readFile,
    addFile,
    writeFile,
    deletePath,
    getFileUri: path => `file://${path}`,
    listDirectory: async path => Array.from(childPathsByDirectory.get(path) ?? [], getDirectoryEntry),
    readTextFile: async path => strFromU8(readFile(path)),
    writeTextFile: (path, text) => writeFile(path, strToU8(text)),
    deleteTemporaryFiles: () => deletePath(TEMPORARY_DIRECTORY),
    getFreeByteCount: async () => FREE_BYTE_COUNT,

    async createDirectory(path) {
      await faults.interceptWrite('file');
      addDirectory(path);
    },

    async moveFile(sourcePath, destinationPath) {
      if (files.has(destinationPath)) {
        throw new Error(`File already exists: destinationPath=${destinationPath}`);
      }
      await writeFile(destinationPath, readFile(sourcePath));
      removeTree(sourcePath);
    },
  };
}
