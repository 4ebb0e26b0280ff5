import {readConfig} from '@okolica/server/config';
import {
  type Database,
  connectDatabase,
} from '@okolica/server/database/database';
import {migrateDatabase} from '@okolica/server/database/migrate';
import {createApp} from '@okolica/server/http/createApp';
import type {FastifyInstance} from 'fastify';

import {
  type TemporaryDatabase,
  createTemporaryDatabase,
} from '../../dev/backend/databases';

export interface TestServer {
  app: FastifyInstance;
  database: Database;
  databaseUrl: string;
  logLines: string[];
}

/** Gives the enclosing suite a server on its own migrated database. The fields are set in `beforeAll`. */
export function setUpTestServer(
  environment: Record<string, string> = {},
): TestServer {
  const server = {} as TestServer;
  let temporaryDatabase: TemporaryDatabase;

  beforeAll(async () => {
    temporaryDatabase = await createTemporaryDatabase();
    server.databaseUrl = temporaryDatabase.url;
    server.database = await connectDatabase(server.databaseUrl);
    server.logLines = [];
    await migrateDatabase(server.database);
    server.app = await createApp({
      config: readConfig({DATABASE_URL: server.databaseUrl, ...environment}),
      database: server.database,
      logStream: {write: line => server.logLines.push(line)},
    });
  });

  afterAll(async () => {
    await server.app.close();
    await server.database.destroy();
    await temporaryDatabase.drop();
  });

  return server;
}
