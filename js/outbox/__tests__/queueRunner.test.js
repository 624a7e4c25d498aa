import {createQueueRunner} from '../queueRunner';

let drainQueue;
let canRun;
let runner;

beforeEach(() => {
  jest.useFakeTimers({now: 0});
  drainQueue = jest.fn().mockRejectedValue(new Error('Network request failed'));
  canRun = jest.fn().mockReturnValue(true);
  runner = createQueueRunner(() => drainQueue(Date.now()), canRun);
});

afterEach(() => jest.useRealTimers());

it('doubles the backoff up to 30 s', async () => {
  runner.requestRun();

  await jest.advanceTimersByTimeAsync(100000);

  expect(drainQueue.mock.calls.flat()).toEqual([0, 500, 1500, 3500, 7500, 15500, 31500, 61500, 91500]);
});

it('skips and resets the backoff on a restart', async () => {
  runner.requestRun();
  await jest.advanceTimersByTimeAsync(40000);
  drainQueue.mockClear();

  runner.restart();
  await jest.advanceTimersByTimeAsync(1000);

  expect(drainQueue.mock.calls.flat()).toEqual([40000, 40500]);
});

it('runs once more for any number of requests during a run', async () => {
  drainQueue.mockResolvedValue();

  runner.requestRun();
  runner.requestRun();
  runner.requestRun();
  await jest.runAllTimersAsync();

  expect(drainQueue).toHaveBeenCalledTimes(2);
});

it('leaves no timer when it is restarted while unable to run', async () => {
  runner.requestRun();
  await jest.advanceTimersByTimeAsync(0);

  canRun.mockReturnValue(false);
  runner.restart();

  expect(jest.getTimerCount()).toBe(0);
});
