import { buildPhoto, buildPour } from '../../dev/testing/builders';
import { createTestDatabase } from '../../dev/testing/createTestDatabase';
import { listAllPhotoFileNames, listExclusivePhotoFileNames } from './photoRepository';

const pours = [
  buildPour({ id: 'first', photos: [buildPhoto({ id: 'exclusive' }), buildPhoto({ id: 'shared' })] }),
  buildPour({ photos: [buildPhoto({ id: 'shared' }), buildPhoto({ id: 'other' })] }),
];

describe('listAllPhotoFileNames', () => {
  it('returns each referenced file name once', async () => {
    const fileNames = await listAllPhotoFileNames(await createTestDatabase({ pours }));
    expect(fileNames.sort()).toEqual(['exclusive.jpg', 'other.jpg', 'shared.jpg']);
  });

  it('returns an empty list without photos', async () => {
    expect(await listAllPhotoFileNames(await createTestDatabase())).toEqual([]);
  });
});

describe('listExclusivePhotoFileNames', () => {
  it('omits a file that another pour references', async () => {
    expect(await listExclusivePhotoFileNames(await createTestDatabase({ pours }), 'first')).toEqual([
      'exclusive.jpg',
    ]);
  });
});
