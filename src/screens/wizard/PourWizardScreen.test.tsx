import { screen } from '@testing-library/react-native';
import { buildPour } from '../../../dev/testing/builders';
import { buildDraftSession } from '../../../dev/testing/draftBuilders';
import {
  enterForeground,
  enterText,
  flushUpdates,
  pressButton,
  queryTab,
  renderApp,
  restartApp,
} from '../../../dev/testing/renderApp';
import { setBillingMode } from '../../../dev/testing/setBillingMode';
import { listStoredFileNames, listStoredPours } from '../../../dev/testing/storedData';
import { openWizardAtStep, resumeWizard, swipeWizardDown } from '../../../dev/testing/wizardSteps';

const queryWizard = () => screen.queryByText(/^Step \d of 6$/);
const queryDiscardDialog = () => screen.queryByText('Discard this pour?');
const openChangedDraft = changes => resumeWizard(buildDraftSession({ title: 'Reef', ...changes }));

describe('saving', () => {
  it('stores one pour after two presses during a slow write', async () => {
    const services = await openChangedDraft();
    const resumeWrites = services.faults.suspendWrites('database');
    await pressButton('Save');
    await pressButton('Save');

    resumeWrites();
    await flushUpdates();

    expect(await listStoredPours(services)).toMatchObject([{ title: 'Reef' }]);
  });

  it('replaces the wizard with Detail', async () => {
    await openChangedDraft();
    await pressButton('Save');
    expect(queryWizard()).toBeNull();
    expect(screen.getByRole('heading', { name: 'Reef' })).toBeOnTheScreen();
  });

  it('returns from an edit without opening a second Detail', async () => {
    await renderApp({ pours: [buildPour({ title: 'Reef' })] });
    await pressButton(/^Reef/);
    await pressButton(/^Add photos/);
    await pressButton('Save');
    await pressButton('Back');
    expect(queryTab('Gallery')).toBeOnTheScreen();
  });

  it('opens the step that contains an invalid optional value', async () => {
    await openChangedDraft({ notes: 'a'.repeat(5001) });
    await pressButton('Save');
    expect(screen.getByText('Use 5,000 characters or fewer.')).toBeOnTheScreen();
  });

  it('waits for an import that started on an earlier step', async () => {
    const services = await openChangedDraft();
    const resumeWrites = services.faults.suspendWrites('file');
    await pressButton('Library');
    await pressButton('Next');
    await pressButton('Save');

    resumeWrites();
    await flushUpdates();

    expect((await listStoredPours(services))[0].photos).toHaveLength(1);
  });

  it('stays open when the import that it waits for fails', async () => {
    const services = await openChangedDraft();
    services.photoPicker.selectPhotos = async () => ({ status: 'selected', uris: ['unreadable'] });
    const resumeWrites = services.faults.suspendWrites('file');
    await pressButton('Library');
    await pressButton('Save');

    resumeWrites();
    await flushUpdates();

    expect(screen.getByText(/1 photo couldn’t be added/)).toBeOnTheScreen();
  });
});

describe('saving to a full database', () => {
  async function saveToFullDatabase() {
    const services = await openChangedDraft({ notes: 'a'.repeat(5000) });
    // SQLite raises this limit to the current page count.
    await services.database.selectRows('PRAGMA max_page_count = 1');
    await pressButton('Save');
    return services;
  }

  it('names the cause', async () => {
    await saveToFullDatabase();
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });

  it('stores the retained draft once on a retry', async () => {
    const services = await saveToFullDatabase();
    await services.database.selectRows('PRAGMA max_page_count = 1000');
    await pressButton('Save');
    expect(await listStoredPours(services)).toMatchObject([{ title: 'Reef', notes: 'a'.repeat(5000) }]);
  });
});

describe('discard guard', () => {
  it.each([
    ['Close', () => pressButton('Close')],
    ['Back on step 1', () => pressButton('Back')],
    ['a swipe down', swipeWizardDown],
  ])('asks before %s discards a change', async (_name, leaveWizard) => {
    await openChangedDraft();
    await leaveWizard();
    expect(queryDiscardDialog()).toBeOnTheScreen();
  });

  it('asks while the first photo is being imported', async () => {
    const services = await resumeWizard(buildDraftSession());
    services.faults.suspendWrites('file');
    await pressButton('Library');
    await pressButton('Close');
    expect(queryDiscardDialog()).toBeOnTheScreen();
  });

  it('discards an unchanged draft without asking', async () => {
    const services = await renderApp();
    await openWizardAtStep('basics');
    await pressButton('Close');
    expect(queryWizard()).toBeNull();
    expect(await services.keyValueStorage.getItem('draft')).toBeNull();
  });

  it('deletes the imported photos after Discard', async () => {
    const services = await openChangedDraft();
    await pressButton('Library');
    await pressButton('Close');
    await pressButton('Discard');
    expect(queryWizard()).toBeNull();
    expect(await listStoredFileNames(services)).toEqual([]);
  });
});

describe('recovery', () => {
  it('continues at the same step with the typed values', async () => {
    const services = await renderApp();
    await openWizardAtStep('basics');
    await enterText('Title', 'Reef');
    await restartApp(services);
    await pressButton('Continue');
    expect(screen.getByDisplayValue('Reef')).toBeOnTheScreen();
  });

  it('is not offered for an untouched draft', async () => {
    const services = await renderApp();
    await openWizardAtStep('basics');

    await restartApp(services);

    expect(screen.queryByText('Continue your pour?')).toBeNull();
  });

  it('adds the photo that was taken while the app was terminated', async () => {
    const services = await openChangedDraft();
    services.photoPicker.capturePhoto = () => new Promise(() => {});
    services.photoPicker.findInterruptedCapture = async () => 'file:///cache/capture.jpg';
    await pressButton('Camera');

    await restartApp(services);
    await pressButton('Continue');

    expect(screen.getByText('1/5')).toBeOnTheScreen();
  });

  it('retains the imported photos until the recovered draft is discarded', async () => {
    const services = await openChangedDraft();
    await pressButton('Library');
    await restartApp(services);
    expect(await listStoredFileNames(services)).toHaveLength(1);

    await pressButton('Discard');
    expect(await listStoredFileNames(services)).toEqual([]);
  });
});

describe('after the subscription has lapsed', () => {
  beforeEach(async () => {
    const services = await openChangedDraft();
    setBillingMode(services, 'succeed', null);
    await enterForeground();
  });

  it('confirms a save on the paywall', async () => {
    await pressButton('Save');
    expect(screen.getByText('Your pour is saved.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeOnTheScreen();
  });

  it('opens the paywall after Discard', async () => {
    await pressButton('Close');
    await pressButton('Discard');
    expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeOnTheScreen();
  });
});
