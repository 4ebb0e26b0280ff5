import {FakeKeyValueStore} from '@test/fakes/FakeKeyValueStore';

import {NewerFormatError, migrateStorage} from './migrateStorage';

const migrations = ['a', 'b'].map(
  letter => storage =>
    storage.set('log', (storage.getString('log') ?? '') + letter),
);

it('applies every migration in order to format version 1', () => {
  const storage = new FakeKeyValueStore();

  migrateStorage(storage, migrations);

  expect(storage.getString('log')).toBe('ab');
});

it('applies each migration once across releases', () => {
  const storage = new FakeKeyValueStore();
  migrateStorage(storage, migrations.slice(0, 1));

  migrateStorage(storage, migrations);

  expect(storage.getString('log')).toBe('ab');
});

it('refuses data from a later release', () => {
  const storage = new FakeKeyValueStore({formatVersion: '4'});

  expect(() => migrateStorage(storage, migrations)).toThrow(NewerFormatError);
});
