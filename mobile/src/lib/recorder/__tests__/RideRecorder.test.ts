import { expect, test } from '@jest/globals';

import { createStraightFixes } from '../../../../../test/fakes/locationFixes';
import { createSignedInPhone } from '../../../../test/TestPhone';

function getRide(phone) {
  return phone.accountRuntime.recorder.store.getState().ride;
}

function getDistanceM(phone) {
  return Math.round(getRide(phone).recording.stats.distanceM);
}

/** Records the first 500 m of a 1,000 m ride, and returns the fixes of the rest. */
async function recordFirstHalf() {
  const phone = await createSignedInPhone();
  await phone.accountRuntime.recorder.start();
  const fixes = createStraightFixes({ count: 61, startTimeMs: phone.services.clock.now() });
  await phone.services.location.emitFixes(fixes.slice(0, 31));
  return { phone, remainingFixes: fixes.slice(31) };
}

/** The system restarts a killed app with the location task still registered. */
async function restartForFixes(phone, fixes) {
  await phone.restartApp();
  phone.services.location.isUpdating = true;
  await phone.services.location.emitFixes(fixes);
}

test('restores a killed recording as interrupted, with the same figures', async () => {
  const { phone } = await recordFirstHalf();
  const { recording } = getRide(phone);

  await phone.restartApp();

  expect(getRide(phone)).toMatchObject({ status: 'interrupted', recording });
});

test('continues when the system restarts the app to deliver fixes', async () => {
  const { phone, remainingFixes } = await recordFirstHalf();

  await restartForFixes(phone, remainingFixes);

  expect(getDistanceM(phone)).toBe(1000);
});

test('stays interrupted when fixes return hours later', async () => {
  const { phone } = await recordFirstHalf();
  await phone.advanceTime(3 * 3_600_000);

  await restartForFixes(phone, [phone.services.location.createStationaryFix()]);

  expect(getRide(phone).status).toBe('interrupted');
});

test('a half-written line loses no other fix', async () => {
  const { phone, remainingFixes } = await recordFirstHalf();
  await phone.accountRuntime.files.appendText('recording.jsonl', '\n{"type":"fix","la');
  await restartForFixes(phone, remainingFixes);

  await phone.restartApp();

  expect(getDistanceM(phone)).toBe(1000);
});

test('orders and deduplicates a batch', async () => {
  const { phone, remainingFixes } = await recordFirstHalf();

  await phone.services.location.emitFixes([...remainingFixes, ...remainingFixes].reverse());

  expect(getDistanceM(phone)).toBe(1000);
});

test('keeps recording when the phone’s clock is set back', async () => {
  const { phone, remainingFixes } = await recordFirstHalf();
  phone.services.clock.advanceTime(-3_600_000);

  await phone.services.location.emitFixes(
    remainingFixes.map((fix) => ({ ...fix, t: fix.t - 3_600_000 })),
  );

  expect(getDistanceM(phone)).toBe(1000);
});

test('a ride recorded after a journal lost its start entry survives a kill', async () => {
  const phone = await createSignedInPhone();
  await phone.accountRuntime.files.appendText('recording.jsonl', '\0\0\n{"type":"pause","t":1}');
  await phone.accountRuntime.recorder.start();

  await phone.restartApp();

  expect(getRide(phone).status).toBe('interrupted');
});

test('drops fixes from before Start', async () => {
  const phone = await createSignedInPhone();
  await phone.accountRuntime.recorder.start();

  await phone.services.location.emitFixes(
    createStraightFixes({ count: 30, startTimeMs: Date.now() - 60_000 }),
  );

  expect(getDistanceM(phone)).toBe(0);
});

test('writes the fixes of a full storage once there is space', async () => {
  const { phone, remainingFixes } = await recordFirstHalf();
  await phone.setState({ isStorageFull: true });
  await phone.services.location.emitFixes(remainingFixes);
  await phone.setState({ isStorageFull: false });
  await phone.accountRuntime.recorder.pause();

  await phone.restartApp();

  expect(getDistanceM(phone)).toBe(1000);
});

test('keeps the recording when saving fails', async () => {
  const { phone } = await recordFirstHalf();

  await expect(
    phone.accountRuntime.recorder.finish(() => Promise.reject(new Error('ENOSPC'))),
  ).rejects.toThrow();
  await phone.restartApp();

  expect(getDistanceM(phone)).toBe(500);
});

test('leaves no recording when location updates cannot start', async () => {
  const phone = await createSignedInPhone();
  await phone.setState({ locationAccess: 'denied' });

  await expect(phone.accountRuntime.recorder.start()).rejects.toThrow();
  await phone.restartApp();

  expect(getRide(phone)).toBeNull();
});

test('Stop ends location updates', async () => {
  const { phone } = await recordFirstHalf();

  await phone.accountRuntime.recorder.stop();

  expect(phone.services.location.isUpdating).toBe(false);
});
