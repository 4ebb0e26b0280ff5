import type {KeyValueStore} from '@/platform/KeyValueStore';

export class FakeKeyValueStore implements KeyValueStore {
  /** While true, every write throws. */
  isFull = false;
  private readonly values: Map<string, string>;

  constructor(initialValues: Record<string, string> = {}) {
    this.values = new Map(Object.entries(initialValues));
  }

  getString = (key: string) => this.values.get(key);

  set = (key: string, value: string) => {
    if (this.isFull) {
      throw new Error(`Failed to set the value of key "${key}".`);
    }
    this.values.set(key, value);
  };

  remove = (key: string) => {
    this.values.delete(key);
  };

  getAllKeys = () => Array.from(this.values.keys());

  clearAll = () => this.values.clear();

  getSizeBytes = () =>
    Array.from(this.values.values()).reduce(
      (total, value) => total + value.length,
      0,
    );

  compact = () => {};
}
