import {Throttle} from './Throttle';

/** Sends a live request, then an aborted one, and returns which ends first. */
function raceRequests(maxConcurrentRequests) {
  const throttle = new Throttle({latencyMs: 1, maxConcurrentRequests});
  return Promise.race([
    throttle.delayRequest(() => false).then(() => 'live'),
    throttle.delayRequest(() => true).then(() => 'aborted'),
  ]);
}

it('queues a request while every worker is busy', async () => {
  expect(await raceRequests(1)).toBe('live');
});

it('spends no latency on an aborted request', async () => {
  expect(await raceRequests(2)).toBe('aborted');
});
