import {once} from 'node:events';
import http from 'node:http';
import {text} from 'node:stream/consumers';

import {FaultInjectionProxy} from './FaultInjectionProxy';
import {FAULTS_PATH} from './faults';

let receivedBodies;
let server;
let proxy;

beforeEach(async () => {
  receivedBodies = [];
  server = http.createServer(async (request, response) => {
    receivedBodies.push(await text(request));
    response.writeHead(200, {ETag: '"1"'}).end(request.url);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  proxy = await FaultInjectionProxy.start({
    serverUrl: `http://127.0.0.1:${server.address().port}`,
    port: 0,
  });
});

afterEach(async () => {
  await proxy.close();
  server.close();
});

function postReport() {
  return fetch(`${proxy.url}/reports`, {method: 'POST', body: 'report'});
}

it("relays the server's response with CORS headers", async () => {
  const response = await fetch(`${proxy.url}/search?q=polna`);

  expect(await response.text()).toBe('/search?q=polna');
  expect(Object.fromEntries(response.headers)).toMatchObject({
    etag: '"1"',
    'access-control-allow-origin': '*',
    'access-control-expose-headers': '*',
  });
});

it.each([
  ['refuse', 422],
  ['serverError', 500],
  ['rateLimit', 429],
  ['loginPage', 200],
])(
  'answers %s with %i in place of the server',
  async (fault, expectedStatus) => {
    proxy.setFault('reports', fault);

    const response = await postReport();

    expect(response.status).toBe(expectedStatus);
    expect(receivedBodies).toEqual([]);
  },
);

it.each([
  ['offline', []],
  ['dropResponse', ['report']],
])(
  'with %s loses the connection after the server got %j',
  async (fault, expectedBodies) => {
    proxy.setFault('reports', fault);

    const pendingBody = postReport().then(response => response.text());

    await expect(pendingBody).rejects.toMatchObject({name: 'TypeError'});
    expect(receivedBodies).toEqual(expectedBodies);
  },
);

it('applies a fault to its endpoint only', async () => {
  proxy.setFault('search', 'serverError');

  const response = await fetch(`${proxy.url}/search/index`);

  expect(response.status).toBe(200);
});

it('takes a fault from the panel', async () => {
  await fetch(proxy.url + FAULTS_PATH, {
    method: 'PATCH',
    body: '{"reports":"refuse"}',
  });

  const response = await postReport();

  expect(response.status).toBe(422);
});
