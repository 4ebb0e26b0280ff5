import type {KeyValueStore} from '@/platform/KeyValueStore';

/** Small enough that 50 results from 50 blocks are read quickly, large enough to keep the keys few. */
const BLOCK_SIZE = 20;

export class StorageWriteError extends Error {}

/** Stores a long list under `<name>/<block index>`, with one value's JSON on each line. */
export function createListWriter(storage: KeyValueStore, name: string) {
  let lines: string[] = [];
  let blockCount = 0;
  let sizeBytes = 0;

  function writeBlock(): void {
    const block = lines.join('\n');
    try {
      storage.set(`${name}/${blockCount}`, block);
    } catch (error) {
      throw new StorageWriteError(
        `Cannot store block ${blockCount} of ${name}: ${String(error)}`,
      );
    }
    lines = [];
    blockCount++;
    sizeBytes += block.length;
  }

  function appendValue(value: unknown): void {
    if (lines.length === BLOCK_SIZE) {
      writeBlock();
    }
    lines.push(JSON.stringify(value));
  }

  /** Stores the last block and returns the approximate size of the list in bytes. */
  function closeList(): number {
    writeBlock();
    return sizeBytes;
  }

  return {appendValue, closeList};
}

export function hasList(storage: KeyValueStore, name: string): boolean {
  return storage.getString(`${name}/0`) !== undefined;
}

/** Parses only the values at `indexes`. Throws when one is missing or is not JSON. */
export function readListValues(
  storage: KeyValueStore,
  name: string,
  indexes: number[],
): unknown[] {
  const linesByKey = new Map<string, string[] | undefined>();
  return indexes.map((index): unknown => {
    const key = `${name}/${Math.floor(index / BLOCK_SIZE)}`;
    if (!linesByKey.has(key)) {
      linesByKey.set(key, storage.getString(key)?.split('\n'));
    }
    const line = linesByKey.get(key)?.[index % BLOCK_SIZE];
    if (line === undefined) {
      throw new Error(`Block ${key} has no value for index ${index}.`);
    }
    return JSON.parse(line);
  });
}
