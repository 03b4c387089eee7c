import { buildPour, buildTag, buildTechnique } from '../../dev/testing/builders';
import { createTestServices } from '../../dev/testing/createTestServices';
import { POUR_PAGE_SIZE } from '../database/galleryRepository';
import { DEFAULT_GALLERY_QUERY } from '../models/galleryQuery';
import { getGoToTechniques } from '../models/technique';
import { createRange } from '../utils/arrays';
import { resetSearchAndFilters, selectGalleryQuery } from './gallerySlice';
import { logbookApi } from './logbookApi';
import { pourApi } from './pourApi';
import { createStore } from './store';
import { tagApi } from './tagApi';
import { techniqueApi } from './techniqueApi';

const { countPours, listPours, savePour } = pourApi.endpoints;
const { deleteTag, mergeTags } = tagApi.endpoints;
const { deleteTechnique, listTechniques, setGoToTechniques } = techniqueApi.endpoints;

const pours = createRange(POUR_PAGE_SIZE + 1).map(() => buildPour());

let services;
let store;

beforeEach(async () => {
  services = await createTestServices({
    pours,
    tags: [buildTag({ id: 'sea' }), buildTag({ id: 'gift' })],
    techniques: [buildTechnique({ id: 'custom' })],
  });
  // RTK Query starts cache expiry timers, which would outlive the test.
  jest.useFakeTimers();
  store = createStore(services);
});

afterEach(() => jest.useRealTimers());

describe('pour endpoints', () => {
  it('appends the next page until none remains', async () => {
    await store.dispatch(listPours.initiate(DEFAULT_GALLERY_QUERY));
    const { data, hasNextPage } = await store.dispatch(
      listPours.initiate(DEFAULT_GALLERY_QUERY, { direction: 'forward' }),
    );
    expect(data.pages.map(page => page.pours.length)).toEqual([POUR_PAGE_SIZE, 1]);
    expect(hasNextPage).toBe(false);
  });

  it('refetches a subscribed query after a mutation', async () => {
    await store.dispatch(countPours.initiate(DEFAULT_GALLERY_QUERY));
    await store.dispatch(savePour.initiate(buildPour()));
    await Promise.all(store.dispatch(logbookApi.util.getRunningQueriesThunk()));
    expect(countPours.select(DEFAULT_GALLERY_QUERY)(store.getState()).data).toBe(pours.length + 1);
  });

  it('rejects with the error code of a failed write', async () => {
    services.faults.rejectWrites('full');
    await expect(store.dispatch(savePour.initiate(buildPour())).unwrap()).rejects.toBe('storageFull');
  });
});

describe('setGoToTechniques', () => {
  it('updates the cached order before the write completes', async () => {
    await store.dispatch(listTechniques.initiate());
    services.faults.suspendWrites('database');

    void store.dispatch(setGoToTechniques.initiate(['custom', 'bloom']));
    await jest.advanceTimersByTimeAsync(0);

    const techniques = listTechniques.select()(store.getState()).data;
    expect(getGoToTechniques(techniques)).toMatchObject([{ id: 'custom' }, { id: 'bloom' }]);
  });
});

describe('active filters', () => {
  const getFilters = () => selectGalleryQuery(store.getState()).filters;

  beforeEach(() => {
    store.dispatch(resetSearchAndFilters({ tagIds: ['sea', 'gift'], techniqueIds: ['custom', 'bloom'] }));
  });

  it('removes a deleted tag', async () => {
    await store.dispatch(deleteTag.initiate('sea'));
    expect(getFilters().tagIds).toEqual(['gift']);
  });

  it('removes the source of a tag merge', async () => {
    await store.dispatch(mergeTags.initiate({ sourceId: 'sea', targetId: 'gift' }));
    expect(getFilters().tagIds).toEqual(['gift']);
  });

  it('removes a deleted technique', async () => {
    await store.dispatch(deleteTechnique.initiate({ id: 'custom', replacementId: null }));
    expect(getFilters().techniqueIds).toEqual(['bloom']);
  });

  it('retains a tag whose deletion fails', async () => {
    services.faults.rejectWrites('fail');
    await store.dispatch(deleteTag.initiate('sea'));
    expect(getFilters().tagIds).toEqual(['sea', 'gift']);
  });
});
