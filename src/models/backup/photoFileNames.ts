import type { Pour } from '../pour';

export function getPhotoFileNames(pours: Pour[]): Set<string> {
  return new Set(pours.flatMap(pour => pour.photos.map(photo => photo.fileName)));
}
