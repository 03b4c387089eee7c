import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import { getBaseName, toFilePath, toFileUri } from '../../utils/fileUris';
import type { Sharing } from '../sharing';
import { nativeFileSystem } from './nativeFileSystem';

const CAPTURE_JPEG_QUALITY = 0.95;

let isShareSheetOpen = false;

export const nativeSharing: Sharing = {
  async captureView(view) {
    const capturePath = toFilePath(await captureRef(view, { format: 'jpg', quality: CAPTURE_JPEG_QUALITY }));
    // The receiving app may read the file after the share sheet closes, so the next startup deletes it.
    const outputPath = `${nativeFileSystem.temporaryDirectory}/${getBaseName(capturePath)}`;
    await nativeFileSystem.createDirectory(nativeFileSystem.temporaryDirectory);
    await nativeFileSystem.moveFile(capturePath, outputPath);
    return outputPath;
  },

  async shareFile(path, mimeType, anchor) {
    // Android rejects a concurrent call, which a repeated tap would otherwise report as a failure.
    if (isShareSheetOpen) return;
    isShareSheetOpen = true;
    try {
      await shareAsync(toFileUri(path), { mimeType, anchor });
    } finally {
      isShareSheetOpen = false;
    }
  },
};
