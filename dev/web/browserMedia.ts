// react-native-view-shot imports this lazily, and the development server responds to that request with 404.
import 'html2canvas-pro';
import { captureRef } from 'react-native-view-shot';
import type { DocumentPicker } from '../../src/services/documentPicker';
import type { ImageEncoder } from '../../src/services/imageEncoder';
import type { PhotoPicker, PhotoPickerResult } from '../../src/services/photoPicker';
import type { Sharing } from '../../src/services/sharing';
import { getBaseName } from '../../src/utils/fileUris';
import type { MemoryFileSystem } from '../memoryFileSystem';
import { downloadFile, fetchBytes, selectFiles } from './browserFiles';

function addTemporaryFile(
  fileSystem: MemoryFileSystem,
  extension: string,
  contents: ArrayBuffer | Uint8Array,
): string {
  const path = `${fileSystem.temporaryDirectory}/${crypto.randomUUID()}.${extension}`;
  fileSystem.addFile(path, new Uint8Array(contents));
  return path;
}

export function createBrowserPhotoPicker(isPermissionDenied: boolean): PhotoPicker {
  async function selectPhotos(maxCount: number): Promise<PhotoPickerResult> {
    if (isPermissionDenied) return { status: 'permissionDenied' };
    const files = await selectFiles({ accept: 'image/*', multiple: maxCount > 1 });
    if (files.length === 0) return { status: 'canceled' };
    return { status: 'selected', uris: files.slice(0, maxCount).map(file => URL.createObjectURL(file)) };
  }
  return { selectPhotos, capturePhoto: () => selectPhotos(1), findInterruptedCapture: async () => null };
}

export function createCanvasImageEncoder(fileSystem: MemoryFileSystem): ImageEncoder {
  return {
    async encodeJpeg(sourceUri, maxLongEdge) {
      const bitmap = await createImageBitmap(await (await fetch(sourceUri)).blob());
      const scale = Math.min(1, maxLongEdge / Math.max(bitmap.width, bitmap.height));
      const width = Math.round(bitmap.width * scale);
      const height = Math.round(bitmap.height * scale);
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
      return { path: addTemporaryFile(fileSystem, 'jpg', await blob.arrayBuffer()), width, height };
    },
  };
}

export function createBrowserDocumentPicker(fileSystem: MemoryFileSystem): DocumentPicker {
  return {
    async selectArchive() {
      const [file] = await selectFiles({ accept: '.zip', multiple: false });
      if (!file) return { status: 'canceled' };
      return {
        status: 'selected',
        name: file.name,
        path: addTemporaryFile(fileSystem, 'zip', await file.arrayBuffer()),
      };
    },
    async saveFile(path, mimeType) {
      downloadFile(getBaseName(path), fileSystem.readFile(path), mimeType);
      return 'saved';
    },
  };
}

/** Sharing a file downloads it. */
export function createBrowserSharing(fileSystem: MemoryFileSystem): Sharing {
  return {
    async captureView(view) {
      const dataUri = await captureRef(view, { format: 'jpg', result: 'data-uri' });
      return addTemporaryFile(fileSystem, 'jpg', await fetchBytes(dataUri));
    },
    shareFile: async (path, mimeType) => downloadFile(getBaseName(path), fileSystem.readFile(path), mimeType),
  };
}
