import './workbench.css';

import {useState} from 'react';

import type {PreviewConfig} from '../PreviewConfig';
import {DeviceSection} from './DeviceSection';
import {LocationSection} from './LocationSection';
import {ServerSection} from './ServerSection';
import {WmsSection} from './WmsSection';

/** The app in a phone frame, beside the controls of the simulated device and the stand-ins. */
export function Workbench({config}: {config: PreviewConfig}) {
  const [isAppRunning, setIsAppRunning] = useState(true);

  return (
    <main className="workbench" lang="en">
      <iframe
        title="Okolica"
        src={isAppRunning ? '/?systemBars' : 'about:blank'}
      />
      <aside>
        <DeviceSection
          isAppRunning={isAppRunning}
          onAppRunningChange={setIsAppRunning}
        />
        <LocationSection />
        <ServerSection apiUrl={config.apiUrl} />
        <WmsSection wmsUrl={config.wmsUrl} />
      </aside>
    </main>
  );
}
