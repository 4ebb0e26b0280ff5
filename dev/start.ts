import {OperatorError, exitWithError} from '@okolica/server/OperatorError';
import {readConfig} from '@okolica/server/config';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import net from 'node:net';
import {createServer} from 'vite';

import {
  APP_BUNDLE_DIRECTORY,
  writeMunicipalityBundle,
} from '../scripts/municipality/writeMunicipalityBundle';
import {servePreviewData} from './backend/servePreviewData';
import {startBackend} from './backend/startBackend';
import {DATABASE_URL, MUNICIPALITY_DIRECTORY, PORTS} from './defaults';

async function assertPortFree(name: string, port: number): Promise<void> {
  const probe = net.createServer().listen(port, '127.0.0.1');
  await once(probe, 'listening').catch(() => {
    throw new OperatorError(
      `Port ${port} (${name}) is in use. Stop the process that listens on it, such as another "npm run dev".`,
    );
  });
  await once(probe.close(), 'close');
}

function startMetro(port: number): void {
  const metro = spawn(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'start',
      '--no-interactive',
      '--port',
      String(port),
    ],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  process.on('exit', () => metro.kill());
}

async function main(): Promise<void> {
  const environment = {...process.env, DATABASE_URL};
  const ports = {...PORTS, server: readConfig(environment).port};
  for (const [name, port] of Object.entries(ports)) {
    await assertPortFree(name, port);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => process.exit(0));
  }

  console.log(`Preparing ${MUNICIPALITY_DIRECTORY}…`);
  const {name} = await writeMunicipalityBundle(
    MUNICIPALITY_DIRECTORY,
    APP_BUNDLE_DIRECTORY,
  );
  const {serverUrl, proxy, wms} = await startBackend({
    environment,
    municipalityDirectory: MUNICIPALITY_DIRECTORY,
    ports,
  });
  const preview = await createServer({
    configFile: 'vite.config.ts',
    server: {host: '127.0.0.1', port: ports.preview, strictPort: true},
    plugins: [
      servePreviewData(
        {apiUrl: proxy.url, wmsUrl: wms.url},
        APP_BUNDLE_DIRECTORY,
      ),
    ],
  });
  await preview.listen();
  startMetro(ports.metro);

  console.log(`
Okolica is running for ${name}. Ctrl-C stops it.

  Preview        http://127.0.0.1:${ports.preview}
  Server         ${serverUrl}
  Fault proxy    ${proxy.url}
  WMS stand-in   ${wms.url}
  Metro          http://127.0.0.1:${ports.metro}
`);
}

main().catch(exitWithError);
