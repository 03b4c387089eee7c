import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createTaskQueue } from '../../utils/taskQueue';
import type { KeyValueStorage } from '../keyValueStorage';

export function createNativeKeyValueStorage(): KeyValueStorage {
  // The package's default export is a legacy store that iOS excludes from device backups.
  const storage = createAsyncStorage('preferences');
  const enqueueTask = createTaskQueue();
  return {
    getItem: key => enqueueTask(() => storage.getItem(key)),
    setItem: (key, value) => enqueueTask(() => storage.setItem(key, value)),
    removeItem: key => enqueueTask(() => storage.removeItem(key)),
  };
}
