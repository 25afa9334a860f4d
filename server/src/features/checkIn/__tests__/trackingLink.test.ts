import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { createCheckInScenario } from '../../../../test/checkInScenario';
import { startTestServer } from '../../../../test/startTestServer';
import { insertPrivacyZone } from '../../rides/privacyZoneQueries';
import { findTrackingView } from '../findTrackingView';
import { renderTrackingPage } from '../page/renderTrackingPage';
import { purgeTrackingJob } from '../purgeTrackingJob';

const server = await startTestServer();
const { context, advanceMinutes } = server;
const POSITION = { lat: 16.1875, lng: 108.1311 };
const MAP_LINK = 'https://maps.google.com/?q=16.18750,108.13110';

const fetchText = async (url, headers) => (await fetch(url, { headers })).text();
const fetchUnknownPage = () => fetchText(`${server.url}/t/unknown`);

async function createSharedRide() {
  const scenario = await createCheckInScenario(server);
  const link = await scenario.createLink();
  await scenario.sendReport();
  return { ...scenario, link, fetchPage: () => fetchText(link.url) };
}

describe('the page', () => {
  test('shows the position with its age, the trail, the battery and the ambulance number', async () => {
    const { fetchPage } = await createSharedRide();
    advanceMinutes(3);

    const page = await fetchPage();

    for (const part of [MAP_LINK, '3<small>min ago', 'Recent trail', '64<small>%', 'tel:115']) {
      expect(page).toContain(part);
    }
  });

  test.each([
    ['is riding', ({ sendReport }) => sendReport()],
    ['has stopped', ({ sendReport }) => sendReport({ rideState: 'stopped' })],
    ['No recent update', () => advanceMinutes(6)],
    ['may need help', ({ submitAlert }) => submitAlert()],
    ['is overdue', ({ submitCheckIn }) => submitCheckIn().then(() => advanceMinutes(75))],
  ])('says "%s"', async (expected, arrangeState) => {
    const ride = await createSharedRide();

    await arrangeState(ride);

    await expect.poll(ride.fetchPage).toContain(expected);
  });

  test('does not reveal a countdown that the rider can still cancel', async () => {
    const { submitAlert, fetchPage } = await createSharedRide();

    await submitAlert({ kind: 'crash', state: 'counting' });

    expect(await fetchPage()).toContain('is riding');
  });

  test('returns from arrived to riding when the rider sets off again', async () => {
    const { submitCheckIn, sendReport, fetchPage } = await createSharedRide();
    await submitCheckIn();
    await submitCheckIn({ state: 'arrived' });

    advanceMinutes(30);
    await sendReport();

    expect(await fetchPage()).toContain('is riding');
  });

  test.each([
    ['', 'de, th-TH;q=0.8, en;q=0.5', 'th'],
    ['', 'tl-PH', 'fil'],
    ['?lang=vi&fbclid=1', 'th', 'vi'],
  ])('for query "%s" and Accept-Language "%s" is in %s', async (query, header, expected) => {
    const { link } = await createSharedRide();

    const page = await fetchText(link.url + query, { 'Accept-Language': header });

    expect(page).toContain(`<html lang="${expected}">`);
  });

  test('forbids indexing, caching, referrers and other requests', async () => {
    const { link } = await createSharedRide();

    expect(Object.fromEntries((await fetch(link.url)).headers)).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex, nofollow',
    });
  });

  test('is under 50 kB with a full trail', () => {
    const trail = Array.from({ length: 120 }, (_value, index) => ({
      lat: 16 + index / 100,
      lng: 108,
      locatedAtMs: index * 600_000,
    }));
    const checkIn = { arriveBy: new Date(), utcOffsetMinutes: 420 };
    const details = {
      position: POSITION,
      positionAgeMs: 0,
      trail,
      batteryPercent: 9,
      checkIn,
      ambulanceNumber: '1669',
    };

    const page = renderTrackingPage({ username: 'sari', state: 'overdue', details }, 'th');

    expect(Buffer.byteLength(page)).toBeLessThan(50_000);
  });

  test('escapes the username', () => {
    const page = renderTrackingPage({ username: '<i>', state: 'arrived', details: null }, 'en');

    expect(page).toContain('&#60;i&#62; has arrived');
  });
});

describe('inside a privacy zone', () => {
  async function createRideAtHome() {
    const ride = await createSharedRide();
    const zone = { id: randomUUID(), userId: ride.user.id, name: 'Home', createdAt: new Date() };
    await insertPrivacyZone(context.db, { ...zone, ...POSITION }, POSITION);
    return ride;
  }

  test('the page has no position and no trail', async () => {
    const { fetchPage } = await createRideAtHome();

    expect(await fetchPage()).not.toMatch(/16\.18|Recent trail/);
  });

  test('the page has the position during an alert', async () => {
    const { submitAlert, fetchPage } = await createRideAtHome();

    await submitAlert();

    expect(await fetchPage()).toContain(MAP_LINK);
  });
});

