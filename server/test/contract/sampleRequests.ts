import { randomUUID } from 'node:crypto';

import { createCheckInRequest, createTrackingReport } from '../../../dev/seed/factories/checkIns';
import { createEventFields } from '../../../dev/seed/factories/events';
import { LISTING_FIELDS } from '../../../dev/seed/factories/listings';
import { createPlainImage } from '../../../dev/seed/factories/photos';
import { createRideUpload } from '../../../dev/seed/factories/rides';
import { createAlertRequest } from '../../../dev/seed/factories/safety';
import { TEST_PASSWORD as password } from '../../../dev/seed/testLogins';
import { FakeServerClock } from '../../../test/fakes/FakeServerClock';
import { createWindingFixes } from '../../../test/fakes/locationFixes';
import { CONSENT, OFFER } from './createScenario';

const id = randomUUID();
const text = 'Sample text';
const time = '2026-06-14T01:00:00.000Z';
const email = 'sample@kelok.test';
const area = { lat: 13.7, lng: 100.5, radiusKm: 50 };
const ride = createRideUpload({ id, visibility: 'public' }, createWindingFixes(120));
const event = createEventFields({ clock: new FakeServerClock() });
const group = {
  name: text,
  description: '',
  locationText: '',
  visibility: 'private',
  coverId: null,
};
const service = { kind: 'oil', description: text, date: '2026-06-14', odometerKm: 100 };
const photoForm = new FormData();
photoForm.set('file', new Blob([await createPlainImage().jpeg().toBuffer()]));

function parseQuery(url) {
  return Object.fromEntries(new URL(url).searchParams);
}

/**
 * Returns a valid request of `rider` for each row of the access table that needs more than the
 * scenario's path parameters. The `body` of a socket event holds its fields.
 */
