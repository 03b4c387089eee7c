import {
  createArchive,
  createArchiveOf,
  previewArchive,
  restoreArchive,
} from '../../../dev/testing/backupHelpers';
import {
  buildPaint,
  buildPour,
  buildPourWithPaints,
  buildTag,
  buildTechnique,
} from '../../../dev/testing/builders';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { readLogbook } from '../../database/logbookRepository';
import { mergePaints } from '../../database/paintRepository';
import { getGoToTechniques } from '../../models/technique';

async function restoreRecords(localRecords, backupRecords) {
  const services = await createTestServices(localRecords);
  await restoreArchive(services, await createArchiveOf(backupRecords));
  return readLogbook(services.database);
}

function buildGoToTechniques(names) {
  return names.map((name, goToOrder) => buildTechnique({ name, goToOrder }));
}

describe('paints', () => {
  it('matches a renamed paint by id, although another paint has its former name', async () => {
    const localPaints = [buildPaint({ id: 'renamed', colorName: 'Navy' }), buildPaint({ colorName: 'Blue' })];
    const pour = buildPourWithPaints([buildPaint({ id: 'renamed', colorName: 'Blue' })]);

    const logbook = await restoreRecords({ paints: localPaints }, { pours: [pour] });

    expect(logbook).toMatchObject({
      paints: localPaints,
      pours: [{ recipe: { lines: [{ paint: localPaints[0] }] } }],
    });
  });

  it('matches a paint with another id by its normalized name', async () => {
    const localPaint = buildPaint({ brand: 'Pébéo', colorName: 'Teal' });
    const pour = buildPourWithPaints([buildPaint({ brand: 'PEBEO', colorName: 'teal' })]);

    const logbook = await restoreRecords({ paints: [localPaint] }, { pours: [pour] });

    expect(logbook).toMatchObject({
      paints: [localPaint],
      pours: [{ recipe: { lines: [{ paint: localPaint }] } }],
    });
  });

  it('fills only the empty fields of a local paint', async () => {
    const localPaint = buildPaint({ swatchHex: '#111111', purchaseUrl: null });
    const backupPaint = { ...localPaint, swatchHex: '#222222', purchaseUrl: 'https://example.com' };

    const { paints } = await restoreRecords({ paints: [localPaint] }, { paints: [backupPaint] });

    expect(paints).toMatchObject([{ swatchHex: '#111111', purchaseUrl: 'https://example.com' }]);
  });

  it('retains a local purchase link', async () => {
    const localPaint = buildPaint({ purchaseUrl: 'https://example.com/local' });
    const backupPaint = { ...localPaint, purchaseUrl: 'https://example.com/backup' };

    const { paints } = await restoreRecords({ paints: [localPaint] }, { paints: [backupPaint] });

    expect(paints).toEqual([localPaint]);
  });

  it('gives an added paint the local spelling of its brand', async () => {
    const { paints } = await restoreRecords(
      { paints: [buildPaint({ brand: 'Pébéo' })] },
      { paints: [buildPaint({ brand: 'PEBEO' })] },
    );

    expect(paints).toMatchObject([{ brand: 'Pébéo' }, { brand: 'Pébéo' }]);
  });

  it('does not list a pour as different because its paint was edited', async () => {
    const pour = buildPourWithPaints([buildPaint({ id: 'teal' })]);
    const editedLine = { ...pour.recipe.lines[0], paint: buildPaint({ id: 'teal', swatchHex: null }) };
    const services = await createTestServices({
      pours: [{ ...pour, recipe: { lines: [editedLine], mixes: [] } }],
    });

    const { plan } = await previewArchive(services, await createArchiveOf({ pours: [pour] }));

    expect(plan.conflicts).toEqual([]);
  });

  it.each([
    ['omits a merged paint when its pour is retained', [], ['target']],
    ['adds a merged paint again when its pour is replaced', ['reef'], ['target', 'source']],
  ])('%s', async (_title, replacedPourIds, expectedPaintIds) => {
    const pour = buildPourWithPaints([buildPaint({ id: 'source' })], { id: 'reef' });
    const services = await createTestServices({ paints: [buildPaint({ id: 'target' })], pours: [pour] });
    const archive = await createArchive(services);
    await mergePaints(services.database, { sourceId: 'source', targetId: 'target' }, 1);

    await restoreArchive(services, archive, replacedPourIds);

    expect((await readLogbook(services.database)).paints.map(paint => paint.id)).toEqual(expectedPaintIds);
  });
});

describe('tags', () => {
  it('links a local tag once when two backup tags match it', async () => {
    const localTag = buildTag({ id: 'first', name: 'Sea' });
    const pour = buildPour({ tags: [buildTag({ id: 'first', name: 'Ocean' }), buildTag({ name: 'sea' })] });

    const logbook = await restoreRecords({ tags: [localTag] }, { pours: [pour] });

    expect(logbook).toMatchObject({ tags: [localTag], pours: [{ tags: [localTag] }] });
  });

  it('retains the local names of two tags whose names were exchanged', async () => {
    const localTags = [buildTag({ id: 'first', name: 'Sea' }), buildTag({ id: 'second', name: 'Sky' })];
    const backupTags = [buildTag({ id: 'first', name: 'Sky' }), buildTag({ id: 'second', name: 'Sea' })];

    expect((await restoreRecords({ tags: localTags }, { tags: backupTags })).tags).toEqual(localTags);
  });
});

describe('techniques', () => {
  it('assigns a pour to the local technique with the same name', async () => {
    const { pours } = await restoreRecords(
      { techniques: [buildTechnique({ id: 'local', name: 'Wing pour' })] },
      {
        techniques: [buildTechnique({ id: 'backup', name: 'WING POUR' })],
        pours: [buildPour({ techniqueId: 'backup' })],
      },
    );

    expect(pours).toMatchObject([{ techniqueId: 'local' }]);
  });

  it('adds an unknown curated technique as a custom one', async () => {
    const { techniques } = await restoreRecords(
      {},
      { techniques: [buildTechnique({ id: 'unknown', isCurated: true })] },
    );

    expect(techniques.at(-1)).toMatchObject({ id: 'unknown', isCurated: false });
  });

  it('appends Go-To techniques to the local ones, up to 8', async () => {
    const { techniques } = await restoreRecords(
      { techniques: buildGoToTechniques(['A', 'B', 'C', 'D', 'E', 'F']) },
      { techniques: buildGoToTechniques(['X', 'B', 'Y', 'Z']).reverse() },
    );

    expect(getGoToTechniques(techniques).map(({ name }) => name)).toEqual([...'ABCDEFXY']);
  });
});
