import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { pourSchema } from '../../src/models/pour';
import { TEST_DATE } from '../testing/builders';
import { generateLogbook } from './generateLogbook';
import { createSampleLogbook } from './sampleLogbook';
import { getSamplePhotoName } from './samplePhotos';

const generateWithSeed = (seed, pourCount = 50) =>
  generateLogbook({ pourCount, seed, currentDate: TEST_DATE });

describe.each([
  ['sample logbook', createSampleLogbook(TEST_DATE)],
  ['generated logbook', generateWithSeed(1)],
])('%s', (_name, { pours }) => {
  it('satisfies pourSchema', () => {
    expect(pourSchema.array().parse(pours)).toEqual(pours);
  });

  it('maps every photo to an existing file', () => {
    const photoNames = pours.flatMap(pour => pour.photos).map(photo => getSamplePhotoName(photo.fileName));
    expect(readdirSync(join(__dirname, 'photos'))).toEqual(expect.arrayContaining(photoNames));
  });

  it('dates every sale between its pour date and the current date', () => {
    const invalidPours = pours.filter(
      ({ sale, pourDate }) => sale && (sale.soldOn < pourDate || sale.soldOn > TEST_DATE),
    );
    expect(invalidPours).toEqual([]);
  });
});

describe('generateLogbook', () => {
  it('returns equal logbooks for equal seeds', () => {
    expect(generateWithSeed(1)).toEqual(generateWithSeed(1));
  });

  it('returns different logbooks for different seeds', () => {
    expect(generateWithSeed(1)).not.toEqual(generateWithSeed(2));
  });

  it('generates 300 paints for 1,000 pours', () => {
    expect(generateWithSeed(1, 1000).paints).toHaveLength(300);
  });
});
