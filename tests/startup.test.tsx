import { screen } from '@testing-library/react-native';
import initSqlJs from 'sql.js';
import { createMemoryServices } from '../dev/createMemoryServices';
import { seedPhotoFiles } from '../dev/seedServices';
import { buildPhoto, buildPour } from '../dev/testing/builders';
import { createTestServices } from '../dev/testing/createTestServices';
import { launchApp, pressButton, queryTab } from '../dev/testing/renderApp';
import { listStoredFileNames } from '../dev/testing/storedData';

const CORRUPT_DATABASE_BYTES = new Uint8Array(4096).fill(7);
const PHOTO_BYTES = new Uint8Array([1]);

describe('opening the database', () => {
  it('renders the error screen for a corrupt database file', async () => {
    await launchApp(createMemoryServices(await initSqlJs(), CORRUPT_DATABASE_BYTES));

    expect(screen.getByText('We couldn’t open your logbook')).toBeOnTheScreen();
  });

  it('does not write to a corrupt database file', async () => {
    const services = createMemoryServices(await initSqlJs(), CORRUPT_DATABASE_BYTES);
    const executeTransaction = jest.spyOn(services.database, 'executeTransaction');

    await launchApp(services);

    expect(executeTransaction).not.toHaveBeenCalled();
  });

  it('requests an update when the schema version is newer', async () => {
    const services = await createTestServices();
    await services.database.executeTransaction([{ sql: 'PRAGMA user_version = 999', parameters: [] }]);

    await launchApp(services);

    expect(screen.getByText('Update to open your logbook')).toBeOnTheScreen();
  });

  it('opens the gallery when Retry succeeds', async () => {
    const services = await createTestServices();
    services.faults.rejectReads();
    await launchApp(services);
    services.faults.clearFaults();

    await pressButton('Retry');

    expect(queryTab('Gallery')).toBeSelected();
  });
});

describe('photo cleanup', () => {
  it('deletes only the files that no pour references', async () => {
    const photo = buildPhoto();
    const services = await createTestServices({ pours: [buildPour({ photos: [photo] })] });
    seedPhotoFiles(services, 'orphan.jpg', PHOTO_BYTES);

    await launchApp(services);

    expect(await listStoredFileNames(services)).toEqual([photo.fileName]);
  });

  it('retains files when the database is new', async () => {
    const services = createMemoryServices(await initSqlJs());
    seedPhotoFiles(services, 'orphan.jpg', PHOTO_BYTES);

    await launchApp(services);

    expect(await listStoredFileNames(services)).toEqual(['orphan.jpg']);
  });

  it('retains files when the draft recovery copy is unreadable', async () => {
    const services = await createTestServices();
    seedPhotoFiles(services, 'orphan.jpg', PHOTO_BYTES);
    await services.keyValueStorage.setItem('draft', '{');

    await launchApp(services);

    expect(await listStoredFileNames(services)).toEqual(['orphan.jpg']);
  });
});