export function createSampleRequests(scenario, rider) {
  const { owner, member, blocked, nonMember, thirdParty } = scenario.riders;
  const groupPost = { postId: scenario.groupPostId };
  const privateRide = { rideId: scenario.privateRideId };
  const plannedEvent = { eventId: scenario.plannedEventId };
  const directThread = { threadId: scenario.directThreadId };
  const position = { eventId: scenario.eventId, lat: 14, lng: 101, ageMs: 0 };
  const listing = { ...LISTING_FIELDS, photoIds: [(rider ?? owner).photo.id] };

  return {
    'POST /support/requests': { body: { id, topic: 'idea', message: text, clientDescription: '' } },
    'GET /map-regions/:id/:checksum': { params: scenario.mapRegion },
    'POST /media': { rawBody: photoForm },
    'GET /media/:mediaId': { query: parseQuery(scenario.photoUrl) },

    'POST /auth/sign-up': { body: { ...CONSENT, email, password } },
    'POST /auth/verify-email': { body: scenario.signUp },
    'POST /auth/resend-code': { body: { challengeId: scenario.signUp.challengeId } },
    'POST /auth/sign-in': { body: { email: thirdParty.email, password } },
    'POST /auth/password-reset': { body: { email } },
    'POST /auth/password-reset/confirm': { body: { ...scenario.passwordReset, password } },
    'POST /auth/platform': { body: { provider: 'google', ...scenario.google, consent: CONSENT } },
    'POST /auth/platform (forged Apple token)': {
      body: { provider: 'apple', ...scenario.google, nonce: 'nonce' },
    },
    'POST /auth/platform/apple/callback': { rawBody: new URLSearchParams('id_token=a&code=b') },
    'POST /auth/change-password': { body: { currentPassword: password, newPassword: text } },

    'PATCH /me': { body: { bio: text } },
    'PATCH /me (privacy)': { body: { privacy: { messagesFrom: 'followers' } } },
    'POST /notifications/read': { body: { until: '2999-01-01T00:00:00.000Z' } },
    'PATCH /me/notification-preferences': { body: { likes: false } },
    'PUT /me/push-token': { body: { platform: 'android', token: 'token' } },

    'GET /riders': { query: { text: owner.username } },
    'GET /riders/:userId/monthly-totals': { query: { utcOffsetMinutes: 420 } },
    'PUT /me/followers/:userId': { params: { userId: member.id } },
    'DELETE /me/followers/:userId': { params: { userId: nonMember.id } },
    'PUT /me/blocks/:userId': { params: { userId: thirdParty.id } },
    'DELETE /me/blocks/:userId': { params: { userId: blocked.id } },

    'POST /rides': { body: ride },
    'GET /rides': { query: area },
    'GET /me/ride-totals': { query: { since: time } },
    'GET /rides/:rideId (followers)': { params: { rideId: scenario.followersRideId } },
    'GET /rides/:rideId (private)': { params: privateRide },
    'PATCH /rides/:rideId': { body: { title: text } },
    'PATCH /rides/:rideId (private)': { params: privateRide, body: { title: text } },
    'POST /me/privacy-zones': { body: { id, name: text, lat: 14, lng: 101 } },

    'PUT /me/motorcycles/:motorcycleId': {
      body: { make: 'Yamaha', model: 'NMAX', year: 2024, photoId: null },
    },
    'PUT /me/motorcycles/:motorcycleId/odometer': { body: { odometerKm: 100, readAt: time } },
    'PUT /me/motorcycles/:motorcycleId/service-entries/:entryId': {
      body: { ...service, costMinor: 100, currency: 'THB' },
    },
    'PUT /me/motorcycles/:motorcycleId/reminders/:reminderId': {
      body: { ...service, intervalKm: 100, intervalMonths: 6 },
    },
    'PUT /rides/:rideId/motorcycle': { body: { motorcycleId: null } },

    // A real alert would start the dispatcher, which works between requests.
    'POST /alerts': { body: createAlertRequest({ id, test: true, state: 'counting' }) },
    'GET /sms-reports/:alertId/:messageId/:attemptNumber': {
      params: scenario.smsAttempt,
      query: { ...parseQuery(scenario.smsReportUrl), status: '1' },
    },
    'PUT /emergency-contacts/:contactId': {
      body: { name: text, phoneE164: '+66812345678', language: 'th' },
    },
    'POST /check-ins': { body: createCheckInRequest({ id }) },
    'POST /tracking/reports': { body: createTrackingReport() },
    'POST /tracking/links': { body: { country: 'VN' } },
    'POST /tracking/links/:linkId/end': { body: { reason: 'revoked' } },

    'GET /tags': { query: { text: 'private' } },
    'POST /posts': { body: { id, text, rideId: scenario.privateRideId } },
    'POST /posts (private group)': { body: { id, text, groupId: scenario.groupId } },
    'GET /posts/:postId (private group)': { params: groupPost },
    'PUT /posts/:postId': { body: { text } },
    'PUT /posts/:postId/like (private group)': { params: groupPost },
    'GET /posts/:postId/comments (private group)': { params: groupPost },
    'POST /posts/:postId/comments': { body: { id, text } },
    'POST /posts/:postId/comments (private group)': { params: groupPost, body: { id, text } },
    'PUT /comments/:commentId': { body: { text } },

    'POST /groups': { body: { ...group, id } },
    'PUT /groups/:groupId': { body: group },
    'DELETE /groups/:groupId/posts/:postId': { params: groupPost },
    'GET /groups/:groupId/members (requests)': { query: { state: 'requested' } },
    'POST /groups/:groupId/members/:userId': {
      params: { userId: nonMember.id },
      body: { action: 'approve' },
    },
    'POST /me/groups': { body: { code: scenario.code } },

    'POST /events': { body: { ...event, id, groupId: scenario.groupId } },
    'PUT /events/:eventId': { params: plannedEvent, body: event },
    'PUT /events/:eventId/state': { body: { state: 'ended' } },
    'PUT /events/:eventId/participation': { params: plannedEvent },
    'PUT /events/:eventId/signal': { body: { signal: 'fuel' } },

    'GET /listings': { query: area },
    'GET /listings (newest)': { query: { ...area, sort: 'newest', text: 'listing' } },
    'GET /listings (by price)': { query: { ...area, sort: 'lowestPrice', currency: 'VND' } },
    'POST /listings': { body: { ...listing, id } },
    'POST /listings (photo of the owner)': { body: { ...listing, id, photoIds: [owner.photo.id] } },
    'PUT /listings/:listingId': { body: listing },
    'PUT /listings/:listingId/state': { body: { state: 'removed' } },
    'DELETE /listings/:listingId/reservation': {
      params: { listingId: scenario.reservedListingId },
    },

    'GET /threads/:threadId/messages (direct)': { params: directThread },
    'POST /threads/:threadId/messages': { body: { id, body: text } },
    'POST /threads/:threadId/messages (direct)': { params: directThread, body: { id, body: text } },
    'POST /threads/:threadId/messages (offer)': {
      params: { threadId: scenario.listingThreadId },
      body: { id, offer: OFFER },
    },
    'PUT /threads/:threadId/read': { body: { sequence: 2 } },
    'PUT /threads/:threadId/mute': { body: { isMuted: true } },
    'PUT /messages/:messageId/offer': { body: { state: 'accepted' } },

    'POST /reports': { body: { id, reason: 'spam', targetType: 'user', targetId: thirdParty.id } },
    'POST /reports (private group)': {
      body: { id, reason: 'spam', targetType: 'post', targetId: scenario.groupPostId },
    },
    'POST /moderation/cases/:caseId/decision': { body: { type: 'suspend', reason: 'spam' } },

    'SOCKET authenticate': { body: { token: rider?.token ?? 'unknown' } },
    'SOCKET typing': { body: { threadId: scenario.threadId } },
    'SOCKET typing (direct)': { body: directThread },
    'SOCKET position': { body: position },
    'SOCKET position (start of a ride)': {
      body: { ...position, sensitivePosition: { lat: 14, lng: 101 } },
    },
  };
}
