import { createFaultInjector } from '../../dev/faultInjector';
import { createMemoryFileSystem } from '../../dev/memoryFileSystem';
import { createPhotoStorage } from './photoStorage';

const SOURCE_URI = 'file:///library/photo.heic';

function createFixture() {
  const fileSystem = createMemoryFileSystem(createFaultInjector());
  const encodeJpeg = jest.fn(async (_sourceUri, maxLongEdge) => {
    const path = `${fileSystem.temporaryDirectory}/encoded.jpg`;
    fileSystem.addFile(path, new Uint8Array(maxLongEdge));
    return { path, width: maxLongEdge * 0.75, height: maxLongEdge };
  });
  return { fileSystem, encodeJpeg, photoStorage: createPhotoStorage(fileSystem, { encodeJpeg }) };
}

describe('importPhoto', () => {
  it('returns a file name without a directory, and the size of the full variant', async () => {
    const { photoStorage } = createFixture();
    expect(await photoStorage.importPhoto(SOURCE_URI, 'a1')).toEqual({
      id: 'a1',
      fileName: 'a1.jpg',
      width: 1536,
      height: 2048,
    });
  });

  it('moves both variants out of the temporary directory', async () => {
    const { photoStorage, fileSystem } = createFixture();
    await photoStorage.importPhoto(SOURCE_URI, 'a1');
    expect([...fileSystem.files.keys()]).toEqual([
      '/documents/photos/a/a1.jpg',
      '/documents/photos/a/a1.thumb.jpg',
    ]);
  });

  it('encodes the thumbnail from the full variant', async () => {
    const { photoStorage, encodeJpeg } = createFixture();
    await photoStorage.importPhoto(SOURCE_URI, 'a1');
    expect(encodeJpeg).toHaveBeenLastCalledWith('file:///documents/photos/a/a1.jpg', 640);
  });

  it('rejects with storageFull when less than 10 MB is free', async () => {
    const { photoStorage, fileSystem } = createFixture();
    fileSystem.getFreeByteCount = async () => 9_999_999;
    await expect(photoStorage.importPhoto(SOURCE_URI, 'a1')).rejects.toMatchObject({ code: 'storageFull' });
  });
});

describe('getPhotoUri', () => {
  it('resolves a file name against the current document directory', () => {
    const { fileSystem, encodeJpeg } = createFixture();
    const photoStorage = createPhotoStorage({ ...fileSystem, documentDirectory: '/moved' }, { encodeJpeg });
    expect(photoStorage.getPhotoUri('a1.jpg', 'thumbnail')).toBe('file:///moved/photos/a/a1.thumb.jpg');
  });
});

describe('listPhotoFiles', () => {
  it('lists both variants under the file name of the photo', async () => {
    const { photoStorage } = createFixture();
    await photoStorage.importPhoto(SOURCE_URI, 'a1');
    expect(await photoStorage.listPhotoFiles()).toEqual([
      { fileName: 'a1.jpg', relativePath: 'a/a1.jpg', byteCount: 2048 },
      { fileName: 'a1.jpg', relativePath: 'a/a1.thumb.jpg', byteCount: 640 },
    ]);
  });
});

describe('deletePhotos', () => {
  it('deletes both variants of the named photos only', async () => {
    const { photoStorage } = createFixture();
    await photoStorage.importPhoto(SOURCE_URI, 'a1');
    await photoStorage.importPhoto(SOURCE_URI, 'a2');
    await photoStorage.deletePhotos(['a1.jpg', 'missing.jpg']);
    expect(await photoStorage.listPhotoFiles()).toMatchObject([
      { fileName: 'a2.jpg' },
      { fileName: 'a2.jpg' },
    ]);
  });
});
