import { buildPhoto, buildPour } from '../../dev/testing/builders';
import { createTestServices } from '../../dev/testing/createTestServices';
import { deletePour } from './deletePour';

it('deletes the photo files of the deleted pour only', async () => {
  const pours = ['deleted', 'retained'].map(id => buildPour({ id, photos: [buildPhoto({ id })] }));
  const services = await createTestServices({ pours });

  await deletePour(services, 'deleted');

  const files = await services.photoStorage.listPhotoFiles();
  expect(new Set(files.map(file => file.fileName))).toEqual(new Set(['retained.jpg']));
});
