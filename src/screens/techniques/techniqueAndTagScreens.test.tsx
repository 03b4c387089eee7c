import { screen } from '@testing-library/react-native';
import { createCuratedTechniques } from '../../../dev/sampleData/sampleTechniques';
import { buildPour, buildTag, buildTechnique } from '../../../dev/testing/builders';
import {
  enterText,
  flushUpdates,
  performAccessibilityAction,
  pressButton,
  pressControl,
  pressTab,
  renderApp,
} from '../../../dev/testing/renderApp';
import { getPour } from '../../database/pourRepository';
import { listTags } from '../../database/tagRepository';
import { readTechniques } from '../../database/techniqueRepository';
import { CURATED_TECHNIQUES } from '../../models/curatedTechniques';
import { getGoToTechniques } from '../../models/technique';
import { createRange } from '../../utils/arrays';

const GALAXY = buildTechnique({ name: 'Galaxy' });

async function openManager(rowName, records) {
  const services = await renderApp(records);
  await pressTab('Settings');
  await pressButton(rowName);
  return services;
}

function openGoToList(goToIds) {
  return openManager(/^Techniques/, { techniques: createCuratedTechniques(goToIds) });
}

async function readGoToIds(database) {
  return getGoToTechniques(await readTechniques(database)).map(technique => technique.id);
}

async function renameRow(rowName, name) {
  await pressButton(rowName);
  await pressButton('Rename');
  await enterText('Name', name);
  await pressButton('Save');
}

describe('Go-To techniques', () => {
  it('stores two stars pressed during a slow write', async () => {
    const { database, faults } = await openGoToList([]);
    const resumeWrites = faults.suspendWrites('database');

    await pressControl('checkbox', 'Go-To: Swipe');
    await pressControl('checkbox', 'Go-To: Bloom');
    resumeWrites();
    await flushUpdates();

    expect(await readGoToIds(database)).toEqual(['swipe', 'bloom']);
  });

  it('displays the limit for a ninth technique', async () => {
    await openGoToList(CURATED_TECHNIQUES.slice(0, 8).map(technique => technique.id));

    await pressControl('checkbox', 'Go-To: Pearl pour');

    expect(screen.getByText(/up to 8 Go-To techniques/)).toBeOnTheScreen();
  });

  it('reverts the star and names the cause when the write fails', async () => {
    (await openGoToList([])).faults.rejectWrites('full');

    await pressControl('checkbox', 'Go-To: Swipe');

    expect(screen.getByLabelText('Go-To: Swipe')).not.toBeChecked();
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });

  it('reorders with Move down in the row menu', async () => {
    const { database } = await openGoToList(['bloom', 'swipe']);

    await pressButton(/^Bloom/);
    await pressButton('Move down');

    expect(await readGoToIds(database)).toEqual(['swipe', 'bloom']);
  });

  it('reorders with the Move up accessibility action', async () => {
    const { database } = await openGoToList(['bloom', 'swipe']);

    await performAccessibilityAction(screen.getByText('Swipe'), 'moveUp');

    expect(await readGoToIds(database)).toEqual(['swipe', 'bloom']);
  });
});

describe('custom techniques', () => {
  it('rejects a new technique with an existing name', async () => {
    await openManager(/^Techniques/);

    await pressButton('New technique');
    await enterText('Name', 'BLOOM');
    await pressButton('Add technique');

    expect(screen.getByText('There’s already a technique with that name.')).toBeOnTheScreen();
  });

  it('lists a renamed technique under its new name', async () => {
    await openManager(/^Techniques/, { techniques: [GALAXY] });

    await renameRow(/^Galaxy/, 'Nebula');

    expect(screen.getByText('Nebula')).toBeOnTheScreen();
  });

  it('offers neither Rename nor Delete for a curated technique', async () => {
    await openGoToList(['bloom']);

    await pressButton(/^Bloom/);

    expect(screen.getByText('Remove from Go-To')).toBeOnTheScreen();
    expect(screen.queryByText(/Rename|Delete/)).not.toBeOnTheScreen();
  });

  it('moves the pours of a deleted technique to the selected one', async () => {
    const pour = buildPour({ techniqueId: GALAXY.id });
    const { database } = await openManager(/^Techniques/, { techniques: [GALAXY], pours: [pour] });

    await pressButton(/^Galaxy/);
    await pressButton('Delete');
    await pressControl('radio', /^Swipe/);
    await pressButton('Move and delete');

    expect((await getPour(database, pour.id)).techniqueId).toBe('swipe');
  });
});

describe('tags', () => {
  it('merges a tag that is renamed to an existing name', async () => {
    const pours = ['sea', 'Ocean'].map(name => buildPour({ tags: [buildTag({ name })] }));
    const { database } = await openManager(/^Tags/, { pours });

    await renameRow(/^sea/, 'ocean');
    await pressButton('Merge tags');

    expect(await listTags(database)).toMatchObject([{ name: 'Ocean', pourCount: 2 }]);
  });

  it('displays the empty state after the last tag is deleted', async () => {
    await openManager(/^Tags/, { tags: [buildTag({ name: 'sea' })] });

    await pressButton(/^sea/);
    await pressButton('Delete');
    await pressButton('Delete');

    expect(screen.getByText('No tags yet')).toBeOnTheScreen();
  });

  it('finds one tag among hundreds, ignoring accents', async () => {
    const tags = [...createRange(300).map(() => buildTag()), buildTag({ name: 'Zéphyr' })];
    await openManager(/^Tags/, { tags });

    await enterText('Search tags', 'zeph');

    expect(screen.getByText('Zéphyr')).toBeOnTheScreen();
  });
});
