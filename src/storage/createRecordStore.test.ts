import {z} from 'zod';

import {FakeKeyValueStore} from '@test/fakes/FakeKeyValueStore';

import {createRecordStore} from './createRecordStore';

const note = {id: '1', text: 'Łąka'};

function openStore(storage) {
  return createRecordStore({
    storage,
    keyPrefix: 'note/',
    schema: z.object({id: z.string(), text: z.string()}),
  });
}

it('loads a saved record after a restart', () => {
  const storage = new FakeKeyValueStore();

  openStore(storage).saveRecord(note);

  expect(openStore(storage).records.get()).toEqual([note]);
});

it('does not load a removed record after a restart', () => {
  const storage = new FakeKeyValueStore({'note/1': JSON.stringify(note)});

  openStore(storage).removeRecord('1');

  expect(openStore(storage).records.get()).toEqual([]);
});

it.each(['{"id":', '{"id":"2"}'])(
  'loads the other records beside the corrupt record %s',
  text => {
    const storage = new FakeKeyValueStore({
      'note/1': JSON.stringify(note),
      'note/2': text,
    });

    expect(openStore(storage).records.get()).toEqual([note]);
  },
);

it('keeps a corrupt record when another is saved', () => {
  const storage = new FakeKeyValueStore({'note/2': '{"id":'});

  openStore(storage).saveRecord(note);

  expect(storage.getString('note/2')).toBe('{"id":');
});

it('does not list a record whose write failed', () => {
  const storage = new FakeKeyValueStore();
  const store = openStore(storage);
  storage.isFull = true;

  expect(() => store.saveRecord(note)).toThrow();
  expect(store.records.get()).toEqual([]);
});
