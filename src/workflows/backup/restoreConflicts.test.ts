import {
  createArchiveOf,
  previewArchive,
  readDeviceState,
  restoreArchive,
} from '../../../dev/testing/backupHelpers';
import { buildPhoto, buildPour, buildSale } from '../../../dev/testing/builders';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { getPour } from '../../database/pourRepository';

/** Returns a device and a backup that store different versions of the pour with id "reef". */
async function createConflict(localValues, backupValues) {
  const pour = buildPour({ id: 'reef', pourDate: '2027-01-01' });
  return {
    services: await createTestServices({ pours: [{ ...pour, ...localValues }] }),
    archive: await createArchiveOf({ pours: [{ ...pour, ...backupValues }] }),
  };
}

describe('pours that differ', () => {
  it('lists the differing fields', async () => {
    const { services, archive } = await createConflict({ title: 'Mine' }, { rating: 1 });

    const { plan } = await previewArchive(services, archive);

    expect(plan.conflicts).toMatchObject([{ differingFields: ['title', 'rating'] }]);
  });

  it('counts the local photos that the backup version lacks', async () => {
    const sharedPhoto = buildPhoto();
    const { services, archive } = await createConflict(
      { photos: [sharedPhoto, buildPhoto()] },
      { photos: [sharedPhoto] },
    );

    const { plan } = await previewArchive(services, archive);

    expect(plan.conflicts).toMatchObject([{ removedPhotoCount: 1 }]);
  });

  it('does not list a pour whose only difference is a local sale', async () => {
    const { services, archive } = await createConflict({ sale: buildSale(), updatedAt: 1 }, {});

    expect((await previewArchive(services, archive)).plan.conflicts).toEqual([]);
  });

  it('retains the local version by default', async () => {
    const { services, archive } = await createConflict(
      { photos: [buildPhoto()] },
      { photos: [buildPhoto()] },
    );
    const initialState = await readDeviceState(services);

    await restoreArchive(services, archive);

    expect(await readDeviceState(services)).toEqual(initialState);
  });

  it('exchanges the photo files of a replaced pour', async () => {
    const { services, archive } = await createConflict(
      { photos: [buildPhoto({ id: 'local' })] },
      { photos: [buildPhoto({ id: 'backup' })] },
    );

    await restoreArchive(services, archive, ['reef']);

    expect(await services.photoStorage.listPhotoFiles()).toMatchObject([
      { relativePath: 'b/backup.jpg' },
      { relativePath: 'b/backup.thumb.jpg' },
    ]);
  });

  it('retains a local sale when the selected backup version has none', async () => {
    const { services, archive } = await createConflict({ sale: buildSale() }, { title: 'From backup' });

    await restoreArchive(services, archive, ['reef']);

    expect(await getPour(services.database, 'reef')).toMatchObject({
      title: 'From backup',
      sale: buildSale(),
    });
  });

  it('replaces a local sale when the selected backup version has one', async () => {
    const { services, archive } = await createConflict(
      { sale: buildSale() },
      { sale: buildSale({ priceMinor: 5 }) },
    );

    await restoreArchive(services, archive, ['reef']);

    expect(await getPour(services.database, 'reef')).toMatchObject({ sale: { priceMinor: 5 } });
  });

  it('retains the local pour date when the date in the backup follows the local sale', async () => {
    const { services, archive } = await createConflict(
      { pourDate: '2027-01-01', sale: buildSale({ soldOn: '2027-01-02' }) },
      { pourDate: '2027-01-03', title: 'From backup' },
    );

    await restoreArchive(services, archive, ['reef']);

    expect(await getPour(services.database, 'reef')).toMatchObject({
      pourDate: '2027-01-01',
      title: 'From backup',
    });
  });
});
