import { AppError } from '../models/errors';
import type { Photo } from '../models/photo';
import type { FileSystem } from './fileSystem';
import type { ImageEncoder } from './imageEncoder';

export const PHOTO_VARIANTS = ['full', 'thumbnail'] as const;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

const MAX_LONG_EDGE: Record<PhotoVariant, number> = { full: 2048, thumbnail: 640 };
const THUMBNAIL_SUFFIX = '.thumb.jpg';
// Android reports no error when it encodes an image to a full disk, so importPhoto checks beforehand.
const MIN_FREE_BYTE_COUNT = 10_000_000;

export type PhotoFile = { fileName: string; relativePath: string; byteCount: number };

export interface PhotoStorage {
  /** The directory that getPhotoRelativePath results are relative to. */
  photoDirectory: string;
  /** Stores both variants of the image at `sourceUri`, under a file name derived from `photoId`. */
  importPhoto(sourceUri: string, photoId: string): Promise<Photo>;
  getPhotoUri(fileName: string, variant: PhotoVariant): string;
  /** Returns one entry for each stored variant. */
  listPhotoFiles(): Promise<PhotoFile[]>;
  /** Deletes both variants of each photo. Missing files are ignored. */
  deletePhotos(fileNames: string[]): Promise<void>;
}

/**
 * Photos are sharded by the first character of `fileName`. The Android ZIP writer reports progress, checks
 * for cancellation and rewrites its index once per top-level entry, so a backup needs a few such entries.
 */
function getShardName(fileName: string): string {
  return fileName.charAt(0);
}

export function getPhotoRelativePath(fileName: string, variant: PhotoVariant): string {
  const variantName = variant === 'full' ? fileName : fileName.replace('.jpg', THUMBNAIL_SUFFIX);
  return `${getShardName(fileName)}/${variantName}`;
}

export function createPhotoStorage(fileSystem: FileSystem, imageEncoder: ImageEncoder): PhotoStorage {
  const photoDirectory = `${fileSystem.documentDirectory}/photos`;

  function getPhotoPath(fileName: string, variant: PhotoVariant): string {
    return `${photoDirectory}/${getPhotoRelativePath(fileName, variant)}`;
  }

  function getPhotoUri(fileName: string, variant: PhotoVariant): string {
    return fileSystem.getFileUri(getPhotoPath(fileName, variant));
  }

  async function writeVariant(sourceUri: string, fileName: string, variant: PhotoVariant) {
    const { path, width, height } = await imageEncoder.encodeJpeg(sourceUri, MAX_LONG_EDGE[variant]);
    await fileSystem.moveFile(path, getPhotoPath(fileName, variant));
    return { width, height };
  }

  async function listShardFiles(shardName: string): Promise<PhotoFile[]> {
    const entries = await fileSystem.listDirectory(`${photoDirectory}/${shardName}`);
    return entries.map(({ name, byteCount }) => ({
      fileName: name.replace(THUMBNAIL_SUFFIX, '.jpg'),
      relativePath: `${shardName}/${name}`,
      byteCount,
    }));
  }

  return {
    photoDirectory,
    getPhotoUri,

    async importPhoto(sourceUri, photoId) {
      const freeByteCount = await fileSystem.getFreeByteCount();
      if (freeByteCount < MIN_FREE_BYTE_COUNT) {
        throw new AppError(
          'storageFull',
          `importPhoto requires ${MIN_FREE_BYTE_COUNT} bytes: freeByteCount=${freeByteCount}`,
        );
      }
      const fileName = `${photoId}.jpg`;
      await fileSystem.createDirectory(`${photoDirectory}/${getShardName(fileName)}`);
      const size = await writeVariant(sourceUri, fileName, 'full');
      await writeVariant(getPhotoUri(fileName, 'full'), fileName, 'thumbnail');
      return { id: photoId, fileName, ...size };
    },

    async listPhotoFiles() {
      const shards = (await fileSystem.listDirectory(photoDirectory)).filter(entry => entry.isDirectory);
      return (await Promise.all(shards.map(shard => listShardFiles(shard.name)))).flat();
    },

    async deletePhotos(fileNames) {
      const paths = fileNames.flatMap(fileName =>
        PHOTO_VARIANTS.map(variant => getPhotoPath(fileName, variant)),
      );
      await Promise.all(paths.map(path => fileSystem.deletePath(path)));
    },
  };
}
