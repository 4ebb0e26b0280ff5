import {z} from 'zod';

import {FakeKeyValueStore} from '@test/fakes/FakeKeyValueStore';

import {createStoredValue} from './createStoredValue';

function openValue(storage) {
  return createStoredValue({
    storage,
    key: 'count',
    schema: z.number(),
    defaultValue: 0,
  });
}

it('loads a written value after a restart', () => {
  const storage = new FakeKeyValueStore();

  openValue(storage).set(7);

  expect(openValue(storage).get()).toBe(7);
});

it('gives the default value for corrupt text', () => {
  expect(openValue(new FakeKeyValueStore({count: 'corrupt'})).get()).toBe(0);
});

it('keeps corrupt text when a new value is written', () => {
  const storage = new FakeKeyValueStore({count: 'corrupt'});

  openValue(storage).set(7);

  expect(storage.getAllKeys().map(storage.getString)).toContain('corrupt');
});