test('the page hides the start of a ride whose rider has no privacy zone yet', async () => {
  const { createLink, sendReport } = await createCheckInScenario(server);
  const link = await createLink();

  await sendReport({ sensitivePosition: POSITION });

  expect(await fetchText(link.url)).not.toContain(MAP_LINK);
});

describe('after an arrival with the recording still on', () => {
  async function createArrivedRide() {
    const ride = await createSharedRide();
    await ride.submitCheckIn();
    await ride.submitCheckIn({ state: 'arrived' });
    return ride;
  }

  function reportMinuteLater(sendReport, lat) {
    advanceMinutes(1);
    return sendReport({ position: { ...POSITION, lat, ageMs: 0 } });
  }

  test('the page has no position and no trail', async () => {
    const { fetchPage } = await createArrivedRide();

    expect(await fetchPage()).not.toMatch(/16\.18|Recent trail/);
  });

  test('the place stays hidden when the phone moves there later', async () => {
    const { sendReport, fetchPage } = await createArrivedRide();
    advanceMinutes(30);

    await sendReport();

    expect(await fetchPage()).not.toMatch(/16\.18|Recent trail/);
  });

  test('the place stays hidden when a new check-in precedes the next report', async () => {
    const { submitCheckIn, fetchPage } = await createArrivedRide();

    await submitCheckIn({ id: randomUUID() });

    expect(await fetchPage()).not.toMatch(/16\.18|Recent trail/);
  });

  test('a home that the rider reached after the answer stays hidden', async () => {
    const { sendReport, fetchPage } = await createArrivedRide();
    await reportMinuteLater(sendReport, 16.19);
    await reportMinuteLater(sendReport, 16.21);
    advanceMinutes(30);

    await reportMinuteLater(sendReport, 16.21);

    expect(await fetchPage()).not.toContain('16.21');
  });

  test('the trail of a new departure has no position from the time as arrived', async () => {
    const { link, sendReport } = await createArrivedRide();
    for (const lat of [16.2, 16.22, 16.24]) await reportMinuteLater(sendReport, lat);
    advanceMinutes(30);

    await reportMinuteLater(sendReport, 16.26);

    const { details } = await findTrackingView(context, link.url.split('/').at(-1));
    expect(details.trail).toMatchObject([{ lat: 16.26 }]);
  });

  test('the page has the position during an alert', async () => {
    const { submitAlert, fetchPage } = await createArrivedRide();

    await submitAlert();

    expect(await fetchPage()).toContain(MAP_LINK);
  });
});

describe('a link', () => {
  const END_CASES = [
    ['it is revoked', ({ link, endLink }) => endLink(link, 'revoked')],
    ['the ride ends', ({ link, endLink }) => endLink(link, 'rideEnded')],
  ];

  test.each([...END_CASES, ['24 hours pass', () => advanceMinutes(24 * 60)]])(
    'looks like an unknown one once %s',
    async (_title, endLink) => {
      const ride = await createSharedRide();

      await endLink(ride);

      expect(await ride.fetchPage()).toBe(await fetchUnknownPage());
    },
  );

  test.each(END_CASES)('has its positions erased once %s', async (_title, endLink) => {
    const ride = await createSharedRide();

    await endLink(ride);

    expect(await ride.hasPositions()).toBe(false);
  });

  test.each([
    [23, true],
    [24, false],
  ])('after %i hours and a purge has positions: %s', async (hourCount, expected) => {
    const { hasPositions } = await createSharedRide();
    advanceMinutes(hourCount * 60);

    await purgeTrackingJob.handleJob(context);

    expect(await hasPositions()).toBe(expected);
  });

  test('leaves the positions to an armed check-in', async () => {
    const { link, submitCheckIn, endLink, hasPositions } = await createSharedRide();
    await submitCheckIn();

    await endLink(link, 'revoked');

    expect(await hasPositions()).toBe(true);
  });

  test('shows no position between Stop and Save', async () => {
    const { sendReport, fetchPage } = await createSharedRide();

    await sendReport({ rideState: 'ended' });

    expect(await fetchPage()).not.toContain('16.18');
  });

  test('shows an arrival, and no position, after the ride has ended', async () => {
    const { link, submitCheckIn, endLink, fetchPage } = await createSharedRide();
    await submitCheckIn();
    await submitCheckIn({ state: 'arrived' });

    await endLink(link, 'rideEnded');

    expect(await fetchPage()).toContain('has arrived');
    expect(await fetchPage()).not.toContain('16.18');
  });

  test('keeps its address when the request is repeated', async () => {
    const { link, createLink } = await createSharedRide();

    expect((await createLink()).url).toBe(link.url);
  });

  test('stays revoked when the rider shares a new one', async () => {
    const { link, endLink, createLink, fetchPage } = await createSharedRide();
    await endLink(link, 'revoked');

    await createLink();

    expect(await fetchPage()).toBe(await fetchUnknownPage());
  });

  test.each(['revoked', 'rideEnded'])('cannot be ended as %s by another rider', async (reason) => {
    const { link, fetchPage } = await createSharedRide();

    await (await createCheckInScenario(server)).endLink(link, reason);

    expect(await fetchPage()).toContain(MAP_LINK);
  });
});
