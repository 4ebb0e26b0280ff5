import {useObservable} from '@/hooks/useObservable';
import type {WritableObservable} from '@/utils/observable';

export function StateCheckbox({
  label,
  state,
}: {
  label: string;
  state: WritableObservable<boolean>;
}) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={useObservable(state)}
        onChange={event => state.set(event.target.checked)}
      />
    </label>
  );
}
