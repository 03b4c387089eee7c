import { createStore, del, entries, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import type { KeyValueStorage } from '../../src/services/keyValueStorage';
import { injectDatabaseFaults } from '../createMemoryServices';
import type { FaultInjector } from '../faultInjector';
import { createMemoryFileSystem, type MemoryFileSystem } from '../memoryFileSystem';
import { createSqlJsDriver, type SqlJsDriver } from '../sqlJsDriver';
import { createObjectUrl } from './browserFiles';
import { previewParameters } from './previewParameters';

// Each pourCount has its own storage.
const STORAGE_NAME = `logbook-${previewParameters.pourCount ?? 'sample'}`;
const DATABASE_KEY = 'file';

/** Saves the whole database file to IndexedDB after each transaction. */
export async function loadBrowserDatabase(
  faults: FaultInjector,
): Promise<{ database: SqlJsDriver; isNewDatabase: boolean }> {
  const store = createStore(`${STORAGE_NAME}-database`, 'database');
  const [sqlJs, databaseFile] = await Promise.all([
    initSqlJs({ locateFile: () => sqlWasmUrl }),
    get<Uint8Array>(DATABASE_KEY, store),
  ]);
  const driver = injectDatabaseFaults(createSqlJsDriver(sqlJs, databaseFile), faults);
  const database: SqlJsDriver = {
    ...driver,
    async executeTransaction(statements) {
      await driver.executeTransaction(statements);
      await set(DATABASE_KEY, driver.exportDatabase(), store);
    },
  };
  return { database, isNewDatabase: !databaseFile };
}

/** Photos enter the document directory through moveFile, which also saves them to IndexedDB. */
export async function loadBrowserFileSystem(faults: FaultInjector): Promise<MemoryFileSystem> {
  const store = createStore(`${STORAGE_NAME}-files`, 'files');
  const fileSystem = createMemoryFileSystem(faults);
  const urlsByContents = new WeakMap<Uint8Array, string>();
  for (const [path, contents] of await entries<string, Uint8Array>(store)) fileSystem.addFile(path, contents);

  return {
    ...fileSystem,
    getFileUri(path) {
      const contents = fileSystem.files.get(path);
      // An empty data URI fails to load as an image, as a missing file does.
      if (!contents) return 'data:,';
      const url = urlsByContents.get(contents) ?? createObjectUrl(contents, 'image/jpeg');
      urlsByContents.set(contents, url);
      return url;
    },
    async moveFile(sourcePath, destinationPath) {
      await fileSystem.moveFile(sourcePath, destinationPath);
      if (destinationPath.startsWith(fileSystem.documentDirectory)) {
        await set(destinationPath, fileSystem.readFile(destinationPath), store);
      }
    },
    async deletePath(path) {
      await fileSystem.deletePath(path);
      await del(path, store);
    },
  };
}

export function createBrowserKeyValueStorage(faults: FaultInjector): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(`${STORAGE_NAME}-${key}`),
    async setItem(key, value) {
      await faults.interceptWrite('keyValue');
      localStorage.setItem(`${STORAGE_NAME}-${key}`, value);
    },
    async removeItem(key) {
      await faults.interceptWrite('keyValue');
      localStorage.removeItem(`${STORAGE_NAME}-${key}`);
    },
  };
}
