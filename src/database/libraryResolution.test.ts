import { buildPaint, buildPour, buildPourWithPaints, buildTag } from '../../dev/testing/builders';
import { createTestDatabase } from '../../dev/testing/createTestDatabase';
import { readLogbook } from './logbookRepository';
import { writePour } from './pourRepository';

describe('library records of a written pour', () => {
  async function writeAndRead(records, pour) {
    const database = await createTestDatabase(records);
    await writePour(database, pour, 1);
    return readLogbook(database);
  }

  it('resolves a paint by normalized brand and color name', async () => {
    const paint = buildPaint({ brand: 'Pébéo', colorName: "Payne's Gray" });
    const pour = buildPourWithPaints([buildPaint({ brand: ' PÉBÉO ', colorName: 'payne’s gray' })]);
    expect(await writeAndRead({ paints: [paint] }, pour)).toMatchObject({
      paints: [paint],
      pours: [{ recipe: { lines: [{ paint }] } }],
    });
  });

  it('resolves a paint by id when another paint has the name in the draft', async () => {
    const paints = [buildPaint({ colorName: 'Teal' }), buildPaint({ colorName: 'Renamed' })];
    const pour = buildPourWithPaints([{ ...paints[1], colorName: 'Teal' }]);
    expect(await writeAndRead({ paints }, pour)).toMatchObject({
      paints,
      pours: [{ recipe: { lines: [{ paint: paints[1] }] } }],
    });
  });

  it('uses the first spelling of a brand for a new color', async () => {
    const pour = buildPourWithPaints([buildPaint({ brand: ' PÉBÉO ' })]);
    const { paints } = await writeAndRead({ paints: [buildPaint({ brand: 'Pébéo' })] }, pour);
    expect(paints.map(paint => paint.brand)).toEqual(['Pébéo', 'Pébéo']);
  });

  it.each([
    ['clears', { swatchHex: null, purchaseUrl: null }],
    ['replaces', { swatchHex: '#000000', purchaseUrl: 'https://example.com/stale' }],
  ])('never %s a stored swatch or link', async (_verb, draftValues) => {
    const paint = buildPaint({ swatchHex: '#22B2AC', purchaseUrl: 'https://example.com/teal' });
    const { paints } = await writeAndRead(
      { paints: [paint] },
      buildPourWithPaints([{ ...paint, ...draftValues }]),
    );
    expect(paints).toEqual([paint]);
  });

  it('fills an empty swatch', async () => {
    const paint = buildPaint({ colorName: 'Teal', swatchHex: null });
    const pour = buildPourWithPaints([buildPaint({ colorName: 'Teal', swatchHex: '#22B2AC' })]);
    expect((await writeAndRead({ paints: [paint] }, pour)).paints).toEqual([
      { ...paint, swatchHex: '#22B2AC' },
    ]);
  });

  it('links two spellings of a tag once, with the first spelling', async () => {
    const tag = buildTag({ name: 'Ocean' });
    const pour = buildPour({ tags: [buildTag({ name: 'ocean' }), buildTag({ name: 'OCEAN' })] });
    expect(await writeAndRead({ tags: [tag] }, pour)).toMatchObject({
      tags: [tag],
      pours: [{ tags: [tag] }],
    });
  });

  it('resolves a renamed tag by id', async () => {
    const tag = buildTag({ name: 'sea' });
    const pour = buildPour({ tags: [{ ...tag, name: 'ocean' }] });
    expect(await writeAndRead({ tags: [tag] }, pour)).toMatchObject({
      tags: [tag],
      pours: [{ tags: [tag] }],
    });
  });
});
