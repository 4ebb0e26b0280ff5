import {buildReportContent} from '@test/builders/reports';
import {startReportQueue} from '@test/reports/startReportQueue';

const HOUR_MS = 3_600_000;

const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);

async function toggleOffAndOn(observable, offDurationMs = 0) {
  observable.set(false);
  await advanceTime(offDurationMs);
  observable.set(true);
  await advanceTime(0);
}

async function cycleConnection(device, cycleCount) {
  for (let cycle = 0; cycle < cycleCount; cycle++) {
    await toggleOffAndOn(device.isOnline, 55_000);
    await advanceTime(5000);
  }
}

it('uploads a submitted report under its id', async () => {
  const {server, submitReport, getService} = startReportQueue();
  const photoFileName = await getService().storePhoto('file:///picked.heic');

  const id = await submitReport({description: 'A deep pothole', photoFileName});

  expect(server.reports.get(id)).toMatchObject({
    category: 'lighting',
    description: 'A deep pothole',
    lat: '52.1',
    lon: '21',
    photo: photoFileName,
  });
});

it('marks an accepted report Sent with the server id', async () => {
  const {submitReport, getReport} = startReportQueue();

  const id = await submitReport();

  expect(getReport(id)).toMatchObject({
    status: 'Sent',
    serverId: 'r-1',
    sentAt: new Date().toISOString(),
  });
});

it('ignores a second submission of a report', async () => {
  const {server, submitReport, getService} = startReportQueue();
  const id = await submitReport();

  getService().submitReport(id, buildReportContent());
  await advanceTime(HOUR_MS);

  expect(server.uploadedKeys).toEqual([id]);
});

it('uploads one report at a time', async () => {
  const {server, submitReport} = startReportQueue('hang');

  const firstId = await submitReport();
  await submitReport();

  expect(server.uploadedKeys).toEqual([firstId]);
});

it('uploads an older report that awaits a retry before a new one', async () => {
  const {server, submitReport} = startReportQueue({status: 500});
  const olderId = await submitReport();
  await advanceTime(1000);
  server.fault = null;

  const newerId = await submitReport();

  expect([...server.reports.keys()]).toEqual([olderId, newerId]);
});

it.each([
  ['launch', ({restartApp}) => restartApp()],
  ['reconnection', ({device}) => toggleOffAndOn(device.isOnline)],
  [
    'return to the foreground',
    ({device}) => toggleOffAndOn(device.isForeground),
  ],
])('sends a waiting report on %s', async (_name, triggerQueue) => {
  const queue = startReportQueue({status: 500});
  const id = await queue.submitReport();
  queue.server.fault = null;

  await triggerQueue(queue);

  expect(queue.getReport(id).status).toBe('Sent');
});

it('makes the next attempt at once on Send now', async () => {
  const {server, submitReport, getReport, getService} = startReportQueue({
    status: 500,
  });
  const id = await submitReport();
  server.fault = null;

  getService().sendNow(id);
  await advanceTime(0);

  expect(getReport(id).status).toBe('Sent');
});

it('uses no attempt while offline', async () => {
  const {device, submitReport, getReport} = startReportQueue();
  device.isOnline.set(false);

  const id = await submitReport();
  await advanceTime(48 * HOUR_MS);

  expect(getReport(id)).toMatchObject({
    status: 'Queued',
    failedAttemptCount: 0,
  });
});

it.each(['networkError', 'hang'])(
  'uses no attempt in two hours of a flickering connection (%s)',
  async fault => {
    const {device, submitReport, getReport} = startReportQueue(fault);
    device.isOnline.set(false);
    const id = await submitReport();

    await cycleConnection(device, 120);

    expect(getReport(id)).toMatchObject({
      status: 'Queued',
      failedAttemptCount: 0,
    });
  },
);

it('keeps the attempt count and the schedule over a restart', async () => {
  const {submitReport, getReport, restartApp} = startReportQueue({status: 500});
  const id = await submitReport();
  await advanceTime(10_000);

  await restartApp();

  expect(getReport(id)).toMatchObject({
    failedAttemptCount: 2,
    nextAttemptAtMs: Date.now() + 60_000,
  });
});

it('replaces the first version when an edited report is sent', async () => {
  const {server, submitReport, getService} = startReportQueue('dropResponse');
  const id = await submitReport();
  await advanceTime(2 * HOUR_MS);
  server.fault = null;

  getService().submitReport(id, buildReportContent({category: 'roads'}));
  await advanceTime(0);

  expect([...server.reports.values()]).toMatchObject([
    {serverId: 'r-1', category: 'roads'},
  ]);
});

it('fails a report whose photo is gone without uploading it', async () => {
  const {server, submitReport, getReport} = startReportQueue();

  const id = await submitReport({photoFileName: 'missing.jpg'});

  expect(getReport(id)).toMatchObject({
    status: 'Failed',
    error: {code: 'photoMissing'},
  });
  expect(server.uploadedKeys).toEqual([]);
});

it('uploads nothing after it has stopped', async () => {
  const {server, submitReport, stopApp} = startReportQueue('hang');
  await submitReport();

  stopApp();
  await advanceTime(2 * HOUR_MS);

  expect(server.uploadedKeys).toHaveLength(1);
});

describe('when the result of an upload cannot be stored', () => {
  async function uploadWithFullStorage() {
    const queue = startReportQueue();
    queue.device.isOnline.set(false);
    const id = await queue.submitReport();
    queue.device.userStorage.isFull = true;
    queue.device.isOnline.set(true);
    await advanceTime(60_000);
    return {...queue, id};
  }

  it('reports the error and pauses', async () => {
    const {server, getService} = await uploadWithFullStorage();

    expect(getService().hasStorageError.get()).toBe(true);
    expect(server.uploadedKeys).toHaveLength(1);
  });

  it('recovers once there is space', async () => {
    const {device, id, getReport, getService} = await uploadWithFullStorage();

    device.userStorage.isFull = false;
    await advanceTime(HOUR_MS);

    expect(getReport(id)).toMatchObject({status: 'Sent', serverId: 'r-1'});
    expect(getService().hasStorageError.get()).toBe(false);
  });
});
