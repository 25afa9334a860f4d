import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, test } from '@jest/globals';
import { mediaEndpoints, postEndpoints } from '@kelok/core';
import { waitFor } from '@testing-library/react-native';

import { createPostOperation } from '@/lib/feed/postOperations';
import { storeLocalPhoto } from '@/lib/media/localPhotos';
import { createRideUpload } from '@/lib/rides/createRideUpload';
import { createRideOperation } from '@/lib/rides/rideOperations';
import { saveContactOperation } from '@/lib/safety/safetyOperations';

import { createStraightFixes } from '../../../../../test/fakes/locationFixes';
import { createErrorReply } from '../../../../test/FakeApi';
import { killAtEveryWrite } from '../../../../test/killAtEveryWrite';
import { createSignedInPhone, flushPromises } from '../../../../test/TestPhone';

const IMAGE = { uri: 'data:image/jpeg;base64,AAAA', width: 4, height: 3 };
const RIDE_FIELDS = {
  title: 'Hải Vân',
  difficulty: 'easy',
  terrain: 'paved',
  visibility: 'private',
};

let phone;
beforeEach(async () => {
  phone = await createSignedInPhone();
  await phone.setState({ isOnline: false });
});

const getRide = () => phone.accountRuntime.recorder.store.getState().ride;
const getDistanceM = () => Math.round(getRide()?.recording.stats.distanceM ?? 0);
const listPayloads = () =>
  phone.accountRuntime.outbox.store.getState().entries.map(({ payload }) => payload);

describe('the recorder, killed at every write,', () => {
  /** Returns the fixes of 1,000 m. */
  async function startRide() {
    await phone.accountRuntime.recorder.start();
    return createStraightFixes({ count: 61, startTimeMs: phone.services.clock.now() });
  }

  async function recordInBatches(fixes) {
    for (let index = 0; index < fixes.length; index += 10) {
      await phone.accountRuntime.handleFixes(fixes.slice(index, index + 10));
    }
  }

  test('keeps the distance that it had shown', async () => {
    await killAtEveryWrite(phone, {
      async runWrites({ recorder }) {
        await recordInBatches(await startRide());
        await recorder.pause();
        await recorder.resume();
        await recorder.stop();
      },
      captureState: getDistanceM,
      checkRecovery: (_runtime, shownM) => expect(getDistanceM()).toBeGreaterThanOrEqual(shownM),
    });
  });

  test('records the rest of the ride', async () => {
    const fixes = await startRide();

    await killAtEveryWrite(phone, {
      runWrites: () => recordInBatches(fixes.slice(0, 30)),
      async checkRecovery() {
        await recordInBatches(fixes);
        await phone.restartApp();
        expect(getDistanceM()).toBe(1000);
      },
    });
  });

  test('has a ride that was being saved either as a recording or as an upload', async () => {
    await recordInBatches(await startRide());
    await phone.accountRuntime.recorder.stop();

    await killAtEveryWrite(phone, {
      runWrites: ({ recorder, outbox }) =>
        recorder.finish((ride) =>
          outbox.enqueue(createRideOperation, ride.rideId, createRideUpload(ride, RIDE_FIELDS)),
        ),
      checkRecovery() {
        const copies = [getRide()?.recording.stats, ...listPayloads()].filter(Boolean);
        expect(copies.map(({ distanceM }) => Math.round(distanceM))).toEqual([1000]);
      },
    });
  });
});

describe('the outbox, killed at every write,', () => {
  async function enqueuePosts(runtime) {
    for (const postId of [randomUUID(), randomUUID()]) {
      const draft = { text: 'ดอยอินทนนท์', photos: [await storeLocalPhoto(runtime, IMAGE)] };
      await runtime.outbox.enqueue(createPostOperation, postId, { postId, draft });
    }
  }

  async function expectQueuedWithPhotos({ files }, payloads) {
    expect(listPayloads()).toEqual(expect.arrayContaining(payloads));
    for (const { draft } of payloads) {
      expect(await files.readText(draft.photos[0].path)).toBe(IMAGE.uri);
    }
  }

  async function prepareSending(createReply) {
    await enqueuePosts(phone.accountRuntime);
    phone.api.setResponse(mediaEndpoints.upload, {});
    phone.api.setHandler(postEndpoints.create, createReply);
    return listPayloads();
  }

  async function connectBriefly() {
    await phone.setState({ isOnline: true });
    await phone.setState({ isOnline: false });
  }

  test('keeps the posts that it had queued, with their photos', async () => {
    await killAtEveryWrite(phone, {
      runWrites: enqueuePosts,
      captureState: listPayloads,
      checkRecovery: expectQueuedWithPhotos,
    });
  });

  test('keeps a post until the server has accepted it', async () => {
    const acceptedIds = new Set();
    const payloads = await prepareSending(({ body }) => {
      acceptedIds.add(body.id);
      return { status: 200, data: { ...body, author: {} } };
    });

    await killAtEveryWrite(phone, {
      runWrites: connectBriefly,
      captureState: () => payloads.filter(({ postId }) => !acceptedIds.has(postId)),
      checkRecovery: expectQueuedWithPhotos,
    });
  });

  test('keeps a post whose refusal it was storing', async () => {
    const payloads = await prepareSending(() => createErrorReply('forbidden'));

    await killAtEveryWrite(phone, {
      runWrites: connectBriefly,
      checkRecovery: (runtime) => expectQueuedWithPhotos(runtime, payloads),
    });
  });

  test('has either an unsent contact or its correction', async () => {
    const contact = { id: randomUUID(), name: 'Mali', phoneE164: '+66812345678', language: 'th' };
    await phone.accountRuntime.outbox.enqueue(saveContactOperation, contact.id, contact);

    await killAtEveryWrite(phone, {
      runWrites: ({ outbox }) =>
        outbox.enqueueReplacement(saveContactOperation, contact.id, { ...contact, name: 'Mae' }),
      checkRecovery: () => expect(listPayloads()).toMatchObject([{ id: contact.id }]),
    });
  });
});

test('a crash alert survives a kill at every later write, with its deadline', async () => {
  const { alerts } = phone.accountRuntime.safety;
  alerts.startCountdown();
  await flushPromises();
  const [{ id, createdAtMs }] = alerts.listAlerts();

  await killAtEveryWrite(phone, {
    async runWrites() {
      alerts.sendAlert(id);
      alerts.setHidden(id, true);
      await flushPromises();
    },
    checkRecovery: ({ safety }) =>
      expect(safety.alerts.listAlerts()).toMatchObject([{ id, createdAtMs }]),
  });
});

test('the rider stays signed in after a kill at every write of the account', async () => {
  const { account } = phone.session.store.getState();

  await killAtEveryWrite(phone, {
    runWrites: () => phone.session.updateAccount({ ...account, bio: 'Vespa' }),
    checkRecovery: () => expect(phone.session.store.getState().status).toBe('signedIn'),
  });
});

function waitUntilStored(text) {
  return waitFor(() => expect([...phone.disk.values()].join()).toContain(text), {
    timeout: 20_000,
  });
}

test('saved content is still there after a kill at every write of the query cache', async () => {
  phone.accountRuntime.queryClient.setQueryData(['feed'], 'saved');
  await waitUntilStored('saved');

  await killAtEveryWrite(phone, {
    async runWrites({ queryClient }) {
      queryClient.setQueryData(['market'], 'newer');
      await waitUntilStored('newer');
    },
    checkRecovery: ({ queryClient }) => expect(queryClient.getQueryData(['feed'])).toBe('saved'),
  });
});
