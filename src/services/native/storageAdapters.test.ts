import { open } from '@op-engineering/op-sqlite';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createNativeKeyValueStorage } from './nativeKeyValueStorage';
import { createNativeSqlDriver } from './nativeSqlDriver';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));

const waitForNextTask = () => new Promise(resolve => setTimeout(resolve, 0));

describe('createNativeSqlDriver', () => {
  const INSERT_TAG = { sql: 'INSERT INTO tag (name) VALUES (?)', parameters: ['ocean'] };
  const createSqliteError = code => Object.assign(new Error('statement execution error'), { code });
  let connection;

  async function openDriver() {
    const driver = createNativeSqlDriver();
    await driver.openConnection();
    return driver;
  }

  beforeEach(() => {
    connection = {
      execute: jest.fn().mockResolvedValue({ rows: [{ foreign_keys: 1 }] }),
      executeBatch: jest.fn().mockResolvedValue({}),
      close: jest.fn(),
    };
    open.mockReturnValue(connection);
  });

  it('stores temporary data in memory', async () => {
    await openDriver();
    expect(connection.execute).toHaveBeenCalledWith('PRAGMA temp_store = MEMORY');
  });

  it('enables foreign keys on open', async () => {
    await openDriver();
    expect(connection.execute).toHaveBeenNthCalledWith(1, 'PRAGMA foreign_keys = ON');
  });

  it('closes the connection and rejects when foreign keys stay off', async () => {
    connection.execute.mockResolvedValue({ rows: [{ foreign_keys: 0 }] });
    await expect(openDriver()).rejects.toThrow('foreign_keys=0');
    expect(connection.close).toHaveBeenCalled();
  });

  it('opens one connection for concurrent calls', async () => {
    const driver = createNativeSqlDriver();
    await Promise.all([driver.openConnection(), driver.openConnection()]);
    expect(open).toHaveBeenCalledTimes(1);
  });

  it('opens again after a failed open', async () => {
    const driver = createNativeSqlDriver();
    connection.execute.mockRejectedValueOnce(createSqliteError(10));
    await expect(driver.openConnection()).rejects.toMatchObject({ code: 10 });
    await driver.openConnection();
    expect(open).toHaveBeenCalledTimes(2);
  });

  it('rejects a read before openConnection', async () => {
    await expect(createNativeSqlDriver().selectRows('SELECT 1')).rejects.toThrow('before openConnection');
  });

  it('sends 200,000 statements in one batch', async () => {
    const driver = await openDriver();
    await driver.executeTransaction(Array(200_000).fill(INSERT_TAG));
    const [batch] = connection.executeBatch.mock.lastCall;
    expect(batch.length).toBe(200_000);
    expect(batch[0]).toEqual([INSERT_TAG.sql, ['ocean']]);
  });

  it('sends no batch for an empty transaction', async () => {
    const driver = await openDriver();
    await driver.executeTransaction([]);
    expect(connection.executeBatch).not.toHaveBeenCalled();
  });

  it('runs a read after an earlier transaction commits', async () => {
    const driver = await openDriver();
    connection.executeBatch.mockImplementation(async () => {
      await waitForNextTask();
      connection.execute.mockResolvedValue({ rows: [{ name: 'ocean' }] });
    });

    driver.executeTransaction([INSERT_TAG]);

    expect(await driver.selectRows('SELECT name FROM tag')).toEqual([{ name: 'ocean' }]);
  });

  it('rejects with storageFull for SQLITE_FULL', async () => {
    const driver = await openDriver();
    connection.executeBatch.mockRejectedValue(createSqliteError(13));
    await expect(driver.executeTransaction([INSERT_TAG])).rejects.toMatchObject({ code: 'storageFull' });
  });

  it('rejects with the original error for another result code', async () => {
    const driver = await openDriver();
    const constraintError = createSqliteError(19);
    connection.executeBatch.mockRejectedValue(constraintError);
    await expect(driver.executeTransaction([INSERT_TAG])).rejects.toBe(constraintError);
  });
});

describe('createNativeKeyValueStorage', () => {
  let storage;

  beforeEach(() => {
    const values = new Map();
    createAsyncStorage.mockReturnValue({
      getItem: async key => values.get(key) ?? null,
      setItem: (key, value) => waitForNextTask().then(() => values.set(key, value)),
      removeItem: async key => values.delete(key),
    });
    storage = createNativeKeyValueStorage();
  });

  it('reads the value of an earlier, slower write', async () => {
    storage.setItem('draft', '{}');
    expect(await storage.getItem('draft')).toBe('{}');
  });

  it('removes the value of an earlier, slower write', async () => {
    await Promise.all([storage.setItem('draft', '{}'), storage.removeItem('draft')]);
    expect(await storage.getItem('draft')).toBeNull();
  });
});
