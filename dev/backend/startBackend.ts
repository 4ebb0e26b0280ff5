import {readConfig} from '@okolica/server/config';
import {migrateDatabase} from '@okolica/server/database/migrate';
import {createApp} from '@okolica/server/http/createApp';

import {FaultInjectionProxy} from '../proxy/FaultInjectionProxy';
import {FakeWmsServer} from '../wms/FakeWmsServer';
import {connectOrCreateDatabase} from './databases';
import {seedDatabase} from './seedDatabase';

interface BackendOptions {
  /** The server's environment variables. */
  environment: Record<string, string | undefined>;
  municipalityDirectory: string;
  /** Free ports by default. */
  ports?: {server: number; proxy: number; wms: number};
}

/** Starts the real server on a seeded database, the proxy in front of it and the WMS stand-in. */
export async function startBackend({
  environment,
  municipalityDirectory,
  ports = {server: 0, proxy: 0, wms: 0},
}: BackendOptions) {
  const config = readConfig(environment);
  const database = await connectOrCreateDatabase(config.databaseUrl);
  await migrateDatabase(database);

  const wms = await FakeWmsServer.start({
    municipalityDirectory,
    port: ports.wms,
  });
  await seedDatabase(database, municipalityDirectory, wms.getCatalogue());

  const server = await createApp({config, database});
  const serverUrl = await server.listen({
    host: config.host,
    port: ports.server,
  });
  const proxy = await FaultInjectionProxy.start({serverUrl, port: ports.proxy});

  async function stopBackend(): Promise<void> {
    await Promise.all([proxy.close(), wms.close()]);
    await server.close();
    await database.destroy();
  }

  return {
    database,
    databaseUrl: config.databaseUrl,
    serverUrl,
    proxy,
    wms,
    stop: stopBackend,
  };
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;
