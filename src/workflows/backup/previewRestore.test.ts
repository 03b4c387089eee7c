import { strToU8, unzipSync, zipSync } from 'fflate';
import {
  createArchive,
  editManifest,
  listTemporaryFiles,
  previewArchive,
  readDeviceState,
  restoreArchive,
} from '../../../dev/testing/backupHelpers';
import { buildPaint, buildPhoto, buildPourWithPaints } from '../../../dev/testing/builders';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { MAX_MANIFEST_BYTE_COUNT, MAX_MANIFEST_POUR_COUNT } from '../../models/backup/manifest';
import { previewRestore } from './previewRestore';

const TEXT = strToU8('text');

let archive;
let files;
let sourceState;
let services;

beforeAll(async () => {
  const pour = buildPourWithPaints([buildPaint()], { title: 'Reef', photos: [buildPhoto()] });
  const source = await createTestServices({ pours: [pour] });
  archive = await createArchive(source);
  files = unzipSync(archive);
  sourceState = await readDeviceState(source);
});

beforeEach(async () => {
  services = await createTestServices();
});

function getProblem(contents, name) {
  return previewArchive(services, contents, name).then(
    () => null,
    error => error.problem,
  );
}

function renameFiles(getPath) {
  return Object.fromEntries(Object.entries(files).map(([path, contents]) => [getPath(path), contents]));
}

describe('a valid backup', () => {
  it('returns null when the selection is canceled', async () => {
    expect(await previewRestore(services)).toBeNull();
  });

  it('counts the additions', async () => {
    expect((await previewArchive(services, archive)).counts).toMatchObject({
      pourCount: 1,
      photoCount: 1,
      paintCount: 1,
      techniqueCount: 0,
    });
  });

  it('does not change the logbook', async () => {
    const initialState = await readDeviceState(services);

    await previewArchive(services, archive);

    expect(await readDeviceState(services)).toEqual(initialState);
  });

  it('extracts no photo', async () => {
    await previewArchive(services, archive);

    expect(listTemporaryFiles(services).filter(path => path.endsWith('.jpg'))).toEqual([]);
  });
});

describe('a backup that was zipped again', () => {
  it.each([
    ['an enclosing directory', () => renameFiles(path => `Été 2027/My backup/${path}`)],
    ['backslash separators', () => renameFiles(path => `Backup/${path}`.replaceAll('/', '\\'))],
    [
      'system files',
      () => ({ ...files, '__MACOSX/._logbook.json': TEXT, '.DS_Store': TEXT, 'p/Thumbs.db': TEXT }),
    ],
  ])('restores with %s', async (_description, getFiles) => {
    await restoreArchive(services, zipSync(getFiles()));

    expect(await readDeviceState(services)).toEqual(sourceState);
  });
});

describe('an invalid archive', () => {
  it('reports a file of another type as notBackup', async () => {
    expect(await getProblem(TEXT, 'pours.csv')).toEqual({ code: 'notBackup' });
  });

  it.each([
    ['a ZIP without a manifest', 'notBackup', () => zipSync({ 'photo.jpg': TEXT })],
    ['the manifest of another app', 'notBackup', () => zipSync({ 'logbook.json': strToU8('{"version":1}') })],
    ['a truncated ZIP', 'damaged', () => archive.subarray(0, archive.length / 2)],
    ['an empty file', 'damaged', () => new Uint8Array()],
    [
      'a truncated manifest',
      'damaged',
      () => zipSync({ 'logbook.json': files['logbook.json'].subarray(0, 99) }),
    ],
    [
      'two manifests',
      'multipleBackups',
      () => zipSync({ ...files, ...renameFiles(path => `older/${path}`) }),
    ],
  ])('reports %s as %s', async (_description, code, getContents) => {
    expect(await getProblem(getContents())).toEqual({ code });
  });

  it.each(['../photo.jpg', 'a/../../photo.jpg', '..\\photo.jpg', '/photo.jpg', 'C:\\photo.jpg'])(
    'reports the entry %s as unsafePath',
    async path => {
      expect(await getProblem(zipSync({ ...files, [path]: TEXT }))).toEqual({ code: 'unsafePath' });
    },
  );

  it('reports an oversized manifest from the archive index', async () => {
    services.archiver.listEntries = async () => [
      { path: 'logbook.json', byteCount: MAX_MANIFEST_BYTE_COUNT + 1 },
    ];

    expect(await getProblem(archive)).toEqual({ code: 'tooLarge' });
  });

  it('deletes the cached copy', async () => {
    await getProblem(TEXT);

    expect(listTemporaryFiles(services)).toEqual([]);
  });
});

describe('an invalid manifest', () => {
  it('reports a newer version before validating its records', async () => {
    const contents = editManifest(archive, manifest => Object.assign(manifest, { version: 2, pours: null }));

    expect(await getProblem(contents)).toEqual({ code: 'newerVersion' });
  });

  it('reports too many pours before validating them', async () => {
    const contents = editManifest(
      archive,
      manifest => (manifest.pours = new Array(MAX_MANIFEST_POUR_COUNT + 1)),
    );

    expect(await getProblem(contents)).toEqual({ code: 'tooLarge' });
  });

  it('reports a photo file name with a path as unsafePath', async () => {
    const contents = editManifest(archive, ({ pours }) => (pours[0].photos[0].fileName = '../photo.jpg'));

    expect(await getProblem(contents)).toEqual({ code: 'unsafePath' });
  });

  it('names the invalid record', async () => {
    const contents = editManifest(archive, ({ pours }) => (pours[0].rating = 6));

    expect(await getProblem(contents)).toMatchObject({ recordName: 'Reef' });
  });

  it.each([
    ['pours', manifest => delete manifest.pours],
    ['pours[0]', ({ pours }) => (pours[0] = null)],
    ['pours[0].rating', ({ pours }) => (pours[0].rating = '4')],
    ['pours[0].title', ({ pours }) => (pours[0].title = 'x'.repeat(81))],
    ['pours[0].pourDate', ({ pours }) => (pours[0].pourDate = '2027-02-30')],
    ['pours[0].techniqueId', ({ pours }) => (pours[0].techniqueId = 'unknown')],
    ['pours[0].tagIds', ({ pours }) => pours[0].tagIds.push('unknown')],
    ['pours[0].recipe.lines[0].paintId', ({ paints }) => paints.pop()],
    ['pours[0].recipe.lines[0].mixId', ({ pours }) => (pours[0].recipe.lines[0].mixId = 'unknown')],
    ['pours[0].recipe.lines[1].id', ({ pours: [{ recipe }] }) => recipe.lines.push(recipe.lines[0])],
    ['pours[0].photos[1].id', ({ pours: [{ photos }] }) => photos.push(photos[0])],
    ['pours[1].id', ({ pours }) => pours.push(pours[0])],
    ['paints[1].id', ({ paints }) => paints.push(paints[0])],
    ['paints[0].purchaseUrl', ({ paints }) => (paints[0].purchaseUrl = 'tel:5550100')],
    ['settings.defaultCurrency', ({ settings }) => (settings.defaultCurrency = 'euro')],
  ])('reports an invalid value at %s', async (fieldPath, applyEdit) => {
    expect(await getProblem(editManifest(archive, applyEdit))).toMatchObject({
      code: 'invalidRecord',
      fieldPath,
    });
  });
});
