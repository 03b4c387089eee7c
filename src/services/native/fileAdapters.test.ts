import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import RNFS from 'react-native-fs';
import { captureRef } from 'react-native-view-shot';
import { listContents, subscribe, zip } from 'react-native-zip-archive';
import { nativeArchiver } from './nativeArchiver';
import { nativeDocumentPicker } from './nativeDocumentPicker';
import { nativeFileSystem } from './nativeFileSystem';
import { nativeSharing } from './nativeSharing';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { zip: 'application/zip' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  TemporaryDirectoryPath: '/tmp',
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readDir: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('react-native-zip-archive');

const UUID = '0B7E6F0A-58A1-4C3B-9D2E-7F1A2B3C4D5E';

function mockDirectories(fileNamesByDirectory, size = 100) {
  RNFS.exists.mockImplementation(async path => path in fileNamesByDirectory);
  RNFS.readDir.mockImplementation(async path =>
    fileNamesByDirectory[path].map(name => ({
      name,
      path: `${path}/${name}`,
      size,
      isDirectory: () => false,
    })),
  );
}

beforeEach(() => {
  RNFS.getFSInfo.mockResolvedValue({ freeSpace: 1e9 });
  mockDirectories({});
});

describe('nativeFileSystem', () => {
  it('lists the entries of a directory', async () => {
    mockDirectories({ '/photos': ['a.jpg'] });
    expect(await nativeFileSystem.listDirectory('/photos')).toEqual([
      { name: 'a.jpg', isDirectory: false, byteCount: 100 },
    ]);
  });

  it('lists a missing directory as empty', async () => {
    expect(await nativeFileSystem.listDirectory('/photos')).toEqual([]);
  });

  it('ignores the deletion of a missing path', async () => {
    RNFS.unlink.mockRejectedValueOnce(new Error('File does not exist'));
    await expect(nativeFileSystem.deletePath('/photos')).resolves.toBeUndefined();
  });

  it('rejects when an existing path cannot be deleted', async () => {
    mockDirectories({ '/photos': [] });
    RNFS.unlink.mockRejectedValueOnce(new Error('EACCES'));
    await expect(nativeFileSystem.deletePath('/photos')).rejects.toThrow('EACCES');
  });

  it('rejects with storageFull when the error names ENOSPC', async () => {
    RNFS.moveFile.mockRejectedValueOnce(new Error('write failed: ENOSPC (No space left on device)'));
    await expect(nativeFileSystem.moveFile('/a', '/b')).rejects.toMatchObject({ code: 'storageFull' });
  });

  it('rejects with storageFull when a write fails without free space', async () => {
    RNFS.getFSInfo.mockResolvedValue({ freeSpace: 4096 });
    File.mockImplementation(() => ({
      write() {
        throw new Error('The file could not be saved');
      },
    }));
    await expect(nativeFileSystem.writeTextFile('/a', '{}')).rejects.toMatchObject({ code: 'storageFull' });
  });

  it('rejects with the original error when free space remains', async () => {
    RNFS.mkdir.mockRejectedValueOnce(new Error('EACCES'));
    await expect(nativeFileSystem.createDirectory('/photos')).rejects.toThrow('EACCES');
  });

  it('deletes only the temporary files of the app and its pickers', async () => {
    mockDirectories({
      '/cache': ['rn_image_picker_lib_temp_1.jpg', UUID, 'ImageManipulator', 'sentry', 'http-cache'],
      '/tmp': [`${UUID}.jpg`, 'com.artpourlogbook.app-Inbox', 'CFNetworkDownload_1.tmp'],
    });

    await nativeFileSystem.deleteTemporaryFiles();

    expect(RNFS.unlink.mock.calls.flat()).toEqual([
      nativeFileSystem.temporaryDirectory,
      '/cache/rn_image_picker_lib_temp_1.jpg',
      `/cache/${UUID}`,
      '/cache/ImageManipulator',
      `/tmp/${UUID}.jpg`,
      '/tmp/com.artpourlogbook.app-Inbox',
    ]);
  });
});

describe('nativeArchiver', () => {
  const removeSubscription = jest.fn();

  beforeEach(() => {
    subscribe.mockReturnValue({ remove: removeSubscription });
    listContents.mockResolvedValue([
      { path: 'a/', size: 0, isDirectory: true },
      { path: 'a/a1.jpg', size: 100, isDirectory: false },
    ]);
  });

  it('lists file entries only', async () => {
    expect(await nativeArchiver.listEntries('/backup.zip')).toEqual([{ path: 'a/a1.jpg', byteCount: 100 }]);
  });

  it('writes an uncompressed archive with the abort signal', async () => {
    const { signal } = new AbortController();
    await nativeArchiver.createArchive(['/photos'], '/backup.zip', { signal });
    expect(zip).toHaveBeenCalledWith(['/photos'], '/backup.zip', { compressionLevel: 0, signal });
  });

  it('reports increasing progress that reaches 1 only on completion', async () => {
    const onProgress = jest.fn();
    zip.mockImplementationOnce(async () => {
      const [emitProgress] = subscribe.mock.lastCall;
      [0, 1, 0.5, 0.25, 0.75, 1].forEach(progress => emitProgress({ progress }));
    });

    await nativeArchiver.createArchive(['/manifest.json', '/photos'], '/backup.zip', { onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([0.5, 0.75, 1]);
  });

  it('removes its progress subscription after a failure', async () => {
    zip.mockRejectedValueOnce(new Error('unable to zip'));
    await expect(nativeArchiver.createArchive(['/photos'], '/backup.zip', {})).rejects.toThrow(
      'unable to zip',
    );
    expect(removeSubscription).toHaveBeenCalled();
  });

  it('accepts extracted files of the listed size', async () => {
    mockDirectories({ '/output/a': ['a1.jpg'] }, 100);
    await expect(nativeArchiver.extractArchive('/backup.zip', '/output', {})).resolves.toBeUndefined();
  });

  it('rejects when an extracted file is truncated', async () => {
    mockDirectories({ '/output/a': ['a1.jpg'] }, 60);
    await expect(nativeArchiver.extractArchive('/backup.zip', '/output', {})).rejects.toThrow('byteCount=60');
  });
});

describe('nativeDocumentPicker', () => {
  const saveBackup = () => nativeDocumentPicker.saveFile('/cache/My pours.zip', 'application/zip');

  beforeEach(() => {
    pick.mockResolvedValue([{ uri: 'content://documents/1', name: 'My pours.zip' }]);
    saveDocuments.mockResolvedValue([{ uri: 'content://documents/2', error: null }]);
  });

  it('returns the path of a local copy and the original name', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///App%20Cache/backup.zip' }]);
    expect(await nativeDocumentPicker.selectArchive()).toEqual({
      status: 'selected',
      path: '/App Cache/backup.zip',
      name: 'My pours.zip',
    });
  });

  it('returns canceled when the user closes the open dialog', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await nativeDocumentPicker.selectArchive()).toEqual({ status: 'canceled' });
  });

  it('rejects with storageFull when the local copy does not fit', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'write failed: ENOSPC' }]);
    await expect(nativeDocumentPicker.selectArchive()).rejects.toMatchObject({ code: 'storageFull' });
  });

  it('saves a copy under the name of the source file', async () => {
    expect(await saveBackup()).toBe('saved');
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///cache/My%20pours.zip'],
      fileName: 'My pours.zip',
      mimeType: 'application/zip',
      copy: true,
    });
  });

  it('returns canceled when the user closes the save dialog', async () => {
    saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await saveBackup()).toBe('canceled');
  });

  it('rejects when saveDocuments resolves with an error', async () => {
    saveDocuments.mockResolvedValue([{ error: 'No data was copied' }]);
    await expect(saveBackup()).rejects.toThrow('No data was copied');
  });
});

describe('nativeSharing', () => {
  const shareCard = () => nativeSharing.shareFile('/cache/Pour #2.jpg', 'image/jpeg');

  it.each(['file:///tmp/card.jpg', '/tmp/card.jpg'])(
    'moves the capture %s to temporaryDirectory',
    async uri => {
      captureRef.mockResolvedValue(uri);
      expect(await nativeSharing.captureView({})).toBe('/cache/logbook/card.jpg');
      expect(RNFS.moveFile).toHaveBeenCalledWith('/tmp/card.jpg', '/cache/logbook/card.jpg');
    },
  );

  it('shares an encoded file URI', async () => {
    await shareCard();
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/Pour%20%232.jpg', { mimeType: 'image/jpeg' });
  });

  it('opens one share sheet for concurrent calls', async () => {
    await Promise.all([shareCard(), shareCard()]);
    expect(shareAsync).toHaveBeenCalledTimes(1);
  });
});
