import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import RNFS from 'react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request as requestPermission } from 'react-native-permissions';
import { setPlatform } from '../../../dev/testing/setPlatform';
import { nativeImageEncoder } from './nativeImageEncoder';
import { nativePhotoPicker } from './nativePhotoPicker';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('react-native-fs', () => ({ readDir: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: { IOS: { CAMERA: 'ios.permission.CAMERA' } },
  request: jest.fn(),
}));

const SOURCE_URI = 'file:///tmp/source.jpg';

afterEach(() => jest.restoreAllMocks());

describe('nativePhotoPicker', () => {
  beforeEach(() => {
    launchCamera.mockResolvedValue({ assets: [{ uri: SOURCE_URI }] });
    launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }] });
  });

  it('truncates the selection to maxCount', async () => {
    expect(await nativePhotoPicker.selectPhotos(2)).toEqual({ status: 'selected', uris: ['a', 'b'] });
  });

  it.each([
    ['returns a capture after startedAt', { size: 9, mtime: new Date(2000) }, 'file:///cache/a.jpg'],
    ['ignores an earlier capture', { size: 9, mtime: new Date(500) }, null],
    ['ignores an empty file', { size: 0, mtime: new Date(2000) }, null],
  ])('findInterruptedCapture %s', async (_description, file, expectedUri) => {
    RNFS.readDir.mockResolvedValue([
      { name: 'rn_image_picker_lib_temp_a.jpg', path: '/cache/a.jpg', ...file },
    ]);
    expect(await nativePhotoPicker.findInterruptedCapture(1000)).toBe(expectedUri);
  });

  it('rejects a maxCount of 0', async () => {
    await expect(nativePhotoPicker.selectPhotos(0)).rejects.toThrow('maxCount=0');
  });

  it.each([
    [{ didCancel: true }, 'canceled'],
    [{ errorCode: 'permission' }, 'permissionDenied'],
    [{ errorCode: 'camera_unavailable' }, 'cameraUnavailable'],
  ])('maps the response %j to %s', async (response, status) => {
    requestPermission.mockResolvedValue('granted');
    launchCamera.mockResolvedValue(response);
    expect(await nativePhotoPicker.capturePhoto()).toEqual({ status });
  });

  it('rejects for another error code', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'others' });
    await expect(nativePhotoPicker.selectPhotos(1)).rejects.toThrow('errorCode=others');
  });

  it('cancels a second launch while the picker is open', async () => {
    const results = await Promise.all([nativePhotoPicker.selectPhotos(1), nativePhotoPicker.selectPhotos(1)]);
    expect(results).toMatchObject([{ status: 'selected' }, { status: 'canceled' }]);
  });

  it.each([
    ['granted', 'selected'],
    ['blocked', 'permissionDenied'],
    ['unavailable', 'cameraUnavailable'],
  ])('maps the iOS camera permission %s to %s', async (permissionStatus, status) => {
    setPlatform('ios');
    requestPermission.mockResolvedValue(permissionStatus);
    expect(await nativePhotoPicker.capturePhoto()).toMatchObject({ status });
  });

  it('opens the Android camera without requesting a permission', async () => {
    setPlatform('android');
    expect(await nativePhotoPicker.capturePhoto()).toEqual({ status: 'selected', uris: [SOURCE_URI] });
    expect(requestPermission).not.toHaveBeenCalled();
  });
});

describe('nativeImageEncoder', () => {
  const saveAsync = jest.fn();
  let unreleasedCount;
  let maxUnreleasedCount;

  function createSharedObject(members) {
    unreleasedCount += 1;
    maxUnreleasedCount = Math.max(maxUnreleasedCount, unreleasedCount);
    return { ...members, release: () => (unreleasedCount -= 1) };
  }

  /** Like the library, applies `orientation` on load and derives the omitted dimension of a resize. */
  function mockSourceImage({ width, height, orientation }) {
    ImageManipulator.manipulate.mockImplementation(() => {
      let size = orientation === 6 ? { width: height, height: width } : { width, height };
      const aspectRatio = size.width / size.height;
      return createSharedObject({
        renderAsync: async () => createSharedObject({ ...size, saveAsync }),
        resize(target) {
          size = {
            width: target.width ?? Math.round(target.height * aspectRatio),
            height: target.height ?? Math.round(target.width / aspectRatio),
          };
        },
      });
    });
  }

  const mockOutputBytes = bytes => File.mockImplementation(() => ({ bytes: async () => bytes }));
  const encodeSource = () => nativeImageEncoder.encodeJpeg(SOURCE_URI, 2048);

  beforeEach(() => {
    unreleasedCount = 0;
    maxUnreleasedCount = 0;
    saveAsync.mockImplementation(async function () {
      return { uri: 'file:///App%20Cache/output.jpg', width: this.width, height: this.height };
    });
    mockSourceImage({ width: 800, height: 600 });
    mockOutputBytes(Uint8Array.of(0xff, 0xd8, 0xff, 0xd9));
  });

  it.each([
    [{ width: 4000, height: 3000, orientation: 6 }, 1536, 2048],
    [{ width: 4000, height: 3000 }, 2048, 1536],
    [{ width: 3000, height: 3000 }, 2048, 2048],
    [{ width: 800, height: 600 }, 800, 600],
  ])('encodes %j as %i×%i', async (source, width, height) => {
    mockSourceImage(source);
    expect(await encodeSource()).toMatchObject({ width, height });
  });

  it('re-encodes an image that needs no resize as JPEG', async () => {
    await encodeSource();
    expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });

  it('returns a decoded path', async () => {
    expect((await encodeSource()).path).toBe('/App Cache/output.jpg');
  });

  it('holds one context and one image during concurrent calls', async () => {
    await Promise.all([encodeSource(), encodeSource(), encodeSource()]);
    expect(maxUnreleasedCount).toBe(2);
  });

  it('releases every native object when saving fails', async () => {
    saveAsync.mockRejectedValue(new Error('Write failed'));
    await expect(encodeSource()).rejects.toThrow('Write failed');
    expect(unreleasedCount).toBe(0);
  });

  it('rejects with storageFull when Android writes a truncated JPEG', async () => {
    setPlatform('android');
    mockOutputBytes(Uint8Array.of(0xff, 0xd8, 0x12));
    await expect(encodeSource()).rejects.toMatchObject({ code: 'storageFull' });
  });
});
