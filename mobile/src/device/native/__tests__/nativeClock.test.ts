import { expect, jest, test } from '@jest/globals';

import { nativeClock } from '../nativeClock';

jest.useFakeTimers();

test('calls back after the delay', () => {
  const callback = jest.fn();
  nativeClock.startTimer(callback, 1000);

  jest.advanceTimersByTime(1000);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('does not call back once cancelled', () => {
  const callback = jest.fn();
  const cancelTimer = nativeClock.startTimer(callback, 1000);

  cancelTimer();
  jest.advanceTimersByTime(1000);

  expect(callback).not.toHaveBeenCalled();
});
