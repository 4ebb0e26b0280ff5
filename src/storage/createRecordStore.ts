import type {z} from 'zod';

import type {KeyValueStore} from '@/platform/KeyValueStore';
import {type Observable, createObservable} from '@/utils/observable';

import {parseStoredValue} from './parseStoredValue';

export interface RecordStore<Item> {
  /** In no particular order. */
  records: Observable<Item[]>;
  /** Records that failed validation. They stay in storage untouched. */
  unreadableCount: number;
  getRecord: (id: string) => Item | undefined;
  /** Throws, and changes nothing, when the write fails. */
  saveRecord: (record: Item) => void;
  removeRecord: (id: string) => void;
}

interface RecordStoreOptions<Item> {
  storage: KeyValueStore;
  keyPrefix: string;
  schema: z.ZodType<Item>;
}

/** Stores each record under its own key, so that one corrupt record cannot affect another. */
export function createRecordStore<Item extends {id: string}>({
  storage,
  keyPrefix,
  schema,
}: RecordStoreOptions<Item>): RecordStore<Item> {
  const keys = storage.getAllKeys().filter(key => key.startsWith(keyPrefix));
  const recordsById = new Map<string, Item>();
  for (const key of keys) {
    const record = parseStoredValue(storage.getString(key), schema);
    if (record) {
      recordsById.set(record.id, record);
    }
  }
  const records = createObservable(Array.from(recordsById.values()));

  return {
    records,
    unreadableCount: keys.length - recordsById.size,
    getRecord: id => recordsById.get(id),
    saveRecord(record) {
      storage.set(keyPrefix + record.id, JSON.stringify(record));
      recordsById.set(record.id, record);
      records.set(Array.from(recordsById.values()));
    },
    removeRecord(id) {
      storage.remove(keyPrefix + id);
      recordsById.delete(id);
      records.set(Array.from(recordsById.values()));
    },
  };
}
