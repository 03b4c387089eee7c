import { createStore, del, entries, get, set, setMany } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import type { KeyValueStorage } from '../../src/services/keyValueStorage';
import { injectDatabaseFaults } from '../createMemoryServices';
import type { FaultInjector } from '../faultInjector';
import { createMemoryFileSystem, type MemoryFileSystem } from '../memoryFileSystem';
import { createSqlJsDriver, type SqlJsDriver } from '../sqlJsDriver';
import { createObjectUrl } from './browserFiles';
import { recordPreviewOverhead } from './previewOverhead';
import { previewParameters } from './previewParameters';

// Each pourCount has its own storage.
const STORAGE_NAME = `logbook-${previewParameters.pourCount ?? 'sample'}`;
const DATABASE_KEY = 'file';

interface BrowserFileSystem extends MemoryFileSystem {
  /** Saves the files moved into the document directory since the last call, in one IndexedDB transaction. */
  persistFiles(): Promise<void>;
}

/** After each transaction, saves the new files of `fileSystem` and the whole database file to IndexedDB. */
export async function loadBrowserDatabase(
  faults: FaultInjector,
  fileSystem: BrowserFileSystem,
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
      const startTime = performance.now();
      await fileSystem.persistFiles();
      await set(DATABASE_KEY, driver.exportDatabase(), store);
      recordPreviewOverhead(startTime);
    },
  };
  return { database, isNewDatabase: !databaseFile };
}

export async function loadBrowserFileSystem(faults: FaultInjector): Promise<BrowserFileSystem> {
  const store = createStore(`${STORAGE_NAME}-files`, 'files');
  const fileSystem = createMemoryFileSystem(faults);
  const urlsByContents = new WeakMap<Uint8Array, string>();
  const pendingFiles = new Map<string, Uint8Array>();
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
        pendingFiles.set(destinationPath, fileSystem.readFile(destinationPath));
      }
    },
    async deletePath(path) {
      await fileSystem.deletePath(path);
      pendingFiles.delete(path);
      await del(path, store);
    },
    async persistFiles() {
      const files = [...pendingFiles];
      pendingFiles.clear();
      await setMany(files, store);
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
