export type Unsubscribe = () => void;

/** A value that changes outside React. `get` returns the same reference until the next change. */
export interface Observable<Value> {
  get: () => Value;
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
}

export interface WritableObservable<Value> extends Observable<Value> {
  set: (value: Value) => void;
}

export function createObservable<Value>(
  initialValue: Value,
): WritableObservable<Value> {
  let currentValue = initialValue;
  const listeners = new Set<(value: Value) => void>();

  return {
    get: () => currentValue,
    set(value) {
      if (Object.is(value, currentValue)) {
        return;
      }
      currentValue = value;
      for (const listener of [...listeners]) {
        listener(currentValue);
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

export function combineUnsubscribes(unsubscribes: Unsubscribe[]): Unsubscribe {
  return () => unsubscribes.forEach(unsubscribe => unsubscribe());
}
