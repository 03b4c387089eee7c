import { fireEvent, screen } from '@testing-library/react-native';
import { buildPhoto, buildTag, buildTechnique } from '../../../dev/testing/builders';
import { buildDraftSession } from '../../../dev/testing/draftBuilders';
import {
  enterText,
  flushUpdates,
  performAccessibilityAction,
  pressButton,
  pressControl,
  selectDate,
} from '../../../dev/testing/renderApp';
import { listStoredPours } from '../../../dev/testing/storedData';
import { resumeWizard } from '../../../dev/testing/wizardSteps';
import { createRange } from '../../utils/arrays';

const openStep = (step, changes, records) => resumeWizard(buildDraftSession(changes, { step }), records);
const queryButton = name => screen.queryByRole('button', { name });

describe('Photos', () => {
  it('reports one unreadable file and imports the others', async () => {
    const services = await openStep('photos');
    services.photoPicker.selectPhotos = async () => ({
      status: 'selected',
      uris: ['first', 'unreadable', 'third'],
    });
    await pressButton('Library');
    expect(screen.getByText(/1 photo couldn’t be added/)).toBeOnTheScreen();
    expect(screen.getByText('2/5')).toBeOnTheScreen();
  });

  it('links to the system settings when permission is denied', async () => {
    const services = await openStep('photos');
    const openAppSettings = jest.spyOn(services.linking, 'openAppSettings');
    services.photoPicker.capturePhoto = async () => ({ status: 'permissionDenied' });
    await pressButton('Camera');
    await pressButton('Open settings');
    expect(openAppSettings).toHaveBeenCalledTimes(1);
  });

  it('removes a photo only after confirmation', async () => {
    await openStep('photos', { photos: [buildPhoto()] });
    await pressButton('Remove photo 1');
    expect(screen.getByText('1/5')).toBeOnTheScreen();
    await pressButton('Remove');
    expect(screen.getByText('0/5')).toBeOnTheScreen();
  });

  it('reorders photos with the Move up action', async () => {
    const photos = [buildPhoto(), buildPhoto()];
    const services = await openStep('photos', { photos });
    await performAccessibilityAction(queryButton('Photo 2'), 'moveUp');
    await pressButton('Save');
    expect(await listStoredPours(services)).toMatchObject([{ photos: [photos[1], photos[0]] }]);
  });
});

describe('Basics', () => {
  it('explains the disabled Next button without an error on an untouched form', async () => {
    await openStep('basics', { title: '', rating: null });
    expect(queryButton('Next')).toBeDisabled();
    expect(screen.getByText('Add a title and a rating to continue.')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('rejects a title of only spaces', async () => {
    await openStep('basics');
    await enterText('Title', '   ');
    expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
    expect(queryButton('Save')).toBeNull();
  });

  it('names the sale date when the pour date is moved past it', async () => {
    await resumeWizard(buildDraftSession({}, { step: 'basics', soldOn: '2027-01-05' }));
    await selectDate('Pour date', '2027-01-06');
    expect(screen.getByText(/sold on Jan 5, 2027/)).toBeOnTheScreen();
  });
});

describe('Technique', () => {
  it('selects a new technique', async () => {
    await openStep('technique');
    await pressButton('New technique');
    await enterText('Name', 'Galaxy swipe');
    await pressButton('Add technique');
    expect(screen.getByRole('radio', { name: 'Galaxy swipe' })).toBeChecked();
  });

  it('adds a tile for a starred technique', async () => {
    await openStep('technique');
    await pressControl('checkbox', 'Go-To: Swipe');
    expect(screen.getByLabelText('Swipe, Go-To')).toBeOnTheScreen();
  });

  it('rejects a ninth Go-To with a message', async () => {
    await openStep(
      'technique',
      {},
      { techniques: createRange(8).map(goToOrder => buildTechnique({ goToOrder })) },
    );
    await pressControl('checkbox', 'Go-To: Swipe');
    expect(screen.getByText(/up to 8 Go-To techniques/)).toBeOnTheScreen();
  });

  it('reports a failed Go-To write', async () => {
    const services = await openStep('technique');
    services.faults.rejectWrites('fail');
    await pressControl('checkbox', 'Go-To: Swipe');
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  });
});

describe('Surface', () => {
  it('sets both lengths from a preset size', async () => {
    await openStep('surface');
    await pressButton('16 × 20');
    expect(screen.getByLabelText('Width')).toHaveDisplayValue('16');
    expect(screen.getByLabelText('Height')).toHaveDisplayValue('20');
  });

  it('converts the estimate for 8 × 10 in to the selected unit', async () => {
    await openStep('surface');
    await pressControl('radio', 'cm');
    expect(screen.getByText('Takes about 95 ml of mixed paint')).toBeOnTheScreen();
  });
});

describe('Notes & tags', () => {
  it('confirms a tag with the return key', async () => {
    await openStep('notes', { tagText: 'ocean' });
    fireEvent(screen.getByLabelText('Tags'), 'submitEditing');
    await flushUpdates();
    expect(queryButton('Remove ocean')).toBeOnTheScreen();
  });

  it('replaces the typed text with a selected suggestion', async () => {
    const tag = buildTag({ name: 'metallic' });
    const services = await openStep('notes', {}, { tags: [tag] });
    await enterText('Tags', 'met');
    await pressButton('Add tag metallic');
    await pressButton('Save pour');
    expect(await listStoredPours(services)).toMatchObject([{ tags: [tag] }]);
  });

  it('opens the step of a Review row', async () => {
    await openStep('notes');
    await pressButton('Edit Surface: Canvas, 8 × 10 in');
    expect(screen.getByText('Step 5 of 6')).toBeOnTheScreen();
  });
});
