import {
  buildPaintLine,
  buildPhoto,
  buildPour,
  buildSale,
  buildSurface,
  buildTag,
} from '../../dev/testing/builders';
import { createTestServices } from '../../dev/testing/createTestServices';
import { buildDraftSession } from '../../dev/testing/draftBuilders';
import { listStoredFileNames, listStoredPours } from '../../dev/testing/storedData';
import { readLogbook } from '../database/logbookRepository';
import { addDraftPhotos, removeDraftPhoto } from './draftPhotoThunks';
import { openDraft, selectDraftSession, updateDraft } from './draftSlice';
import {
  discardDraft,
  resumeDraft,
  saveDraft,
  startEditDraft,
  startNewDraft,
  startRepeatDraft,
} from './draftThunks';
import { selectGalleryQuery, setSearchText } from './gallerySlice';
import { createStore } from './store';

jest.useFakeTimers();

const storedPhoto = buildPhoto();
const storedPour = buildPour({
  photos: [storedPhoto],
  sale: buildSale(),
  surface: buildSurface({ type: 'tile', shape: 'oval' }),
});

/** Returns a store in which `storedPour` is being edited. */
async function createFixture() {
  const services = await createTestServices({ pours: [storedPour] });
  const { dispatch, getState } = createStore(services);
  dispatch(startEditDraft(storedPour, 'photos'));

  function addLibraryPhotos(uris, onProgress = () => {}) {
    services.photoPicker.selectPhotos = jest.fn(async () => ({ status: 'selected', uris }));
    return dispatch(addDraftPhotos('library', onProgress));
  }
  return {
    services,
    dispatch,
    getState,
    addLibraryPhotos,
    getDraft: () => selectDraftSession(getState()).draft,
  };
}

describe('startNewDraft', () => {
  it('takes the surface type and shape, but not the size, from the latest pour', async () => {
    const { dispatch, getDraft } = await createFixture();
    await dispatch(startNewDraft());
    expect(getDraft().surface).toMatchObject({ type: 'tile', shape: 'oval', width: { text: '' } });
  });

  it('uses the local day at 21:00 in New York', async () => {
    const { services, dispatch, getDraft } = await createFixture();
    services.clock.getTimestamp = () => Date.parse('2027-01-09T21:00:00-05:00');
    await dispatch(startNewDraft());
    expect(getDraft().pourDate).toBe('2027-01-09');
  });
});

describe('startRepeatDraft', () => {
  it('copies a recipe line under a new id', async () => {
    const { dispatch, getDraft } = await createFixture();
    const line = buildPaintLine({ id: 'source' });
    dispatch(startRepeatDraft(buildPour({ recipe: { lines: [line], mixes: [] } })));
    expect(getDraft().recipe.lines).toEqual([{ ...line, id: expect.not.stringMatching('source') }]);
  });
});

describe('resumeDraft', () => {
  it('clears a technique that is no longer stored', async () => {
    const { dispatch, getDraft } = await createFixture();
    await dispatch(resumeDraft(buildDraftSession({ techniqueId: 'deleted' })));
    expect(getDraft().techniqueId).toBeNull();
  });
});

it('writes the recovery copy after a change', async () => {
  const { services, dispatch } = await createFixture();
  dispatch(updateDraft({ title: 'Reef' }));
  await jest.advanceTimersByTimeAsync(0);
  expect(JSON.parse(await services.keyValueStorage.getItem('draft'))).toMatchObject({
    draft: { title: 'Reef' },
  });
});

it.each([
  ['saveDraft', saveDraft],
  ['discardDraft', discardDraft],
])('%s deletes the recovery copy', async (_name, createThunk) => {
  const { services, dispatch } = await createFixture();
  await dispatch(createThunk());
  expect(await services.keyValueStorage.getItem('draft')).toBeNull();
});

describe('saveDraft', () => {
  it('retains the sale of an edited pour', async () => {
    const { services, dispatch } = await createFixture();
    dispatch(updateDraft({ title: 'Reef' }));
    await dispatch(saveDraft());
    expect(await listStoredPours(services)).toMatchObject([{ title: 'Reef', sale: storedPour.sale }]);
  });

  it('clears the gallery search after a new pour', async () => {
    const { dispatch, getState } = await createFixture();
    dispatch(setSearchText('ocean'));
    await dispatch(startNewDraft());
    dispatch(updateDraft({ title: 'Reef', rating: 4, techniqueId: 'bloom' }));
    await dispatch(saveDraft());
    expect(selectGalleryQuery(getState()).searchText).toBe('');
  });

  it('retains the gallery search after an edit', async () => {
    const { dispatch, getState } = await createFixture();
    dispatch(setSearchText('ocean'));
    await dispatch(saveDraft());
    expect(selectGalleryQuery(getState()).searchText).toBe('ocean');
  });

  it('deletes the files of a stored photo that was removed', async () => {
    const { services, dispatch } = await createFixture();
    await dispatch(removeDraftPhoto(storedPhoto));
    await dispatch(saveDraft());
    expect(await listStoredFileNames(services)).toEqual([]);
  });
});

