import {sql} from 'kysely';

import {injectReport} from '@test/server/reportRequests';
import {setUpTestServer} from '@test/server/setUpTestServer';

const server = setUpTestServer({REPORT_RATE_LIMIT_PER_HOUR: '1'});

function postForClient(clientAddress, remoteAddress = '127.0.0.1') {
  const headers = {'x-forwarded-for': clientAddress};
  return injectReport(server.app, {}, {headers, remoteAddress});
}

it('tells a client above the limit when to retry', async () => {
  await postForClient('203.0.113.1');

  const response = await postForClient('203.0.113.1');

  expect(response.statusCode).toBe(429);
  expect(response.json().message).toContain('Too many reports');
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(3000);
});

it('gives each client behind a proxy on loopback its own limit', async () => {
  await postForClient('203.0.113.2');

  const response = await postForClient('203.0.113.3');

  expect(response.statusCode).toBe(200);
});

it('ignores X-Forwarded-For from an untrusted address', async () => {
  await postForClient('203.0.113.4', '198.51.100.1');

  const response = await postForClient('203.0.113.5', '198.51.100.1');

  expect(response.statusCode).toBe(429);
});

it('does not limit other routes', async () => {
  const remoteAddress = '198.51.100.2';
  await injectReport(server.app, {}, {remoteAddress});

  const response = await server.app.inject({url: '/health', remoteAddress});

  expect(response.statusCode).toBe(200);
});

it("keeps the client's address out of the database and the log", async () => {
  await postForClient('203.0.113.6');

  const {rows} = await sql`select * from reports`.execute(server.database);

  expect(rows).not.toEqual([]);
  expect(JSON.stringify([rows, server.logLines])).not.toContain('203.0.113');
});
