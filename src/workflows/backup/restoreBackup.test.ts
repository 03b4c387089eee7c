import fc from 'fast-check';
import { strToU8 } from 'fflate';
import { readFileSync } from 'node:fs';
import { seedPhotoFiles } from '../../../dev/seedServices';
import {
  createArchive,
  createArchiveOf,
  listTemporaryFiles,
  readDeviceState,
  restoreArchive,
} from '../../../dev/testing/backupHelpers';
import {
  buildPaint,
  buildPaintLine,
  buildPhoto,
  buildPour,
  buildPourWithPaints,
  buildSale,
  buildTag,
  buildTechnique,
} from '../../../dev/testing/builders';
import { createTestServices } from '../../../dev/testing/createTestServices';
import fixtureRecords from '../../../dev/testing/fixtures/database-v1.json';
import { pourArbitrary } from '../../../dev/testing/pourArbitrary';
import { readLogbook } from '../../database/logbookRepository';
import { countPoursChangedSince, getPour } from '../../database/pourRepository';
import { getPhotoFileNames } from '../../models/pour';
import { deletePour } from '../deletePour';
import { savePour } from '../savePour';

describe('restoring on a fresh install', () => {
  it('reproduces every record and photo byte', async () => {
    const property = fc.asyncProperty(
      fc.array(pourArbitrary, { maxLength: 4 }),
      fc.infiniteStream(fc.uint8Array({ minLength: 1 })),
      async (generatedPours, photoContents) => {
        // Tag names are unique only within one generated pour.
        const pours = generatedPours.map((pour, index) => ({
          ...pour,
          tags: generatedPours[0].tags.slice(index),
        }));
        const techniques = [buildTechnique({ goToOrder: 3 })];
        const source = await createTestServices({
          pours,
          techniques,
          paints: [buildPaint()],
          tags: [buildTag()],
        });
        for (const path of source.fileSystem.files.keys())
          source.fileSystem.addFile(path, photoContents.next().value);
        const destination = await createTestServices();

        await restoreArchive(destination, await createArchive(source));

        expect(await readDeviceState(destination)).toEqual(await readDeviceState(source));
      },
    );
    await fc.assert(property, { seed: 20270109, numRuns: 20 });
  });

  it('restores the version 1 fixture', async () => {
    const services = await createTestServices();

    await restoreArchive(
      services,
      readFileSync(require.resolve('../../../dev/testing/fixtures/backup-v1.zip')),
    );

    expect(await readDeviceState(services)).toEqual(
      await readDeviceState(await createTestServices(fixtureRecords)),
    );
  });

  it('restores a mix with one line as it was stored', async () => {
    const recipe = { lines: [buildPaintLine({ mixId: 'mix' })], mixes: [{ id: 'mix', name: 'Deep sea' }] };
    const services = await createTestServices();

    await restoreArchive(services, await createArchiveOf({ pours: [buildPour({ id: 'reef', recipe })] }));

    expect(await getPour(services.database, 'reef')).toMatchObject({ recipe });
  });

  it('restores a pour whose photo the backup lacks', async () => {
    const source = await createTestServices({ pours: [buildPour({ photos: [buildPhoto({ id: 'lost' })] })] });
    await source.photoStorage.deletePhotos(['lost.jpg']);

    const counts = await restoreArchive(await createTestServices(), await createArchive(source));

    expect(counts).toMatchObject({ pourCount: 1, photoCount: 0, missingPhotoCount: 1 });
  });

  it('restores more photos than a selective extraction allows', async () => {
    const source = await createTestServices({
      pours: Array.from({ length: 101 }, () => buildPour({ photos: [buildPhoto()] })),
    });
    const destination = await createTestServices();

    await restoreArchive(destination, await createArchive(source));

    expect(await readDeviceState(destination)).toEqual(await readDeviceState(source));
  });

  it('leaves no file in the cache', async () => {
    const services = await createTestServices();

    await restoreArchive(services, await createArchiveOf({ pours: [buildPour({ photos: [buildPhoto()] })] }));

    expect(listTemporaryFiles(services)).toEqual([]);
  });
});

describe('restoring into an existing logbook', () => {
  it('retains a pour that was logged after the backup', async () => {
    const services = await createTestServices();
    await savePour(services, buildPour({ title: 'A' }));
    const archive = await createArchive(services);
    await savePour(services, buildPour({ title: 'B' }));

    await restoreArchive(services, archive);

    expect((await readLogbook(services.database)).pours).toMatchObject([{ title: 'A' }, { title: 'B' }]);
  });

  it('adds a deleted pour with its photos', async () => {
    const services = await createTestServices({
      pours: [buildPour(), buildPour({ id: 'reef', photos: [buildPhoto()] })],
    });
    const { photoFiles } = await readDeviceState(services);
    const archive = await createArchive(services);
    await deletePour(services, 'reef');

    await restoreArchive(services, archive);

    expect(await readDeviceState(services)).toMatchObject({ pours: [{}, { id: 'reef' }], photoFiles });
  });

  it('adds the missing photo file of an existing pour', async () => {
    const services = await createTestServices({ pours: [buildPour({ photos: [buildPhoto()] })] });
    const initialState = await readDeviceState(services);
    const archive = await createArchive(services);
    await services.photoStorage.deletePhotos([...getPhotoFileNames(initialState.pours)]);

    await restoreArchive(services, archive);

    expect(await readDeviceState(services)).toEqual(initialState);
  });

  it('does not overwrite an existing photo file', async () => {
    const services = await createTestServices({
      pours: [buildPour({ photos: [buildPhoto({ id: 'reef' })] })],
    });
    const archive = await createArchive(services);
    seedPhotoFiles(services, 'reef.jpg', strToU8('local contents'));

    await restoreArchive(services, archive);

    expect(await services.fileSystem.readTextFile('/documents/photos/r/reef.jpg')).toBe('local contents');
  });

  it('counts an added pour as changed since the last backup', async () => {
    const services = await createTestServices({ pours: [buildPour({ pourDate: '2020-01-01' })] });

    await restoreArchive(services, await createArchiveOf({ pours: [buildPour({ pourDate: '2020-01-01' })] }));

    expect(await countPoursChangedSince(services.database, Date.parse('2026-01-01'))).toBe(1);
  });

  it('changes nothing the second time', async () => {
    const services = await createTestServices({
      pours: [
        buildPourWithPaints([buildPaint({ colorName: 'Teal', swatchHex: null })], {
          id: 'reef',
          sale: buildSale(),
        }),
      ],
    });
    const archive = await createArchiveOf({
      techniques: [buildTechnique({ goToOrder: 0 })],
      pours: [
        buildPourWithPaints([buildPaint({ colorName: 'TEAL' })], { id: 'reef', photos: [buildPhoto()] }),
        buildPour({ tags: [buildTag()] }),
      ],
    });
    await restoreArchive(services, archive, ['reef']);
    const expectedState = await readDeviceState(services);
    services.clock.getTimestamp = () => Date.parse('2027-02-01T12:00:00');

    await restoreArchive(services, archive, ['reef']);

    expect(await readDeviceState(services)).toEqual(expectedState);
  });
});
