import type {z} from 'zod';

import type {KeyValueStore} from '@/platform/KeyValueStore';
import {type WritableObservable, createObservable} from '@/utils/observable';

import {parseStoredValue} from './parseStoredValue';

interface StoredValueOptions<Value> {
  storage: KeyValueStore;
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

/**
 * One value under one key, read at once. `set` throws, and changes nothing, when the write fails.
 * Unreadable text gives `defaultValue` and is moved to an `unreadable/` key before the first write.
 */
export function createStoredValue<Value>({
  storage,
  key,
  schema,
  defaultValue,
}: StoredValueOptions<Value>): WritableObservable<Value> {
  const storedText = storage.getString(key);
  const storedValue = parseStoredValue(storedText, schema);
  let unreadableText = storedValue === undefined ? storedText : undefined;
  const observable = createObservable(
    storedValue === undefined ? defaultValue : storedValue,
  );

  return {
    ...observable,
    set(value) {
      if (unreadableText !== undefined) {
        storage.set(`unreadable/${key}/${Date.now()}`, unreadableText);
        unreadableText = undefined;
      }
      storage.set(key, JSON.stringify(value));
      observable.set(value);
    },
  };
}
