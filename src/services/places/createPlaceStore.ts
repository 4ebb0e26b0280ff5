import {type PlaceInput, placeSchema} from '@okolica/core/places/place';

import {createRecordStore} from '@/storage/createRecordStore';

import type {ServiceDependencies} from '../ServiceDependencies';

export const PLACE_KEY_PREFIX = 'place/';

export function createPlaceStore({
  platform,
}: Pick<ServiceDependencies, 'platform'>) {
  const store = createRecordStore({
    storage: platform.userStorage,
    keyPrefix: PLACE_KEY_PREFIX,
    schema: placeSchema,
  });

  /** Creates or replaces the place with `id`. Throws, and changes nothing, when the write fails. */
  function savePlace(id: string, {location, ...details}: PlaceInput): void {
    const now = new Date().toISOString();
    store.saveRecord({
      id,
      ...details,
      ...location,
      createdAt: store.getRecord(id)?.createdAt ?? now,
      updatedAt: now,
    });
  }

  return {
    records: store.records,
    unreadableCount: store.unreadableCount,
    getPlace: store.getRecord,
    savePlace,
    deletePlace: store.removeRecord,
  };
}
