import { errorCodes, keepLocalCopy, pick, saveDocuments, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { getBaseName, toFilePath, toFileUri } from '../../utils/fileUris';
import type { DocumentPicker } from '../documentPicker';
import { getNativeErrorCode } from './nativeErrorCode';
import { runFileWrite } from './nativeFileSystem';

// A provider's display name may be absent or contain path separators, so the copy has a fixed name.
const LOCAL_COPY_NAME = 'backup.zip';

// Android providers retain the MIME type that a browser or mail client assigned to the ZIP file.
const ARCHIVE_TYPES =
  Platform.OS === 'android'
    ? [types.zip, 'application/x-zip-compressed', 'application/octet-stream']
    : [types.zip];

/** Returns null if the user cancels the dialog. */
async function waitForDialog<Value>(dialogResult: Promise<Value>): Promise<Value | null> {
  try {
    return await dialogResult;
  } catch (error) {
    if (getNativeErrorCode(error) === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`keepLocalCopy failed: copyError=${copy.copyError}`);
  return toFilePath(copy.localUri);
}

export const nativeDocumentPicker: DocumentPicker = {
  async selectArchive() {
    const documents = await waitForDialog(pick({ type: ARCHIVE_TYPES }));
    if (!documents) return { status: 'canceled' };
    const [{ uri, name }] = documents;
    const path = await runFileWrite(() => copyToCache(uri));
    return { status: 'selected', path, name: name ?? LOCAL_COPY_NAME };
  },

  async saveFile(path, mimeType) {
    const documents = await waitForDialog(
      // Without `copy`, iOS moves the source file.
      saveDocuments({ sourceUris: [toFileUri(path)], fileName: getBaseName(path), mimeType, copy: true }),
    );
    if (!documents) return 'canceled';
    const [{ error }] = documents;
    if (error) throw new Error(`saveDocuments failed: error=${error}`);
    return 'saved';
  },
};
