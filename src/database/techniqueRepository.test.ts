import { buildPhoto, buildPour, buildTechnique } from '../../dev/testing/builders';
import { createTestDatabase } from '../../dev/testing/createTestDatabase';
import { CURATED_TECHNIQUES } from '../models/curatedTechniques';
import { getGoToTechniques } from '../models/technique';
import { readLogbook } from './logbookRepository';
import {
  createTechnique,
  deleteTechnique,
  listTechniques,
  renameTechnique,
  setGoToTechniques,
} from './techniqueRepository';

const usedTechnique = buildTechnique({ id: 'used', name: 'air swipe' });
const pours = [
  buildPour({ techniqueId: 'used', rating: 4, photos: [buildPhoto({ id: 'best' }), buildPhoto()] }),
  buildPour({ techniqueId: 'used', rating: 3, photos: [buildPhoto()] }),
  buildPour({ techniqueId: 'used', rating: 5 }),
];

let database;

beforeEach(async () => {
  database = await createTestDatabase({
    pours,
    techniques: [usedTechnique, buildTechnique({ id: 'unused' })],
  });
});

async function findTechnique(id) {
  return (await listTechniques(database)).find(technique => technique.id === id);
}

async function listGoToIds() {
  return getGoToTechniques(await listTechniques(database)).map(technique => technique.id);
}

describe('listTechniques', () => {
  it('orders by name, ignoring case', async () => {
    const names = (await listTechniques(database)).map(technique => technique.name);
    expect(names.slice(0, 3)).toEqual(['air swipe', 'Balloon dip', 'Bloom']);
  });

  it('counts the pours of a technique', async () => {
    expect(await findTechnique('used')).toMatchObject({ ...usedTechnique, pourCount: 3 });
  });

  it('takes the cover from the highest-rated pour that has a photo', async () => {
    expect(await findTechnique('used')).toMatchObject({ coverFileName: 'best.jpg' });
  });

  it('includes a technique without pours', async () => {
    expect(await findTechnique('bloom')).toMatchObject({
      isCurated: true,
      pourCount: 0,
      coverFileName: null,
    });
  });
});

describe('createTechnique', () => {
  it('returns a new custom technique with a trimmed name', async () => {
    expect(await createTechnique(database, { id: 'new', name: ' Wing  pour ' })).toEqual({
      status: 'created',
      technique: { id: 'new', name: 'Wing pour', isCurated: false, goToOrder: null },
    });
  });

  it('returns the existing technique with the same normalized name', async () => {
    expect(await createTechnique(database, { id: 'new', name: 'DUTCH POUR' })).toMatchObject({
      status: 'duplicate',
      technique: { id: 'dutch-pour', name: 'Dutch pour' },
    });
  });
});

describe('renameTechnique', () => {
  it('renames a custom technique', async () => {
    expect(await renameTechnique(database, { id: 'used', name: 'Air Swipe' })).toEqual({ status: 'saved' });
    expect(await findTechnique('used')).toMatchObject({ name: 'Air Swipe' });
  });

  it('reports a duplicate name', async () => {
    expect(await renameTechnique(database, { id: 'used', name: 'bloom' })).toEqual({ status: 'duplicate' });
  });

  it('rejects a curated technique', async () => {
    await expect(renameTechnique(database, { id: 'bloom', name: 'Blossom' })).rejects.toThrow('curated');
  });
});

describe('deleteTechnique', () => {
  it('deletes an unused technique without a replacement', async () => {
    await deleteTechnique(database, { id: 'unused', replacementId: null }, 1);
    expect(await findTechnique('unused')).toBeUndefined();
  });

  it('reassigns the pours to the replacement and sets their updatedAt', async () => {
    await deleteTechnique(database, { id: 'used', replacementId: 'swipe' }, 700);
    expect((await readLogbook(database)).pours).toEqual(
      pours.map(pour => ({ ...pour, techniqueId: 'swipe', updatedAt: 700 })),
    );
  });

  it.each([
    ['a curated technique', { id: 'bloom', replacementId: 'swipe' }, 'cannot be deleted'],
    ['a used technique without a replacement', { id: 'used', replacementId: null }, 'NOT NULL'],
    ['a used technique as its own replacement', { id: 'used', replacementId: 'used' }, 'FOREIGN KEY'],
  ])('rejects %s, and changes nothing', async (_description, deletion, expectedMessage) => {
    const initialLogbook = await readLogbook(database);
    await expect(deleteTechnique(database, deletion, 1)).rejects.toThrow(expectedMessage);
    expect(await readLogbook(database)).toEqual(initialLogbook);
  });
});

describe('setGoToTechniques', () => {
  const curatedIds = CURATED_TECHNIQUES.map(technique => technique.id);

  it('replaces the Go-To techniques and their order', async () => {
    await setGoToTechniques(database, ['bloom', 'used', 'swipe']);
    await setGoToTechniques(database, ['swipe', 'bloom']);
    expect(await listGoToIds()).toEqual(['swipe', 'bloom']);
  });

  it('accepts eight techniques', async () => {
    await setGoToTechniques(database, curatedIds.slice(0, 8));
    expect(await listGoToIds()).toHaveLength(8);
  });

  it('rejects a ninth technique', async () => {
    await expect(setGoToTechniques(database, curatedIds.slice(0, 9))).rejects.toThrow('length=9');
  });
});