describe('discardDraft', () => {
  it('deletes imported photos and retains stored ones', async () => {
    const { services, dispatch, addLibraryPhotos } = await createFixture();
    await addLibraryPhotos(['first']);
    await dispatch(discardDraft());
    expect(await listStoredFileNames(services)).toEqual([storedPhoto.fileName]);
  });

  it('retains a stored photo that was removed from the draft', async () => {
    const { services, dispatch } = await createFixture();
    await dispatch(removeDraftPhoto(storedPhoto));
    await dispatch(discardDraft());
    expect(await listStoredFileNames(services)).toEqual([storedPhoto.fileName]);
  });

  it('retains the photos of a recovered draft that had already been saved', async () => {
    const { services, dispatch } = await createFixture();
    dispatch(openDraft(buildDraftSession({ id: storedPour.id, photos: [storedPhoto] })));
    await dispatch(discardDraft());
    expect(await listStoredFileNames(services)).toEqual([storedPhoto.fileName]);
  });

  it('stores no paint or tag that the draft created', async () => {
    const { services, dispatch } = await createFixture();
    dispatch(updateDraft({ tags: [buildTag()], recipe: { lines: [buildPaintLine()], mixes: [] } }));
    await dispatch(discardDraft());
    expect(await readLogbook(services.database)).toMatchObject({ paints: [], tags: [] });
  });
});

describe('addDraftPhotos', () => {
  it('limits the selection to the remaining photo count', async () => {
    const { services, addLibraryPhotos } = await createFixture();
    await addLibraryPhotos(['first']);
    expect(services.photoPicker.selectPhotos).toHaveBeenCalledWith(4);
  });

  it('reports the remaining count after each photo', async () => {
    const { addLibraryPhotos } = await createFixture();
    const onProgress = jest.fn();
    await addLibraryPhotos(['unreadable', 'second'], onProgress);
    expect(onProgress.mock.calls.flat()).toEqual([2, 1, 0]);
  });

  it('imports the other photos when one is unreadable', async () => {
    const { addLibraryPhotos, getDraft } = await createFixture();
    await addLibraryPhotos(['first', 'unreadable', 'third']);
    expect(getDraft().photos).toHaveLength(storedPour.photos.length + 2);
  });

  it('returns the count of unreadable photos', async () => {
    const { addLibraryPhotos } = await createFixture();
    expect(await addLibraryPhotos(['first', 'unreadable'])).toEqual({ code: 'importFailed', failedCount: 1 });
  });

  it('returns storageFull when a photo file cannot be written', async () => {
    const { services, addLibraryPhotos } = await createFixture();
    services.faults.rejectWrites('full');
    expect(await addLibraryPhotos(['first'])).toEqual({ code: 'storageFull' });
  });

  it.each([
    ['canceled', null],
    ['permissionDenied', { code: 'cameraDenied' }],
    ['cameraUnavailable', { code: 'cameraUnavailable' }],
  ])('maps the camera status %s to %j', async (status, expectedFailure) => {
    const { services, dispatch } = await createFixture();
    services.photoPicker.capturePhoto = async () => ({ status });
    expect(await dispatch(addDraftPhotos('camera', () => {}))).toEqual(expectedFailure);
  });

  it('opens the camera only after the recovery copy is written', async () => {
    const { services, dispatch } = await createFixture();
    const capturePhoto = jest.spyOn(services.photoPicker, 'capturePhoto');
    const resumeWrites = services.faults.suspendWrites('keyValue');
    const pendingImport = dispatch(addDraftPhotos('camera', () => {}));
    await jest.advanceTimersByTimeAsync(1000);
    expect(capturePhoto).not.toHaveBeenCalled();

    resumeWrites();
    await pendingImport;
    expect(capturePhoto).toHaveBeenCalledTimes(1);
  });

  it('deletes a photo whose import completes after its draft was discarded', async () => {
    const { services, dispatch, addLibraryPhotos } = await createFixture();
    const resumeWrites = services.faults.suspendWrites('file');
    void addLibraryPhotos(['first']);
    await dispatch(discardDraft());
    dispatch(startEditDraft(storedPour, 'photos'));

    resumeWrites();
    await jest.advanceTimersByTimeAsync(1000);

    expect(await listStoredFileNames(services)).toEqual([storedPhoto.fileName]);
  });
});

describe('removeDraftPhoto', () => {
  it('deletes the files of a photo that was never saved', async () => {
    const { services, dispatch, addLibraryPhotos, getDraft } = await createFixture();
    await addLibraryPhotos(['first']);
    await dispatch(removeDraftPhoto(getDraft().photos[1]));
    expect(await listStoredFileNames(services)).toEqual([storedPhoto.fileName]);
  });
});
