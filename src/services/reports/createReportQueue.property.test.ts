import fc from 'fast-check';

import {startReportQueue} from '@test/reports/startReportQueue';

const RUN_OPTIONS = {seed: 20_260_105, numRuns: 200};
const DAY_MS = 86_400_000;

const FAULTS = [
  null,
  'dropResponse',
  'networkError',
  'hang',
  {status: 408},
  {status: 422, data: {message: 'Refused'}},
  {status: 429, headers: {'retry-after': '900'}},
  {status: 500},
  {data: '<h1>Sign in</h1>'},
];

function listFailedReports(queue) {
  return queue
    .getService()
    .records.get()
    .filter(report => report.status === 'Failed');
}

/** With full storage these throw, and the user sees that nothing was queued. */
const USER_ACTIONS = {
  async submitReport(queue) {
    await queue.submitReport({
      description: `Report number ${queue.submittedIds.length}`,
      photoFileName: await queue.getService().storePhoto('file:///picked.heic'),
    });
  },
  retryFailedReports(queue) {
    listFailedReports(queue).forEach(({id}) =>
      queue.getService().retryReport(id),
    );
  },
  editFailedReports(queue) {
    listFailedReports(queue).forEach(report =>
      queue.getService().submitReport(report.id, {
        ...report,
        description: `${report.description}, edited`,
      }),
    );
  },
  sendNow(queue) {
    queue.submittedIds.forEach(id => queue.getService().sendNow(id));
  },
};

const EVENT_HANDLERS = {
  userAction: (queue, name) =>
    queue.device.userStorage.isFull || USER_ACTIONS[name](queue),
  fault: ({server}, fault) => (server.fault = fault),
  isOnline: ({device}, isOnline) => device.isOnline.set(isOnline),
  isForeground: ({device}, isForeground) =>
    device.isForeground.set(isForeground),
  isStorageFull: ({device}, isFull) => (device.userStorage.isFull = isFull),
  elapsedMs: (_queue, elapsedMs) => jest.advanceTimersByTimeAsync(elapsedMs),
  restart: queue => queue.restartApp(),
};

function buildEventArbitrary(type, values, weight = 1) {
  return {
    weight,
    arbitrary: fc.tuple(fc.constant(type), fc.constantFrom(...values)),
  };
}

const eventsArbitrary = fc.array(
  fc.oneof(
    buildEventArbitrary('userAction', Object.keys(USER_ACTIONS), 6),
    buildEventArbitrary('fault', FAULTS, 3),
    buildEventArbitrary('elapsedMs', [0, 5000, 60_000, 5_000_000], 3),
    buildEventArbitrary('isOnline', [true, false], 2),
    buildEventArbitrary('restart', [null], 2),
    buildEventArbitrary('isForeground', [true, false]),
    buildEventArbitrary('isStorageFull', [false, false, true]),
  ),
  {maxLength: 60, size: 'max'},
);

/** Every fault ends, and the user retries what is marked Failed. */
const RECOVERY_EVENTS = [
  ['fault', null],
  ['isStorageFull', false],
  ['isOnline', true],
  ['elapsedMs', DAY_MS],
  ['userAction', 'retryFailedReports'],
  ['elapsedMs', DAY_MS],
];

async function runEvents(events) {
  const queue = startReportQueue();
  for (const [type, value] of events) {
    await EVENT_HANDLERS[type](queue, value);
  }
  queue.stopApp();
  return queue;
}

it('delivers each report exactly once, whatever faults, restarts and reconnections occur', () =>
  fc.assert(
    fc.asyncProperty(eventsArbitrary, async events => {
      const {server, submittedIds, getReport} = await runEvents([
        ...events,
        ...RECOVERY_EVENTS,
      ]);

      const expectedReports = submittedIds.map(getReport).map(report =>
        expect.objectContaining({
          serverId: report.serverId,
          description: report.description,
          photo: report.photoFileName,
        }),
      );
      expect(server.reports.size).toBe(submittedIds.length);
      expect([...server.reports.values()]).toEqual(
        expect.arrayContaining(expectedReports),
      );
    }),
    RUN_OPTIONS,
  ));
