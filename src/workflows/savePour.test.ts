import { buildPhoto, buildPour } from '../../dev/testing/builders';
import { createTestServices } from '../../dev/testing/createTestServices';
import { listStoredFileNames, listStoredPours } from '../../dev/testing/storedData';
import { savePour } from './savePour';

const pour = buildPour({ photos: [buildPhoto({ id: 'removed' }), buildPhoto({ id: 'retained' })] });
const editedPour = { ...pour, photos: [pour.photos[1]], notes: 'x'.repeat(5000) };

describe('savePour', () => {
  it('deletes the files of removed photos only', async () => {
    const services = await createTestServices({ pours: [pour] });
    await savePour(services, editedPour);
    expect(await listStoredFileNames(services)).toEqual(['retained.jpg']);
  });

  it('deletes no photo file when the commit fails', async () => {
    const services = await createTestServices({ pours: [pour] });
    jest.spyOn(services.database, 'executeTransaction').mockRejectedValue(new Error('SQLITE_IOERR'));
    await expect(savePour(services, editedPour)).rejects.toThrow('SQLITE_IOERR');
    expect(await listStoredFileNames(services)).toEqual(['removed.jpg', 'retained.jpg']);
  });

  it('reports a failed file deletion without rejecting', async () => {
    const services = await createTestServices({ pours: [pour] });
    const reportError = jest.spyOn(services.crashReporter, 'reportError');
    services.faults.rejectWriteAt(1);
    expect(await savePour(services, editedPour)).toBe(pour.id);
    expect(reportError).toHaveBeenCalledTimes(1);
  });

  it('rejects with storageFull and retains the stored pour when the database is full', async () => {
    const services = await createTestServices({ pours: [pour] });
    // SQLite raises this limit to the current page count.
    await services.database.selectRows('PRAGMA max_page_count = 1');
    await expect(savePour(services, editedPour)).rejects.toMatchObject({ code: 'storageFull' });
    expect(await listStoredPours(services)).toEqual([pour]);
  });

  it('stores one pour when retried after the database was full', async () => {
    const services = await createTestServices();
    await services.database.selectRows('PRAGMA max_page_count = 1');
    await expect(savePour(services, editedPour)).rejects.toThrow();
    await services.database.selectRows('PRAGMA max_page_count = 1000');

    await savePour(services, editedPour);
    expect(await listStoredPours(services)).toMatchObject([{ id: pour.id }]);
  });
});
