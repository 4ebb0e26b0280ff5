import {setUpTestServer} from '@test/server/setUpTestServer';

const server = setUpTestServer();

it('reports good health while the database answers', async () => {
  const response = await server.app.inject('/health');

  expect(response.json()).toEqual({status: 'ok'});
});

it.each([
  ['en-GB,en;q=0.9', 'Not found.'],
  ['en;q=0.5,pl', 'Nie znaleziono.'],
  ['de', 'Nie znaleziono.'],
])(
  'answers Accept-Language "%s" with the error "%s"',
  async (acceptLanguage, message) => {
    const response = await server.app.inject({
      url: '/unknown',
      headers: {'accept-language': acceptLanguage},
    });

    expect(response.json()).toEqual({message});
  },
);

it('logs the method, route pattern, status and duration of a request', async () => {
  await server.app.inject('/catalogue');

  expect(JSON.parse(server.logLines.at(-1))).toMatchObject({
    method: 'GET',
    route: '/catalogue',
    status: 200,
    durationMs: expect.any(Number),
  });
});

it('logs neither the client IP address nor the query', async () => {
  await server.app.inject({
    url: '/unknown?q=Makowa',
    remoteAddress: '203.0.113.7',
  });

  expect(server.logLines.join('')).not.toMatch(/Makowa|203\.0\.113\.7/);
});
