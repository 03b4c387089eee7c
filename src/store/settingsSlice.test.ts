import { createTestServices } from '../../dev/testing/createTestServices';
import { selectSettings, updateSettings } from './settingsSlice';
import { createStore } from './store';

describe('updateSettings when the first write fails', () => {
  let store;

  beforeEach(async () => {
    const services = await createTestServices();
    services.faults.rejectWriteAt(0);
    store = createStore(services);
  });

  it('reverts the change', async () => {
    await expect(store.dispatch(updateSettings({ defaultUnit: 'cm' }))).rejects.toBe('unexpected');

    expect(selectSettings(store.getState()).defaultUnit).toBe('in');
  });

  it('does not revert a later change whose write succeeds', async () => {
    await Promise.allSettled([
      store.dispatch(updateSettings({ defaultUnit: 'cm' })),
      store.dispatch(updateSettings({ appearance: 'dark' })),
    ]);

    expect(selectSettings(store.getState()).appearance).toBe('dark');
  });
});
