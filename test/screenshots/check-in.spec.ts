import { alertEndpoints, checkInEndpoints, trackingEndpoints } from '@kelok/core';

import { createCheckInRequest, createTrackingReport } from '../../dev/seed/factories/checkIns';
import { createAlertRequest, createEmergencyContact } from '../../dev/seed/factories/safety';
import { createUser } from '../../dev/seed/factories/users';
import { createRoadFixes } from '../../dev/tracks/createRoadFixes';
import { ROADS } from '../../dev/tracks/roads';
import { insertPrivacyZone } from '../../server/src/features/rides/privacyZoneQueries';
import { test } from './fixtures';

const MINUTE_MS = 60_000;
const TRACK = createRoadFixes(ROADS.haiVan);

test('check-in and live link', async ({ server, openPhone, captureScreen, translate }) => {
  const user = await createUser(server.context);
  const phone = await openPhone(user, '/check-in');
  const tapButton = (key) => phone.tapButton(translate(key));
  const tapTile = (key) => phone.tapButton(new RegExp(`^${translate(key)}: `));
  const captureState = (name) => captureScreen(phone, `check-in-${name}`);
  await captureState('no-contact');
  await createEmergencyContact(server.context, user);
  await createEmergencyContact(server.context, user, { name: 'Aina Rahman' });
  await phone.restartApp('/recorder');
  await phone.moveTo(TRACK[0]);
  await captureState('recorder-off');
  await tapButton('recorder.commands.start');

  await tapTile('checkIn.link.title');
  await captureState('link-off');
  await tapButton('checkIn.link.share');
  await captureState('link-on');
  await tapButton('common.back');

  await tapTile('checkIn.title');
  await captureState('setup');
  await phone.setState({ isOnline: false });
  await tapButton('checkIn.arm');
  await captureState('not-armed');
  await phone.setState({ isOnline: true });
  await captureState('armed');
  await tapButton('common.back');
  await phone.playTrack(TRACK.slice(0, 200));
  await captureState('recorder-on');
  await phone.restartApp('/recorder');
  await captureState('recorder-interrupted');
  await tapButton('recorder.commands.save');
  await captureState('stop');

  server.fakes.clock.advanceTime(120 * MINUTE_MS);
  await phone.advanceTime(120 * MINUTE_MS);
  await phone.restartApp('/rides');
  await captureState('banner');
  await phone.restartApp('/check-in');
  await captureState('overdue');
  await phone.setState({ isOnline: false });
  await tapButton('checkIn.arrive');
  await captureState('unconfirmed');
  await phone.restartApp('/recorder');
  await tapTile('checkIn.link.title');
  await tapButton('checkIn.link.revoke');
  await captureState('link-ending');
  await tapButton('common.back');
  await captureState('recorder-unconfirmed');
  await tapTile('checkIn.title');
  await phone.setState({ isOnline: true });
  await captureState('resolved');
});

test('tracking page', async ({ server, page }, { project }) => {
  const user = await createUser(server.context, { username: 'sari_riding' });
  const callApi = async (endpoint, body, params) =>
    (await server.callApi(user, endpoint, { body, params })).body;
  const sendReport = ({ lat, lng }, fields) =>
    callApi(
      trackingEndpoints.report,
      createTrackingReport({ position: { lat, lng, ageMs: 0 }, ...fields }),
    );
  const link = await callApi(trackingEndpoints.createLink, { country: 'VN' });
  async function captureState(name) {
    await page.goto(link.url);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.screenshot({
        path: `screenshots/${project.name}-${colorScheme}/tracking-${name}.png`,
        fullPage: true,
      });
    }
  }
  const fixes = TRACK.filter((_fix, index) => index % 60 === 0);
  const lastFix = fixes.at(-1);
  const checkIn = createCheckInRequest();
  const alert = createAlertRequest({ position: null });

  await captureState('waiting');
  await callApi(checkInEndpoints.submit, checkIn);
  for (const fix of fixes) await sendReport(fix);
  await captureState('riding');
  await sendReport(lastFix, { rideState: 'stopped', batteryPercent: 12 });
  await captureState('stopped');
  server.fakes.clock.advanceTime(20 * MINUTE_MS);
  await captureState('silent');
  server.fakes.clock.advanceTime(60 * MINUTE_MS);
  await test.expect
    .poll(async () => (await callApi(trackingEndpoints.getCurrent)).checkIn.alert)
    .not.toBeNull();
  await captureState('overdue');
  await callApi(alertEndpoints.submit, alert);
  await captureState('alert');
  await callApi(alertEndpoints.submit, { ...alert, state: 'cancelled' });
  await callApi(checkInEndpoints.submit, { ...checkIn, state: 'cancelled' });
  const { lat, lng } = lastFix;
  const zone = { id: link.id, userId: user.id, name: 'Home', lat, lng, createdAt: new Date() };
  await insertPrivacyZone(server.context.db, zone, lastFix);
  await sendReport(lastFix, { rideState: 'stopped' });
  await captureState('privacy-zone');
  await sendReport(lastFix, { rideState: 'ended' });
  await captureState('ended');
  const nextCheckIn = createCheckInRequest();
  await callApi(checkInEndpoints.submit, nextCheckIn);
  await callApi(checkInEndpoints.submit, { ...nextCheckIn, state: 'arrived' });
  await captureState('arrived');
  await callApi(trackingEndpoints.endLink, { reason: 'revoked' }, { linkId: link.id });
  await captureState('revoked');
  server.fakes.clock.resetTime();
});
