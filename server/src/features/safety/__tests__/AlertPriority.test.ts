import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import {
  AlertPriority,
  PAUSE_COUNT_LIMIT,
  PAUSE_TIME_LIMIT,
  MAX_PAUSE_DURATION_MS,
} from '../AlertPriority';

let priority;

beforeEach(() => {
  vi.useFakeTimers();
  priority = new AlertPriority();
});
afterEach(() => vi.useRealTimers());

async function startAlert(limitKey, durationMs) {
  priority.pauseOtherWork(limitKey, new Promise((resolve) => setTimeout(resolve, durationMs)));
  await vi.advanceTimersByTimeAsync(0);
}

async function measureWaitMs() {
  const startMs = Date.now();
  const waitMs = priority.waitForAlerts().then(() => Date.now() - startMs);
  await vi.advanceTimersByTimeAsync(10_000);
  return waitMs;
}

async function exhaustLimit(limitKey) {
  for (let count = 0; count < PAUSE_COUNT_LIMIT.points; count++) await startAlert(limitKey, 0);
}

test('other work waits until an alert finishes', async () => {
  await startAlert('rider', 40);

  expect(await measureWaitMs()).toBe(40);
});

test('a stalled alert delays other work by the maximum duration only', async () => {
  await startAlert('rider', 5000);

  expect(await measureWaitMs()).toBe(MAX_PAUSE_DURATION_MS);
});

test('a later alert does not extend a wait', async () => {
  await startAlert('rider', 40);
  setTimeout(() => priority.pauseOtherWork('other', new Promise(() => {})), 20);

  expect(await measureWaitMs()).toBe(40);
});

test('a failed alert ends its pause', async () => {
  await priority.pauseOtherWork('rider', Promise.reject(new Error('failed')));

  expect(await measureWaitMs()).toBe(0);
});

test('an alert past the limit delays nothing', async () => {
  await exhaustLimit('rider');
  await startAlert('rider', 40);

  expect(await measureWaitMs()).toBe(0);
});

test('the limit of one rider leaves the priority of another', async () => {
  await exhaustLimit('rider');
  await startAlert('other', 40);

  expect(await measureWaitMs()).toBe(40);
});

async function exhaustTimeLimit() {
  for (let index = 0; index < PAUSE_TIME_LIMIT.points / MAX_PAUSE_DURATION_MS; index++) {
    await startAlert(`rider-${index}`, 5000);
  }
  await vi.advanceTimersByTimeAsync(MAX_PAUSE_DURATION_MS);
}

test('alerts delay nothing once the process has reached its time limit', async () => {
  await exhaustTimeLimit();
  await startAlert('other', 40);

  expect(await measureWaitMs()).toBe(0);
});

test('the time limit ends with its window', async () => {
  await exhaustTimeLimit();
  await vi.advanceTimersByTimeAsync(PAUSE_TIME_LIMIT.duration * 1000);
  await startAlert('other', 40);

  expect(await measureWaitMs()).toBe(40);
});
