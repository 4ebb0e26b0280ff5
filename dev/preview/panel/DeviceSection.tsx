import {useObservable} from '@/hooks/useObservable';

import {isCameraAllowed} from '../platform/browserPhotos';
import {eraseStorage} from '../platform/browserStorage';
import {deviceState} from '../platform/deviceState';
import {StateCheckbox} from './StateCheckbox';

interface DeviceSectionProps {
  isAppRunning: boolean;
  onAppRunningChange: (isAppRunning: boolean) => void;
}

async function reinstallApp(): Promise<void> {
  await eraseStorage();
  window.location.reload();
}

export function DeviceSection({
  isAppRunning,
  onAppRunningChange,
}: DeviceSectionProps) {
  return (
    <section>
      <h2>Phone</h2>
      <StateCheckbox label="Online" state={deviceState.isOnline} />
      <StateCheckbox
        label="Mobile data instead of Wi-Fi"
        state={deviceState.isConnectionMetered}
      />
      <StateCheckbox
        label="App in the foreground"
        state={deviceState.isForeground}
      />
      <StateCheckbox label="Storage full" state={deviceState.isStorageFull} />
      <StateCheckbox label="Camera allowed" state={isCameraAllowed} />
      <label>
        Clipboard
        <input
          value={useObservable(deviceState.clipboardText)}
          onChange={event => deviceState.clipboardText.set(event.target.value)}
        />
      </label>
      <label>
        Shared{' '}
        <output>{useObservable(deviceState.sharedText) || 'nothing'}</output>
      </label>
      <label>
        Opened{' '}
        <output>{useObservable(deviceState.openedUrl) || 'nothing'}</output>
      </label>
      <label>
        Back button <output>Escape key</output>
      </label>
      <div className="buttons">
        <button onClick={() => onAppRunningChange(!isAppRunning)}>
          {isAppRunning ? 'Kill the app' : 'Launch the app'}
        </button>
        <button onClick={() => void reinstallApp()}>Erase and reinstall</button>
      </div>
    </section>
  );
}
