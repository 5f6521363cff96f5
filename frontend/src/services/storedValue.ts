import type { z } from 'zod';
import type { KeyValueStorage } from './device/types';

/** A JSON value under one key. It is checked when read, and a damaged one reads as missing. */
export function storedValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>
) {
  return {
    async read(): Promise<Value | null> {
      const text = await storage.getItem(key);
      try {
        return text === null ? null : schema.parse(JSON.parse(text));
      } catch {
        return null;
      }
    },
    write: (value: Value) => storage.setItem(key, JSON.stringify(value)),
    remove: () => storage.removeItem(key),
  };
}
