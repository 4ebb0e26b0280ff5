import {latLonSchema} from '@okolica/core/geo/geometry';

import {useObservable} from '@/hooks/useObservable';
import type {LocationPermission} from '@/platform/Geolocation';
import type {WritableObservable} from '@/utils/observable';

import {locationState} from '../platform/locationState';
import {StateCheckbox} from './StateCheckbox';
import {WalkReplayControls} from './WalkReplayControls';

function PermissionSelect({
  label,
  state,
}: {
  label: string;
  state: WritableObservable<LocationPermission>;
}) {
  return (
    <label>
      {label}
      <select
        value={useObservable(state)}
        onChange={event => state.set(event.target.value as LocationPermission)}>
        <option value="precise">Precise</option>
        <option value="approximate">Approximate</option>
        <option value="denied">Not granted</option>
        <option value="blocked">Blocked</option>
      </select>
    </label>
  );
}

function applyPosition(input: HTMLInputElement): void {
  const [lat, lon, ...extraParts] = input.value.split(',').map(parseFloat);
  const {data: point} = latLonSchema.safeParse({lat, lon});
  if (point && extraParts.length === 0) {
    locationState.position.set(point);
  } else {
    input.setCustomValidity('Enter latitude and longitude, as in 52.1, 21.0');
    input.reportValidity();
  }
}

function PositionInput() {
  const position = useObservable(locationState.position);
  const text = position
    ? `${position.lat.toFixed(5)}, ${position.lon.toFixed(5)}`
    : '';

  return (
    <label>
      Position
      <input
        key={text}
        defaultValue={text}
        placeholder="lat, lon, then Enter"
        onKeyDown={event =>
          event.key === 'Enter' && applyPosition(event.currentTarget)
        }
      />
    </label>
  );
}

export function LocationSection() {
  const accuracyM = useObservable(locationState.accuracyM);
  const notificationTitle = useObservable(locationState.notificationTitle);

  return (
    <section>
      <h2>Location</h2>
      <PermissionSelect label="Permission" state={locationState.permission} />
      <PermissionSelect
        label="Answer to the prompt"
        state={locationState.promptAnswer}
      />
      <StateCheckbox
        label="Location services"
        state={locationState.areServicesEnabled}
      />
      <StateCheckbox label="GPS signal" state={locationState.hasSignal} />
      <label>
        Accuracy ±{accuracyM} m
        <input
          type="range"
          min={3}
          max={150}
          value={accuracyM}
          onChange={event =>
            locationState.accuracyM.set(event.target.valueAsNumber)
          }
        />
      </label>
      <PositionInput />
      <WalkReplayControls />
      <StateCheckbox
        label="Background recording permitted"
        state={locationState.isBackgroundPermitted}
      />
      <label>
        Notification <output>{notificationTitle || 'none'}</output>
      </label>
    </section>
  );
}
