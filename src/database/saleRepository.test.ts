import { buildPour, buildSale } from '../../dev/testing/builders';
import { createTestDatabase } from '../../dev/testing/createTestDatabase';
import { getPour } from './pourRepository';
import { deleteSale, saveSale } from './saleRepository';

describe('saveSale', () => {
  it.each([
    ['an available', null],
    ['a sold', buildSale()],
  ])('sets the sale and updatedAt of %s pour', async (_description, initialSale) => {
    const database = await createTestDatabase({ pours: [buildPour({ id: 'reef', sale: initialSale })] });
    const sale = buildSale({ priceMinor: 5000, currency: 'JPY' });
    await saveSale(database, { pourId: 'reef', sale }, 500);
    expect(await getPour(database, 'reef')).toMatchObject({ sale, updatedAt: 500 });
  });

  it.each([-1, 19.99])('rejects priceMinor %d and retains the stored sale', async priceMinor => {
    const pour = buildPour({ sale: buildSale() });
    const database = await createTestDatabase({ pours: [pour] });
    await expect(saveSale(database, { pourId: pour.id, sale: buildSale({ priceMinor }) }, 1)).rejects.toThrow(
      'price_minor',
    );
    expect(await getPour(database, pour.id)).toMatchObject(pour);
  });

  it('rejects an unknown pour', async () => {
    const database = await createTestDatabase({ pours: [buildPour()] });
    await expect(saveSale(database, { pourId: 'unknown', sale: buildSale() }, 1)).rejects.toThrow(
      'constraint failed',
    );
  });
});

describe('deleteSale', () => {
  it('makes the pour available and sets updatedAt', async () => {
    const database = await createTestDatabase({ pours: [buildPour({ id: 'reef', sale: buildSale() })] });
    await deleteSale(database, 'reef', 500);
    expect(await getPour(database, 'reef')).toMatchObject({ sale: null, updatedAt: 500 });
  });
});
