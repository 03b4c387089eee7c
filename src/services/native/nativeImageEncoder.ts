import { File } from 'expo-file-system';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageResult,
} from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { AppError } from '../../models/errors';
import { toFilePath } from '../../utils/fileUris';
import { createTaskQueue } from '../../utils/taskQueue';
import type { EncodedImage, ImageEncoder } from '../imageEncoder';

const JPEG_QUALITY = 0.85;

// Images are decoded at full size, so encoding one at a time bounds memory use.
const enqueueTask = createTaskQueue();

async function limitLongEdge(context: ImageManipulatorContext, maxLongEdge: number): Promise<void> {
  // The rendered image is upright, whereas the source file's dimensions ignore its EXIF orientation.
  const uprightImage = await context.renderAsync();
  const { width, height } = uprightImage;
  uprightImage.release();

  // resize enlarges a smaller image, and retains the aspect ratio only when given one dimension.
  if (Math.max(width, height) > maxLongEdge) {
    context.resize(width >= height ? { width: maxLongEdge } : { height: maxLongEdge });
  }
}

async function saveJpeg(context: ImageManipulatorContext): Promise<ImageResult> {
  const image = await context.renderAsync();
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    image.release();
  }
}

/** On Android, saveAsync resolves with a truncated file if the device becomes full during the write. */
async function verifyJpegEndMarker(uri: string): Promise<void> {
  const bytes = await new File(uri).bytes();
  const byteCount = bytes.length;
  if (bytes[byteCount - 2] !== 0xff || bytes[byteCount - 1] !== 0xd9) {
    throw new AppError('storageFull', `Encoded JPEG has no end-of-image marker: byteCount=${byteCount}`);
  }
}

async function encodeJpeg(sourceUri: string, maxLongEdge: number): Promise<EncodedImage> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    await limitLongEdge(context, maxLongEdge);
    const { uri, width, height } = await saveJpeg(context);
    if (Platform.OS === 'android') await verifyJpegEndMarker(uri);
    return { path: toFilePath(uri), width, height };
  } finally {
    context.release();
  }
}

export const nativeImageEncoder: ImageEncoder = {
  encodeJpeg: (sourceUri, maxLongEdge) => enqueueTask(() => encodeJpeg(sourceUri, maxLongEdge)),
};
