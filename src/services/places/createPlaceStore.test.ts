import {buildPlace, storePlaces} from '@test/builders/places';
import {createFakeDevice} from '@test/fakes/createFakeDevice';

import {createPlaceStore} from './createPlaceStore';

const PLACE = buildPlace();
const INPUT = {
  name: 'Bakery',
  category: 'food',
  note: '',
  rating: 5,
  geometry: null,
  location: {lat: 52.11, lon: 21.01},
};

function createStoreWithPlace() {
  const platform = createFakeDevice();
  storePlaces(platform, [PLACE]);
  return {platform, store: createPlaceStore({platform})};
}

it('changes updatedAt but not createdAt on an edit', () => {
  const {store} = createStoreWithPlace();

  store.savePlace(PLACE.id, INPUT);

  expect(store.records.get()).toMatchObject([
    {
      name: 'Bakery',
      createdAt: PLACE.createdAt,
      updatedAt: new Date().toISOString(),
    },
  ]);
});

it('keeps the previous version when the write fails', () => {
  const {platform, store} = createStoreWithPlace();
  platform.userStorage.isFull = true;

  expect(() => store.savePlace(PLACE.id, INPUT)).toThrow();
  expect(store.records.get()).toEqual([PLACE]);
});

it('does not read a removed place after a restart', () => {
  const {platform, store} = createStoreWithPlace();

  store.deletePlace(PLACE.id);

  expect(createPlaceStore({platform}).records.get()).toEqual([]);
});
