import { randomUUID } from 'node:crypto';

import { alertEndpoints, COUNTDOWN_DURATION_MS, postEndpoints } from '@kelok/core';
import sharp from 'sharp';
import { expect, onTestFinished, vi } from 'vitest';

import { chatOperations } from '@/lib/chat/chatOperations';
import { createPostOperation } from '@/lib/feed/postOperations';
import { createRideOperation } from '@/lib/rides/rideOperations';
import { createSupportRequestOperation } from '@/lib/support/supportOperations';

import { UnreliablePhone } from '../../../dev/__tests__/UnreliablePhone';
import { createPlainImage } from '../../../dev/seed/factories/photos';
import { createRideUpload } from '../../../dev/seed/factories/rides';
import { createAlertRequest, createEmergencyContact } from '../../../dev/seed/factories/safety';
import { createDirectThread } from '../../../dev/seed/factories/threads';
import { createUser } from '../../../dev/seed/factories/users';
import { callEndpoint } from '../../../dev/server/callEndpoint';
import { WAIT_OPTIONS } from './processes';

const SEEDS = [11, 22];
const PHOTO_SIZE = { width: 64, height: 48 };
const OPERATIONS = [
  ...chatOperations,
  createPostOperation,
  createRideOperation,
  createSupportRequestOperation,
];
/** One per rider: an SOS, and a crash that the server must send by itself 3 s later. */
const ALERTS = [
  { kind: 'sos', state: 'sending' },
  { kind: 'crash', state: 'counting', ageMs: COUNTDOWN_DURATION_MS + 7000 },
];

const jpeg = await createPlainImage(PHOTO_SIZE.width, PHOTO_SIZE.height).jpeg().toBuffer();

/** Two riders who write through the app's outbox, on a network that drops requests and replies. */
class Traffic {
  messageBodies = [];
  postIds = [];
  rideIds = [];

  constructor(cluster, riders) {
    this.cluster = cluster;
    this.riders = riders;
  }

  /** Queues a message, a post with a photo and a ride on each phone, `roundCount` times. */
  async enqueueWrites(roundCount = 3) {
    for (let roundIndex = 0; roundIndex < roundCount; roundIndex++) {
      for (const { phone } of this.riders) {
        await this.enqueueMessage(phone);
        await this.enqueuePost(phone);
        await this.enqueueRide(phone);
      }
    }
  }

  enqueueMessage(phone) {
    const body = `Message ${this.messageBodies.length}`;
    this.messageBodies.push(body);
    return phone.sendMessage(body);
  }

  async enqueuePost({ files, outbox }) {
    const postId = randomUUID();
    const photo = { id: randomUUID(), path: `photos/${postId}.jpg`, ...PHOTO_SIZE };
    this.postIds.push(postId);
    await files.importFile(`data:image/jpeg;base64,${jpeg.toString('base64')}`, photo.path);
    const draft = { text: 'Hai Van Pass', photos: [photo], rideId: null };
    await outbox.enqueue(createPostOperation, postId, { postId, draft });
  }

  enqueueRide({ outbox }) {
    const ride = createRideUpload();
    this.rideIds.push(ride.id);
    return outbox.enqueue(createRideOperation, ride.id, ride);
  }

  /** Makes the server send one mail. */
  enqueueSupportRequest() {
    const request = { id: randomUUID(), topic: 'idea', message: 'Hello', clientDescription: '' };
    return this.riders[0].phone.outbox.enqueue(createSupportRequestOperation, request.id, request);
  }

  /** Like the app, repeats each request until it is answered. */
  async submitAlerts() {
    for (const [index, { phone }] of this.riders.entries()) {
      const body = createAlertRequest(ALERTS[index]);
      await vi.waitFor(() => phone.api.call(alertEndpoints.submit, { body }), WAIT_OPTIONS);
    }
  }

  async expectAlertsDelivered() {
    const { context, gateways } = this.cluster;
    await expect.poll(() => context.db('safety_alerts').pluck('state')).toEqual(['sent', 'sent']);
    expect(new Set(gateways.smsArrivalTimesMs.keys())).toEqual(
      new Set(this.riders.map(({ contact }) => contact.phoneE164)),
    );
  }

  async expectWritesStoredOnce(cluster = this.cluster) {
    const listValues = async (tableName, column) =>
      (await cluster.context.db(tableName).pluck(column)).toSorted();
    await expect.poll(() => this.listUnsentWrites()).toEqual([]);

    expect(await listValues('messages', 'body')).toEqual(this.messageBodies.toSorted());
    expect(await listValues('posts', 'id')).toEqual(this.postIds.toSorted());
    expect(await listValues('ride_tracks', 'rideId')).toEqual(this.rideIds.toSorted());
    expect(await listValues('media', 'referenceCount')).toEqual(this.postIds.map(() => 1));
    for (const postId of this.postIds) {
      expect(await this.fetchPhotoMetadata(cluster, postId)).toMatchObject(PHOTO_SIZE);
    }
  }

  async expectMessagesOnEveryPhone() {
    const listStoredBodies = () =>
      this.cluster.context.db('messages').orderBy('sequence').pluck('body');
    await expect.poll(listStoredBodies).toHaveLength(this.messageBodies.length);
    const storedBodies = await listStoredBodies();
    for (const { phone } of this.riders) {
      await expect.poll(() => phone.listBodies()).toEqual(storedBodies);
    }
  }

  listUnsentWrites() {
    return this.riders
      .flatMap(({ phone }) => phone.outbox.store.getState().entries)
      .map(({ type, failure }) => ({ type, failure }));
  }

  async fetchPhotoMetadata({ serverUrls }, postId) {
    const { body } = await callEndpoint(serverUrls[0], this.riders[0].user, postEndpoints.get, {
      params: { postId },
    });
    const response = await fetch(body.photoUrls[0]);
    return sharp(await response.arrayBuffer()).metadata();
  }
}

export async function startTraffic(cluster) {
  const { context, serverUrls } = cluster;
  const riders = [];
  for (const seed of SEEDS) {
    const user = await createUser(context);
    const contact = await createEmergencyContact(context, user);
    riders.push({ user, contact, phone: new UnreliablePhone(user, serverUrls, seed, OPERATIONS) });
  }
  const threadId = await createDirectThread(context, riders[0].user, riders[1].user);
  for (const { phone } of riders) {
    phone.openThread(threadId);
    onTestFinished(() => phone.close());
    await expect.poll(() => phone.listBodies()).toEqual([]);
  }
  return new Traffic(cluster, riders);
}
