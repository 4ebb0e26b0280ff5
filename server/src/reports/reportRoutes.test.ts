import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';

import {buildReportForm, injectReport} from '@test/server/reportRequests';
import {setUpTestServer} from '@test/server/setUpTestServer';
import {waitForBlockedConnection} from '@test/server/waitForBlockedConnection';

import {findReports} from './reportRepository';

const server = setUpTestServer({REPORT_RATE_LIMIT_PER_HOUR: '1000'});

beforeEach(() =>
  sql`truncate reports restart identity`.execute(server.database),
);

function postWithKey(key, fields = {}) {
  return injectReport(server.app, fields, {headers: {'idempotency-key': key}});
}

it('has stored the report when it answers with its server id', async () => {
  const description = "Dziura'); drop table reports; -- 💡";

  const response = await injectReport(server.app, {
    category: 'roads',
    description,
  });

  expect(response.json()).toEqual({serverId: 'r-1'});
  expect(await findReports(server.database)).toMatchObject([
    {server_id: 'r-1', category: 'roads', description, lat: 52.1, lon: 21},
  ]);
});

it('has no route that reads reports', async () => {
  const response = await server.app.inject('/reports');

  expect(response.statusCode).toBe(404);
});

describe('Idempotency-Key', () => {
  it('stores each request without a key as a new report', async () => {
    await injectReport(server.app);
    await injectReport(server.app);

    expect(await findReports(server.database)).toHaveLength(2);
  });

  it('gives 20 concurrent requests with one key one report', async () => {
    const key = randomUUID();

    const responses = await Promise.all(
      Array.from({length: 20}, () => postWithKey(key)),
    );

    const reports = await findReports(server.database);
    expect(reports).toHaveLength(1);
    expect(responses.map(response => response.json().serverId)).toEqual(
      Array(20).fill(reports[0].server_id),
    );
  });

  it('leaves the report unchanged when a request is repeated', async () => {
    const key = randomUUID();
    await postWithKey(key);
    const expectedReports = await findReports(server.database);

    await postWithKey(key.toUpperCase());

    expect(await findReports(server.database)).toEqual(expectedReports);
  });

  it.each([
    [
      {description: 'Nie świecą dwie latarnie.'},
      {description: 'Nie świecą dwie latarnie.'},
    ],
    [{lat: '52.100001'}, {lat: 52.100001}],
  ])(
    'updates the report when the key comes with %j',
    async (fields, expected) => {
      const key = randomUUID();
      await postWithKey(key);

      const response = await postWithKey(key, fields);

      const reports = await findReports(server.database);
      expect(response.json()).toEqual({serverId: 'r-1'});
      expect(reports).toMatchObject([expected]);
      expect(reports[0].updated_at).not.toEqual(reports[0].received_at);
    },
  );

  it.each(['', 'report-1'])('refuses the key "%s"', async key => {
    const response = await postWithKey(key);

    expect(response.statusCode).toBe(400);
    expect(response.json().message).toContain('must be a UUID');
  });
});

describe('validation', () => {
  it.each([
    ['an unknown category', {category: 'noise'}, /category/],
    ['a short description', {description: 'Lampa'}, /10 to 1000/],
    ['a description of 1 MB', {description: 'a'.repeat(1e6)}, /10 to 1000/],
    ['a missing latitude', {lat: undefined}, /coordinates/],
    ['an empty latitude', {lat: ''}, /coordinates/],
    ['a blank longitude', {lon: '  '}, /coordinates/],
    ['a latitude in words', {lat: 'north'}, /coordinates/],
    ['a hexadecimal latitude', {lat: '0x34'}, /coordinates/],
    ['a decimal comma', {lat: '52,1'}, /decimal point/],
    ['a latitude of 91', {lat: '91'}, /−90 to 90/],
    ['a file in another field', {image: Buffer.from('a')}, /optional photo/],
  ])('refuses %s', async (_name, fields, expectedMessage) => {
    const response = await injectReport(server.app, fields);

    expect(response.statusCode).toBe(400);
    expect(response.json().message).toMatch(expectedMessage);
    expect(await findReports(server.database)).toEqual([]);
  });

  it('refuses a repeated field', async () => {
    const payload = buildReportForm();
    payload.append('lat', '50');

    const response = await injectReport(server.app, {}, {payload});

    expect(response.statusCode).toBe(400);
  });

  it.each([
    ['JSON', 'application/json', '{"category":"roads"}'],
    ['multipart without a boundary', 'multipart/form-data', 'text'],
    ['text that is not multipart', 'multipart/form-data; boundary=b', 'text'],
    [
      'a body that ends inside the photo',
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nJFIF',
    ],
    [
      'a body that ends inside a field',
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="lat"\r\n\r\n52',
    ],
  ])('refuses %s', async (_name, contentType, payload) => {
    const headers = {'content-type': contentType};

    const response = await injectReport(server.app, {}, {payload, headers});

    expect(response.statusCode).toBe(400);
    expect(response.json().message).toContain('multipart/form-data');
  });

  it('explains a refusal in Polish to a Polish client', async () => {
    const headers = {'accept-language': 'pl'};

    const response = await injectReport(
      server.app,
      {description: 'Lampa'},
      {headers},
    );

    expect(response.json()).toEqual({
      message: 'Opis musi mieć od 10 do 1000 znaków.',
    });
  });
});

it('stores a repeated report once after the database connection was lost during the write', async () => {
  const key = randomUUID();
  const interruptedResponse = await server.database
    .transaction()
    .execute(async transaction => {
      await sql`lock table reports`.execute(transaction);
      const pendingResponse = postWithKey(key);
      const processId = await waitForBlockedConnection(server.database);
      await sql`select pg_terminate_backend(${processId})`.execute(transaction);
      return pendingResponse;
    });

  await postWithKey(key);

  expect(interruptedResponse.statusCode).toBe(500);
  expect(await findReports(server.database)).toHaveLength(1);
});

describe('when the database rejects the write', () => {
  beforeEach(() =>
    sql`alter table reports add constraint reject_all check (false)`.execute(
      server.database,
    ),
  );
  afterEach(() =>
    sql`alter table reports drop constraint reject_all`.execute(
      server.database,
    ),
  );

  it('answers 500, which the app retries', async () => {
    const response = await injectReport(server.app);

    expect(response.statusCode).toBe(500);
  });

  it("keeps the resident's text out of the log", async () => {
    await injectReport(server.app, {
      description: 'Sąsiad Kowalski pali śmieci',
    });

    expect(server.logLines.join()).toContain('reject_all');
    expect(server.logLines.join()).not.toContain('Kowalski');
  });
});
