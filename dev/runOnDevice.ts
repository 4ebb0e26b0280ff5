import {OperatorError, exitWithError} from '@okolica/server/OperatorError';
import {
  adb,
  getAdbPath,
  tryRunAdbReverse,
} from '@react-native-community/cli-platform-android';
import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {writeFile} from 'node:fs/promises';

import {APP_BUNDLE_DIRECTORY} from '../scripts/municipality/writeMunicipalityBundle';
import {PORTS} from './defaults';
import {THEMES} from './wms/themes/themes';

const API_URL = process.env.API_URL ?? `http://127.0.0.1:${PORTS.server}`;

/** react-native-config reads this file instead of .env, which belongs to release builds. */
const ENV_FILE_PATH = 'build/debug.env';

/** Makes the loopback addresses in API_URL and in the catalogue reach this computer. */
function forwardAndroidPorts(): void {
  const deviceIds = adb.getDevices(getAdbPath());
  if (deviceIds.length === 0) {
    throw new OperatorError(
      'adb lists no device. Start an emulator, or connect a phone with USB debugging.',
    );
  }
  const layerPorts = THEMES.map((_, index) => PORTS.wms + 1 + index);
  for (const deviceId of deviceIds) {
    for (const port of [PORTS.server, PORTS.proxy, ...layerPorts]) {
      tryRunAdbReverse(port, deviceId);
    }
  }
}

/** Builds and starts the debug app against `npm run dev`. Further arguments go to the React Native CLI. */
async function main(): Promise<void> {
  const [platform, ...cliArguments] = process.argv.slice(2);
  if (!existsSync(APP_BUNDLE_DIRECTORY)) {
    throw new OperatorError(
      `${APP_BUNDLE_DIRECTORY} does not exist. Start "npm run dev" first.`,
    );
  }
  await writeFile(ENV_FILE_PATH, `API_URL=${API_URL}\n`);
  if (platform === 'android') {
    forwardAndroidPorts();
  }

  const {status} = spawnSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      `run-${platform}`,
      '--no-packager',
      ...cliArguments,
    ],
    {stdio: 'inherit', env: {...process.env, ENVFILE: ENV_FILE_PATH}},
  );
  process.exitCode = status ?? 1;
}

main().catch(exitWithError);
