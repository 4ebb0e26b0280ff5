import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {text} from 'node:stream/consumers';

import {setUpTestServer} from '@test/server/setUpTestServer';

import {createTemporaryDatabase} from '../../dev/backend/databases';

const server = setUpTestServer();

function spawnServer(environment) {
  return spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    env: {...process.env, PORT: '0', ...environment},
  });
}

it('exits with status 0 on SIGTERM', async () => {
  const serverProcess = spawnServer({DATABASE_URL: server.databaseUrl});
  await once(serverProcess.stdout, 'data');

  serverProcess.kill('SIGTERM');

  expect(await once(serverProcess, 'exit')).toEqual([0, null]);
});

it('names the migrate command when the schema is missing', async () => {
  const emptyDatabase = await createTemporaryDatabase();

  const stderr = await text(
    spawnServer({DATABASE_URL: emptyDatabase.url}).stderr,
  ).finally(emptyDatabase.drop);

  expect(stderr).toBe(
    'Migration 0001-catalogue is pending. Run "npm run operator -- migrate".\n',
  );
});

it('names PORT when the port is in use', async () => {
  const {port} = new URL(await server.app.listen({host: '127.0.0.1', port: 0}));

  const stderr = await text(
    spawnServer({DATABASE_URL: server.databaseUrl, PORT: port}).stderr,
  );

  expect(stderr).toMatch(/^Cannot listen on .* Change HOST or PORT\.\n$/);
});

it('names DATABASE_URL when the database cannot be reached', async () => {
  const stderr = await text(
    spawnServer({DATABASE_URL: `${server.databaseUrl}_absent`}).stderr,
  );

  expect(stderr).toMatch(
    /^Cannot connect to PostgreSQL .* correct DATABASE_URL\.\n$/,
  );
});
