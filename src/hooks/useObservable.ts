import {useSyncExternalStore} from 'react';

import type {Observable} from '@/utils/observable';

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.get);
}

/** Renders again only when the selection changes. `select` must not create an object. */
export function useObservableSelector<Value, Selection>(
  observable: Observable<Value>,
  select: (value: Value) => Selection,
): Selection {
  return useSyncExternalStore(observable.subscribe, () =>
    select(observable.get()),
  );
}
