import fc from 'fast-check';
import { createSampleLogbook } from '../../dev/sampleData/sampleLogbook';
import {
  buildLogbook,
  buildPaint,
  buildPourWithPaints,
  buildSale,
  buildTag,
  buildTechnique,
  TEST_DATE,
} from '../../dev/testing/builders';
import { createTestDatabase } from '../../dev/testing/createTestDatabase';
import { pourArbitrary } from '../../dev/testing/pourArbitrary';
import { readLogbook, writeLogbook } from './logbookRepository';

describe('writeLogbook', () => {
  const sampleLogbook = createSampleLogbook(TEST_DATE);

  it('stores any valid pour so that it reads back identically', async () => {
    const property = fc.asyncProperty(pourArbitrary, async pour => {
      const database = await createTestDatabase({ pours: [pour] });
      expect((await readLogbook(database)).pours).toEqual([pour]);
    });
    await fc.assert(property, { seed: 1, numRuns: 60 });
  });

  it('changes nothing when the same logbook is written again', async () => {
    const database = await createTestDatabase(sampleLogbook);
    await writeLogbook(database, sampleLogbook);
    expect(await readLogbook(database)).toEqual(sampleLogbook);
  });

  it('retains the records that it is not given', async () => {
    const database = await createTestDatabase(sampleLogbook);
    const pour = buildPourWithPaints([sampleLogbook.paints[0]], { tags: [sampleLogbook.tags[0]] });
    await writeLogbook(database, { techniques: [], paints: [], tags: [], pours: [pour] });
    expect(await readLogbook(database)).toEqual({ ...sampleLogbook, pours: [...sampleLogbook.pours, pour] });
  });

  it('replaces every value of the records with the same ids', async () => {
    const buildVersion = (swatchHex, sale) =>
      buildLogbook({
        techniques: [buildTechnique({ id: 'technique' })],
        pours: [
          buildPourWithPaints([buildPaint({ id: 'paint', swatchHex })], {
            id: 'pour',
            tags: [buildTag({ id: 'tag' })],
            sale,
          }),
        ],
      });
    const database = await createTestDatabase(buildVersion('#FFFFFF', buildSale()));
    const replacement = buildVersion(null, null);
    await writeLogbook(database, replacement);
    expect(await readLogbook(database)).toEqual(replacement);
  });

  it('stores nothing when the last pour references an unknown paint', async () => {
    const database = await createTestDatabase();
    const pours = [...sampleLogbook.pours, buildPourWithPaints([buildPaint()])];
    await expect(writeLogbook(database, { ...sampleLogbook, pours })).rejects.toThrow('constraint failed');
    expect(await readLogbook(database)).toEqual(buildLogbook());
  });
});
