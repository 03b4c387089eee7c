import { strToU8 } from 'fflate';
import type { SqlJsStatic } from 'sql.js';
import type { ImageEncoder } from '../src/services/imageEncoder';
import type { KeyValueStorage } from '../src/services/keyValueStorage';
import { createPhotoStorage } from '../src/services/photoStorage';
import type { Services } from '../src/services/services';
import { createTaskQueue } from '../src/utils/taskQueue';
import { createFakeBilling } from './fakeBilling';
import { createFaultInjector, type FaultInjector } from './faultInjector';
import { createMemoryArchiver } from './memoryArchiver';
import { createMemoryFileSystem, type MemoryFileSystem } from './memoryFileSystem';
import { createSqlJsDriver, type SqlJsDriver } from './sqlJsDriver';

export type MemoryServices = Services & {
  database: SqlJsDriver;
  fileSystem: MemoryFileSystem;
  faults: FaultInjector;
};

const FIXED_TIMESTAMP = Date.parse('2027-01-09T12:00:00');

export function injectDatabaseFaults(driver: SqlJsDriver, faults: FaultInjector): SqlJsDriver {
  return {
    ...driver,
    async selectRows(sql, parameters) {
      await faults.interceptRead();
      return driver.selectRows(sql, parameters);
    },
    async executeTransaction(statements) {
      await faults.interceptWrite('database');
      await driver.executeTransaction(statements);
    },
  };
}

function createMemoryKeyValueStorage(faults: FaultInjector): KeyValueStorage {
  const values = new Map<string, string>();
  const enqueueTask = createTaskQueue();
  return {
    getItem: key => enqueueTask(async () => values.get(key) ?? null),
    setItem: (key, value) =>
      enqueueTask(async () => {
        await faults.interceptWrite('keyValue');
        values.set(key, value);
      }),
    removeItem: key =>
      enqueueTask(async () => {
        await faults.interceptWrite('keyValue');
        values.delete(key);
      }),
  };
}

/** Writes the source URI as the file contents. A URI that contains "unreadable" fails to decode. */
function createFakeImageEncoder(fileSystem: MemoryFileSystem): ImageEncoder {
  return {
    async encodeJpeg(sourceUri, maxLongEdge) {
      if (sourceUri.includes('unreadable')) throw new Error(`Cannot decode image: sourceUri=${sourceUri}`);
      const path = `${fileSystem.temporaryDirectory}/${crypto.randomUUID()}.jpg`;
      fileSystem.addFile(path, strToU8(sourceUri));
      return { path, width: maxLongEdge, height: maxLongEdge };
    },
  };
}

/** Returns in-memory stand-ins for every service, with a subscribed user and the date fixed at 2027-01-09. */
export function createMemoryServices(sqlJs: SqlJsStatic, databaseFile?: Uint8Array): MemoryServices {
  const faults = createFaultInjector();
  const fileSystem = createMemoryFileSystem(faults);
  const clock = { getTimestamp: () => FIXED_TIMESTAMP };
  return {
    faults,
    fileSystem,
    clock,
    archiver: createMemoryArchiver(fileSystem),
    billing: createFakeBilling({ clock, mode: 'succeed', activePlanId: 'yearly' }),
    crashReporter: { reportError() {} },
    database: injectDatabaseFaults(createSqlJsDriver(sqlJs, databaseFile), faults),
    documentPicker: { selectArchive: async () => ({ status: 'canceled' }), saveFile: async () => 'saved' },
    haptics: { playSelection() {}, playSuccess() {} },
    idGenerator: { createId: () => crypto.randomUUID() },
    keyValueStorage: createMemoryKeyValueStorage(faults),
    linking: { async openUrl() {}, async openAppSettings() {} },
    locale: { languageTag: 'en-US', decimalSeparator: '.', lengthUnit: 'in', currencyCode: 'USD' },
    photoPicker: {
      selectPhotos: async () => ({ status: 'selected', uris: ['file:///library/photo.jpg'] }),
      findInterruptedCapture: async () => null,
      capturePhoto: async () => ({ status: 'selected', uris: ['file:///camera/photo.jpg'] }),
    },
    photoStorage: createPhotoStorage(fileSystem, createFakeImageEncoder(fileSystem)),
    sharing: {
      captureView: async () => `${fileSystem.temporaryDirectory}/capture.jpg`,
      async shareFile() {},
    },
    systemAppearance: { setAppearance() {} },
    wakeLock: { acquireLock: () => () => {} },
  };
}
