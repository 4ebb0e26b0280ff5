import type {KeyValueStore} from '@/platform/KeyValueStore';

/** Absent in format version 1, so that the first launch needs no write. */
const FORMAT_VERSION_KEY = 'formatVersion';

/** Must be safe to run again: the app can be killed before the new version is recorded. */
type StorageMigration = (storage: KeyValueStore) => void;

/** The entry at index N upgrades format version N + 1 to N + 2. */
const MIGRATIONS: StorageMigration[] = [];

/** The data comes from a later release, for example through a restored backup. */
export class NewerFormatError extends Error {}

export function migrateStorage(
  storage: KeyValueStore,
  migrations = MIGRATIONS,
): void {
  const currentVersion = migrations.length + 1;
  const storedVersion = Number(storage.getString(FORMAT_VERSION_KEY) ?? 1);
  if (storedVersion > currentVersion) {
    throw new NewerFormatError(
      `Stored format version ${storedVersion} is above the supported version ${currentVersion}.`,
    );
  }

  migrations.slice(storedVersion - 1).forEach((migration, index) => {
    migration(storage);
    storage.set(FORMAT_VERSION_KEY, String(storedVersion + index + 1));
  });
}
