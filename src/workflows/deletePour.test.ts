import { buildPhoto, buildPour } from '../../dev/testing/builders';
import { createTestServices } from '../../dev/testing/createTestServices';
import { listStoredFileNames } from '../../dev/testing/storedData';
import { deletePour } from './deletePour';

it('deletes the photo files of the deleted pour only', async () => {
  const pours = ['deleted', 'retained'].map(id => buildPour({ id, photos: [buildPhoto({ id })] }));
  const services = await createTestServices({ pours });

  await deletePour(services, 'deleted');

  expect(await listStoredFileNames(services)).toEqual(['retained.jpg']);
});

it('deletes no photo file when the commit fails', async () => {
  const pour = buildPour({ photos: [buildPhoto({ id: 'reef' })] });
  const services = await createTestServices({ pours: [pour] });
  jest.spyOn(services.database, 'executeTransaction').mockRejectedValue(new Error('SQLITE_IOERR'));

  await expect(deletePour(services, pour.id)).rejects.toThrow('SQLITE_IOERR');

  expect(await listStoredFileNames(services)).toEqual(['reef.jpg']);
});
