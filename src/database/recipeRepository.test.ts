import { buildNonPaintLine, buildPaintLine, buildPour } from '../../dev/testing/builders';
import { createTestDatabase } from '../../dev/testing/createTestDatabase';
import { createRange } from '../utils/arrays';
import {
  listRecentLines,
  listSavedHouseMediums,
  listSavedMixes,
  MAX_SAVED_MIX_COUNT,
} from './recipeRepository';

describe('listRecentLines', () => {
  const buildPourWithLines = (createdAt, lines) => buildPour({ createdAt, recipe: { lines, mixes: [] } });

  it('returns the latest line of each normalized label, latest first', async () => {
    const floetrol = buildNonPaintLine({ label: 'floetrol', amount: 3, isPerCup: true });
    const glue = buildNonPaintLine({ label: 'PVA glue' });
    const pours = [
      buildPourWithLines(2, [floetrol]),
      buildPourWithLines(3, [glue]),
      buildPourWithLines(1, [buildNonPaintLine({ label: 'Floetrol', isPerCup: true })]),
    ];
    expect(await listRecentLines(await createTestDatabase({ pours }), 'medium')).toEqual([glue, floetrol]);
  });

  it('returns a mix line, a per-cup line and a standalone line with the same label', async () => {
    const lines = [{ mixId: 'mix' }, { isPerCup: true }, { isPerCup: false }].map(values =>
      buildNonPaintLine(values),
    );
    const recipe = {
      lines: [buildPaintLine({ mixId: 'mix' }), ...lines],
      mixes: [{ id: 'mix', name: 'Activator' }],
    };
    const database = await createTestDatabase({ pours: [buildPour({ recipe })] });
    expect(await listRecentLines(database, 'medium')).toEqual(lines);
  });

  it('returns only lines of the requested kind', async () => {
    const water = buildNonPaintLine({ kind: 'water', label: '', amount: null });
    const pours = [buildPourWithLines(1, [buildPaintLine(), buildNonPaintLine(), water])];
    expect(await listRecentLines(await createTestDatabase({ pours }), 'water')).toEqual([water]);
  });
});

describe('saved mixes', () => {
  function buildSavedMix(name) {
    return {
      mix: { id: 'mix', name },
      lines: [buildPaintLine({ mixId: 'mix' }), buildNonPaintLine({ mixId: 'mix' })],
    };
  }

  /** Stores each mix in its own pour. `savedMixes` is ordered oldest first. */
  function createDatabaseWithMixes(savedMixes) {
    const pours = savedMixes.map(({ mix, lines }, createdAt) =>
      buildPour({ createdAt, recipe: { mixes: [mix], lines: [...lines, buildPaintLine()] } }),
    );
    return createTestDatabase({ pours });
  }

  const newerMixes = createRange(MAX_SAVED_MIX_COUNT).map(index => buildSavedMix(`Mix ${index}`));

  it('returns the latest mix of each normalized name with its lines, latest first', async () => {
    const mixes = ['pale jade', 'Deep sea', 'Pale Jade'].map(buildSavedMix);
    expect(await listSavedMixes(await createDatabaseWithMixes(mixes))).toEqual([mixes[2], mixes[1]]);
  });

  it('omits the mixes older than the limit', async () => {
    const database = await createDatabaseWithMixes([buildSavedMix('Crème'), ...newerMixes]);
    expect(await listSavedMixes(database)).toEqual([...newerMixes].reverse());
  });

  it('lists only mixes without paint as house mediums, however old', async () => {
    const lines = createRange(2).map(() => buildNonPaintLine({ mixId: 'mix' }));
    const houseMedium = { ...buildSavedMix('Bloom base'), lines };
    const database = await createDatabaseWithMixes([houseMedium, ...newerMixes]);
    expect(await listSavedHouseMediums(database)).toEqual([houseMedium]);
  });

  it('finds a mix older than the limit by name', async () => {
    const oldestMix = buildSavedMix('Crème');
    expect(await listSavedMixes(await createDatabaseWithMixes([oldestMix, ...newerMixes]), 'CREM')).toEqual([
      oldestMix,
    ]);
  });
});
