import { buildPour, buildTag } from '../../dev/testing/builders';
import { createTestDatabase } from '../../dev/testing/createTestDatabase';
import { readLogbook } from './logbookRepository';
import { deleteTag, listTags, mergeTags, renameTag } from './tagRepository';

const [sea, ocean, gift, unused] = ['sea', 'Ocean', 'gift', 'unused'].map(name => buildTag({ name }));
const pours = [[sea, gift], [ocean, sea], [ocean]].map(tags => buildPour({ tags, updatedAt: 1 }));

let database;

beforeEach(async () => {
  database = await createTestDatabase({ pours, tags: [unused] });
});

async function readPourValues(propertyName) {
  return (await readLogbook(database)).pours.map(pour => pour[propertyName]);
}

describe('listTags', () => {
  it('returns every tag by name, with its pour count', async () => {
    expect(await listTags(database)).toEqual([
      { ...gift, pourCount: 1 },
      { ...ocean, pourCount: 2 },
      { ...sea, pourCount: 2 },
      { ...unused, pourCount: 0 },
    ]);
  });
});

describe('renameTag', () => {
  it("accepts another spelling of the tag's own name", async () => {
    expect(await renameTag(database, { id: gift.id, name: ' GIFT ' })).toEqual({ status: 'saved' });
    expect(await listTags(database)).toContainEqual({ id: gift.id, name: 'GIFT', pourCount: 1 });
  });

  it('returns the existing tag for a duplicate name', async () => {
    expect(await renameTag(database, { id: sea.id, name: 'océan' })).toEqual({
      status: 'duplicate',
      existingTag: ocean,
    });
  });
});

describe('mergeTags', () => {
  it('replaces the source with one link to the target, retaining tag order', async () => {
    await mergeTags(database, { sourceId: sea.id, targetId: ocean.id }, 2);
    expect(await readPourValues('tags')).toEqual([[ocean, gift], [ocean], [ocean]]);
  });

  it('deletes the source', async () => {
    await mergeTags(database, { sourceId: sea.id, targetId: ocean.id }, 2);
    expect(await listTags(database)).toMatchObject([gift, ocean, unused]);
  });

  it('sets updatedAt on the pours of the source only', async () => {
    await mergeTags(database, { sourceId: sea.id, targetId: ocean.id }, 2);
    expect(await readPourValues('updatedAt')).toEqual([2, 2, 1]);
  });

  it.each([
    ['itself', sea.id, 'sourceId to differ'],
    ['an unknown tag', 'unknown', 'constraint failed'],
  ])(
    'rejects merging a tag into %s, and changes no pour',
    async (_description, targetId, expectedMessage) => {
      await expect(mergeTags(database, { sourceId: sea.id, targetId }, 2)).rejects.toThrow(expectedMessage);
      expect((await readLogbook(database)).pours).toEqual(pours);
    },
  );
});

describe('deleteTag', () => {
  it('removes the tag from its pours', async () => {
    await deleteTag(database, ocean.id, 2);
    expect(await readPourValues('tags')).toEqual([[sea, gift], [sea], []]);
  });

  it('sets updatedAt on the pours of the tag only', async () => {
    await deleteTag(database, ocean.id, 2);
    expect(await readPourValues('updatedAt')).toEqual([1, 2, 2]);
  });
});
