import type { Photo } from '../../src/models/photo';

/** The size of every file in ./photos. */
const PHOTO_SIZE = { width: 880, height: 1100 };

const UUID_PREFIX = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}-/;

/** `id` is the base name of a file in ./photos, optionally prefixed with a UUID and a hyphen. */
export function createSamplePhoto(id: string): Photo {
  return { id, fileName: `${id}.jpg`, ...PHOTO_SIZE };
}

/** Returns the name of the file in ./photos that has the image of a sample or generated photo. */
export function getSamplePhotoName(fileName: string): string {
  return fileName.replace(UUID_PREFIX, '');
}
