import {startReportQueue} from '@test/reports/startReportQueue';

const HOUR_MS = 3_600_000;

const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);

function buildRateLimit(retryAfter) {
  return {status: 429, headers: {'retry-after': retryAfter}};
}

it.each([
  [9_999, 1],
  [10_000, 2],
  [69_999, 2],
  [70_000, 3],
  [669_999, 3],
  [670_000, 4],
  [4_269_999, 4],
  [4_270_000, 5],
  [48 * HOUR_MS, 5],
])('after %i ms has made %i attempts', async (elapsedMs, expectedCount) => {
  const {server, submitReport} = startReportQueue('networkError');
  await submitReport();

  await advanceTime(elapsedMs);

  expect(server.uploadedKeys).toHaveLength(expectedCount);
});

it.each([
  ['a network error', 'networkError', 'noResponse'],
  ['a timeout', 'hang', 'noResponse'],
  ['a 408', {status: 408}, 'noResponse'],
  ['a 503', {status: 503}, 'serverError'],
  ['a Wi-Fi login page', {data: '<h1>Sign in</h1>'}, 'unexpectedResponse'],
  ['JSON without a server id', {data: {ok: true}}, 'unexpectedResponse'],
])('keeps a report Queued after %s', async (_name, fault, expectedCode) => {
  const {submitReport, getReport} = startReportQueue(fault);

  const id = await submitReport();
  await advanceTime(30_000);

  expect(getReport(id)).toMatchObject({
    status: 'Queued',
    error: {code: expectedCode},
  });
});

it("fails a report with the server's message after the fifth attempt", async () => {
  const {submitReport, getReport} = startReportQueue({
    status: 503,
    data: {message: 'Maintenance'},
  });

  const id = await submitReport();
  await advanceTime(2 * HOUR_MS);

  expect(getReport(id)).toMatchObject({
    status: 'Failed',
    error: {message: 'Maintenance'},
  });
});

it.each([
  [{message: 'Too short'}, 'Too short'],
  ['<h1>413 Request Entity Too Large</h1>', undefined],
])(
  'fails a report at once on a 4xx with the body %j',
  async (data, expectedMessage) => {
    const {submitReport, getReport} = startReportQueue({status: 413, data});

    const id = await submitReport();

    expect(getReport(id)).toMatchObject({
      status: 'Failed',
      error: {code: 'refused', message: expectedMessage},
    });
  },
);

it('gives a retried report five new attempts', async () => {
  const {server, submitReport, getService} = startReportQueue({status: 500});
  const id = await submitReport();
  await advanceTime(2 * HOUR_MS);

  getService().retryReport(id);
  await advanceTime(2 * HOUR_MS);

  expect(server.uploadedKeys).toEqual(Array(10).fill(id));
});

it('allows a photo the time that 2 MB take at 128 kbit/s', async () => {
  const {submitReport, getReport, getService} = startReportQueue('hang');
  const photoFileName = await getService().storePhoto('file:///picked.heic');

  const id = await submitReport({photoFileName});
  await advanceTime(135_000);

  expect(getReport(id).error).toBeNull();
});

describe('after a 429', () => {
  beforeEach(() => jest.setSystemTime(new Date('2026-01-05T12:00:00Z')));

  it.each([
    ['120', 120_000],
    ['Mon, 05 Jan 2026 12:05:00 GMT', 300_000],
    [undefined, 60_000],
    ['0', 60_000],
    ['99999999999', 24 * HOUR_MS],
  ])('waits for Retry-After: %s', async (retryAfter, expectedDelayMs) => {
    const {server, submitReport, getReport} = startReportQueue(
      buildRateLimit(retryAfter),
    );
    const expectedSentAt = new Date(Date.now() + expectedDelayMs).toISOString();
    const id = await submitReport();
    server.fault = null;

    await advanceTime(48 * HOUR_MS);

    expect(getReport(id).sentAt).toBe(expectedSentAt);
  });

  it('uses no attempt', async () => {
    const {submitReport, getReport} = startReportQueue(buildRateLimit('600'));

    const id = await submitReport();
    await advanceTime(3 * HOUR_MS);

    expect(getReport(id)).toMatchObject({
      status: 'Queued',
      failedAttemptCount: 0,
    });
  });

  it('holds back every report, also after a restart', async () => {
    const {device, server, submitReport, restartApp} = startReportQueue(
      buildRateLimit('600'),
    );
    device.isOnline.set(false);
    await submitReport();
    await submitReport();
    device.isOnline.set(true);
    await advanceTime(60_000);

    await restartApp();

    expect(server.uploadedKeys).toHaveLength(1);
  });
});
