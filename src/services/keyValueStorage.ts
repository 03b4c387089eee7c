import type { ZodType } from 'zod';

export type StorageKey = 'settings' | 'entitlement' | 'draft' | 'mixingSession' | 'lastBackup';

/** Operations complete in call order, so the last write to a key determines its value. */
export interface KeyValueStorage {
  getItem(key: StorageKey): Promise<string | null>;
  setItem(key: StorageKey, value: string): Promise<void>;
  removeItem(key: StorageKey): Promise<void>;
}

/** Returns null if `key` has no value. Rejects if the value is not JSON that matches `schema`. */
export async function readStoredJson<Value>(
  storage: KeyValueStorage,
  key: StorageKey,
  schema: ZodType<Value>,
): Promise<Value | null> {
  const json = await storage.getItem(key);
  return json === null ? null : schema.parse(JSON.parse(json));
}
