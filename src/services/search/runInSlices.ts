import {CanceledError} from 'axios';

const SLICE_DURATION_MS = 10;

/** Calls `processValue` for each value, and lets the app draw and handle touches before each slice of that work. */
export async function runInSlices<Value>(
  values: Value[],
  processValue: (value: Value) => void,
  signal: AbortSignal,
): Promise<void> {
  const iterator = values.values();
  let step = iterator.next();
  do {
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    if (signal.aborted) {
      throw new CanceledError();
    }
    const sliceEnd = Date.now() + SLICE_DURATION_MS;
    while (!step.done && Date.now() < sliceEnd) {
      processValue(step.value);
      step = iterator.next();
    }
  } while (!step.done);
}
