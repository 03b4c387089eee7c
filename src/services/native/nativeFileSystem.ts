import { File } from 'expo-file-system';
import RNFS from 'react-native-fs';
import { AppError } from '../../models/errors';
import { toFileUri } from '../../utils/fileUris';
import type { FileSystem } from '../fileSystem';

const TEMPORARY_DIRECTORY = `${RNFS.CachesDirectoryPath}/logbook`;
const LOW_STORAGE_BYTE_COUNT = 10_000_000;

/** Matches the cache files of react-native-image-picker on Android. */
export const ANDROID_PICKER_FILE_PATTERN = /^rn_image_picker_lib_temp_/;

/** Names that libraries create, and never delete, in the system's cache and temporary directories. */
const LIBRARY_FILE_PATTERNS = [
  ANDROID_PICKER_FILE_PATTERN,
  // react-native-image-picker on iOS, and the document picker's local copies
  /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}(\.\w+)?$/i,
  // The iOS document picker
  /-Inbox$/,
  // expo-image-manipulator
  /^ImageManipulator$/,
];

async function getFreeByteCount(): Promise<number> {
  return (await RNFS.getFSInfo()).freeSpace;
}

/** Rejects with AppError `storageFull` if `writeFiles` fails on a full device. */
export async function runFileWrite<Value>(writeFiles: () => Promise<Value>): Promise<Value> {
  try {
    return await writeFiles();
  } catch (error) {
    // Android names ENOSPC in the message only, and several iOS errors omit the cause.
    const isFull = String(error).includes('ENOSPC') || (await getFreeByteCount()) < LOW_STORAGE_BYTE_COUNT;
    throw isFull ? new AppError('storageFull', 'File write failed: code=ENOSPC') : error;
  }
}

async function deletePath(path: string): Promise<void> {
  try {
    await RNFS.unlink(path);
  } catch (error) {
    // unlink rejects for a missing path, with no error code on Android.
    if (await RNFS.exists(path)) throw error;
  }
}

async function readDirectory(path: string) {
  return (await RNFS.exists(path)) ? RNFS.readDir(path) : [];
}

async function deleteLibraryFiles(directory: string): Promise<void> {
  for (const { name, path } of await readDirectory(directory)) {
    if (LIBRARY_FILE_PATTERNS.some(pattern => pattern.test(name))) await deletePath(path);
  }
}

export const nativeFileSystem: FileSystem = {
  documentDirectory: RNFS.DocumentDirectoryPath,
  temporaryDirectory: TEMPORARY_DIRECTORY,
  getFileUri: toFileUri,
  getFreeByteCount,
  deletePath,
  createDirectory: path => runFileWrite(() => RNFS.mkdir(path)),
  moveFile: (sourcePath, destinationPath) => runFileWrite(() => RNFS.moveFile(sourcePath, destinationPath)),

  // react-native-fs converts text to UTF-8 and Base64 in JavaScript, one character at a time, which needs
  // too much memory for a backup manifest. expo-file-system converts it natively.
  readTextFile: async path => new File(toFileUri(path)).text(),
  writeTextFile: (path, text) => runFileWrite(async () => new File(toFileUri(path)).write(text)),

  async listDirectory(path) {
    const entries = await readDirectory(path);
    return entries.map(entry => ({
      name: entry.name,
      isDirectory: entry.isDirectory(),
      byteCount: entry.size,
    }));
  },

  async deleteTemporaryFiles() {
    await deletePath(TEMPORARY_DIRECTORY);
    await deleteLibraryFiles(RNFS.CachesDirectoryPath);
    await deleteLibraryFiles(RNFS.TemporaryDirectoryPath);
  },
};
