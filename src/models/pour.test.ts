import { buildPhoto, buildPour } from '../../dev/testing/builders';
import { createRange } from '../utils/arrays';
import { pourSchema } from './pour';

describe('pourSchema', () => {
  it.each([
    ['accepts', 5, true],
    ['rejects', 6, false],
  ])('%s %i photos', (_verb, photoCount, expectedSuccess) => {
    const photos = createRange(photoCount).map(() => buildPhoto());
    expect(pourSchema.safeParse(buildPour({ photos })).success).toBe(expectedSuccess);
  });
});
