import type { Middleware } from '@reduxjs/toolkit';
import type { StorageKey } from '../services/keyValueStorage';
import type { Services } from '../services/services';

/** Writes the result of `selectValue` to `key` whenever its identity changes. A null result removes `key`. */
export function createPersistenceMiddleware<State>(
  { keyValueStorage, crashReporter }: Services,
  key: StorageKey,
  selectValue: (state: State) => object | null,
): Middleware<object, State> {
  return store => next => action => {
    const previousValue = selectValue(store.getState());
    const result = next(action);
    const value = selectValue(store.getState());
    if (value !== previousValue) {
      const pendingWrite = value
        ? keyValueStorage.setItem(key, JSON.stringify(value))
        : keyValueStorage.removeItem(key);
      pendingWrite.catch(crashReporter.reportError);
    }
    return result;
  };
}
