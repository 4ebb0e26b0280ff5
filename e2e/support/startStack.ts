import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {build, preview} from 'vite';

import {createTemporaryDatabase} from '../../dev/backend/databases';
import {servePreviewData} from '../../dev/backend/servePreviewData';
import {type Backend, startBackend} from '../../dev/backend/startBackend';
import {writeMunicipalityBundle} from '../../scripts/municipality/writeMunicipalityBundle';

const VITE_OPTIONS = {
  configFile: 'vite.config.ts',
  build: {outDir: path.resolve('build/preview')},
};

export interface Stack extends Backend {
  previewUrl: string;
}

export async function buildPreview(): Promise<void> {
  await build(VITE_OPTIONS);
}

/** Serves the output of `buildPreview` with a backend of its own, on free ports and a temporary database. */
export async function startStack(
  municipalityDirectory: string,
): Promise<Stack> {
  const bundleDirectory = await mkdtemp(path.join(tmpdir(), 'okolica-bundle-'));
  await writeMunicipalityBundle(municipalityDirectory, bundleDirectory);

  const temporaryDatabase = await createTemporaryDatabase();
  const backend = await startBackend({
    environment: {DATABASE_URL: temporaryDatabase.url},
    municipalityDirectory,
  });
  const previewServer = await preview({
    ...VITE_OPTIONS,
    preview: {host: '127.0.0.1', port: 0},
    plugins: [
      servePreviewData(
        {apiUrl: backend.proxy.url, wmsUrl: backend.wms.url},
        bundleDirectory,
      ),
    ],
  });

  return {
    ...backend,
    previewUrl: previewServer.resolvedUrls?.local[0] ?? '',
    async stop() {
      await previewServer.close();
      await backend.stop();
      await temporaryDatabase.drop();
      await rm(bundleDirectory, {recursive: true});
    },
  };
}
