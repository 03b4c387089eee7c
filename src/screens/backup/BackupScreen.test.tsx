import { screen } from '@testing-library/react-native';
import { BACKUP_SETTINGS, createArchiveOf, stubSelectedFile } from '../../../dev/testing/backupHelpers';
import { buildPhoto, buildPour } from '../../../dev/testing/builders';
import { createTestServices } from '../../../dev/testing/createTestServices';
import {
  flushUpdates,
  launchApp,
  pressButton,
  pressButtons,
  pressControl,
  pressTab,
  renderApp,
} from '../../../dev/testing/renderApp';
import { setBillingMode } from '../../../dev/testing/setBillingMode';
import { listStoredPours } from '../../../dev/testing/storedData';

const LOCAL_POURS = [buildPour({ title: 'First' }), buildPour({ title: 'Second' })];
const EDITED_POURS = LOCAL_POURS.map(pour => ({ ...pour, rating: 1 }));

async function openBackupScreen() {
  const services = await renderApp({ pours: LOCAL_POURS });
  await pressTab('Settings');
  await pressButton(/^Back up and export/);
  return services;
}

async function selectBackup(services, pours) {
  stubSelectedFile(services, await createArchiveOf({ pours }));
  await pressButton('Restore from a backup');
  await pressButton('Choose a backup');
}

function suspendArchiver(services) {
  services.archiver.createArchive = (_paths, _path, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

describe('backup', () => {
  it('records a backup that the system confirms as saved', async () => {
    await openBackupScreen();

    await pressButtons(['Create backup', 'Save backup', 'Done']);

    expect(screen.getByText('Last created Jan 9, 2027')).toBeOnTheScreen();
  });

  it('asks before leaving when the save dialog was canceled', async () => {
    const services = await openBackupScreen();
    services.documentPicker.saveFile = async () => 'canceled';

    await pressButtons(['Create backup', 'Save backup', 'Back']);

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('does not record a shared backup without confirmation', async () => {
    await openBackupScreen();

    await pressButtons(['Create backup', 'Share', 'Back', 'Leave']);

    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  it('holds a wake lock until the backup is canceled', async () => {
    const services = await openBackupScreen();
    const releaseLock = jest.fn();
    services.wakeLock.acquireLock = () => releaseLock;
    suspendArchiver(services);
    await pressButton('Create backup');
    expect(releaseLock).not.toHaveBeenCalled();

    await pressButton('Cancel');

    expect(releaseLock).toHaveBeenCalledTimes(1);
  });

  it('offers a lapsed subscriber both exports and no restore', async () => {
    const services = await createTestServices({ pours: LOCAL_POURS });
    await services.keyValueStorage.removeItem('entitlement');
    setBillingMode(services, 'succeed');
    const saveFile = jest.spyOn(services.documentPicker, 'saveFile');
    await launchApp(services);

    await pressButtons([/Back up or export/, /^Sales/, 'Save file', 'Create backup', 'Save backup', 'Done']);

    expect(saveFile.mock.calls.map(([, mimeType]) => mimeType)).toEqual(['text/csv', 'application/zip']);
    expect(screen.queryByText('Restore from a backup')).toBeNull();
  });
});

describe('restore', () => {
  it('displays the restored pours in the gallery', async () => {
    await selectBackup(await renderApp(), LOCAL_POURS);

    await pressButton('Restore');
    await pressButton('See your gallery');

    expect(screen.getByRole('button', { name: /^Second/ })).toBeOnTheScreen();
  });

  it('applies the settings of the backup to an empty logbook', async () => {
    const services = await renderApp();
    await selectBackup(services, LOCAL_POURS);

    await pressButton('Restore');

    expect(JSON.parse(await services.keyValueStorage.getItem('settings'))).toEqual(BACKUP_SETTINGS);
  });

  it('does not apply the settings of the backup to a logbook with pours', async () => {
    const services = await openBackupScreen();
    await selectBackup(services, [buildPour()]);

    await pressButton('Restore');

    expect(screen.getByText('Restore complete')).toBeOnTheScreen();
    expect(await services.keyValueStorage.getItem('settings')).toBeNull();
  });

  it('reports a failed commit without applying the settings', async () => {
    const services = await renderApp();
    await selectBackup(services, LOCAL_POURS);
    jest.spyOn(services.database, 'executeTransaction').mockRejectedValue(new Error('SQLITE_IOERR'));

    await pressButton('Restore');

    expect(screen.getByText('The restore didn’t finish')).toBeOnTheScreen();
    expect(await services.keyValueStorage.getItem('settings')).toBeNull();
  });

  it('reports a failed settings write after the commit', async () => {
    const services = await renderApp();
    await selectBackup(services, LOCAL_POURS);
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('EIO'));

    await pressButton('Restore');

    expect(screen.getByText(/^Your pours are back, but/)).toBeOnTheScreen();
  });

  it('replaces only the pours whose backup version is selected', async () => {
    const services = await openBackupScreen();
    await selectBackup(services, EDITED_POURS);

    await pressButton('Use all the backup’s');
    await pressControl('radio', 'Keep mine');
    await pressButton('Restore and replace 1');

    expect((await listStoredPours(services)).map(pour => pour.rating)).toEqual([1, 4]);
  });

  it('leaves a stopped restore only after it has rolled back', async () => {
    const services = await renderApp();
    await selectBackup(services, [buildPour({ photos: [buildPhoto()] })]);
    const resumeWrites = services.faults.suspendWrites('file');
    await pressButtons(['Restore', 'Back', 'Stop']);
    expect(screen.getByText('Restoring your pours')).toBeOnTheScreen();

    resumeWrites();
    await flushUpdates();

    expect(screen.getByText('Log your first pour')).toBeOnTheScreen();
  });
});
