/**
 * What each caller of `createScenario` gets for the sample request of each route and socket event.
 * A result is READ (succeeds and changes nothing), WRITE (succeeds with an effect) or an error code
 * (refused with no effect). See `getExpectedResult` for the callers that a row leaves out.
 */
export const READ = 'success without effect';
export const WRITE = 'success with effect';
/** A write that succeeds without effect, so that it can be repeated and reveals nothing. */
const NO_OP = READ;
/** The caller is the rider whom the request names. */
const OWN_ID = 'invalid_request';

const PUBLIC_READ = createPublicRow(READ);
const PUBLIC_WRITE = createPublicRow(WRITE);
const RIDER_READ = { others: READ };
const RIDER_WRITE = { others: WRITE };
const UNBLOCKED_READ = { blocked: 'not_found', others: READ };
const OWNER_READ = { owner: READ, others: 'not_found' };
const OWNER_WRITE = { owner: WRITE, others: 'not_found' };
const OWNER_WRITE_OR_NO_OP = { owner: WRITE, others: NO_OP };
const MEMBER_READ = { owner: READ, member: READ, blocked: READ, others: 'not_found' };
const MEMBER_WRITE = { owner: WRITE, member: WRITE, blocked: WRITE, others: 'not_found' };
const ADMIN_READ = { owner: READ, others: 'not_group_admin' };
const ADMIN_WRITE = { owner: WRITE, others: 'not_group_admin' };
const EVENT_ADMIN_WRITE = { ...OWNER_WRITE, member: 'not_group_admin', blocked: 'not_group_admin' };
const BLOCKED_THREAD_WRITE = {
  owner: 'sending_disabled',
  blocked: 'sending_disabled',
  others: 'not_found',
};
const MODERATOR_READ = { moderator: READ, suspended: 'account_suspended', others: 'forbidden' };

function createPublicRow(result) {
  return { anonymous: result, banned: result, others: result };
}

/** For a write that other riders would see. */
function refuseSuspended(row) {
  return { ...row, suspended: 'account_suspended' };
}

/** A row that ends in a note in parentheses has a sample request of its own. */
export const ACCESS_TABLE = {
  'GET /health': PUBLIC_READ,
  'GET /ready': PUBLIC_READ,
  'GET /support': PUBLIC_READ,
  'POST /support/requests': RIDER_WRITE,
  'GET /map-regions': RIDER_READ,
  'GET /map-regions/:id/:checksum': RIDER_READ,
  'POST /media': RIDER_WRITE,
  'GET /media/:mediaId': PUBLIC_READ,

  'POST /auth/sign-up': PUBLIC_WRITE,
  'POST /auth/verify-email': PUBLIC_WRITE,
  'POST /auth/resend-code': PUBLIC_WRITE,
  'POST /auth/sign-in': PUBLIC_WRITE,
  'POST /auth/password-reset': PUBLIC_WRITE,
  'POST /auth/password-reset/confirm': PUBLIC_WRITE,
  'POST /auth/platform': PUBLIC_WRITE,
  'POST /auth/platform (forged Apple token)': createPublicRow('identity_rejected'),
  'POST /auth/platform/apple/challenge': PUBLIC_WRITE,
  'POST /auth/platform/apple/callback': PUBLIC_READ,
  'POST /auth/change-password': RIDER_WRITE,
  'POST /auth/sign-out': RIDER_WRITE,
  'POST /auth/sign-out-others': OWNER_WRITE_OR_NO_OP,

  'GET /me': RIDER_READ,
  'PATCH /me': refuseSuspended(RIDER_WRITE),
  'PATCH /me (privacy)': RIDER_WRITE,
  'DELETE /me': RIDER_WRITE,
  'GET /me/security': RIDER_READ,
  'GET /me/export': RIDER_READ,
  'POST /me/export': RIDER_WRITE,
  'GET /me/export/:exportId': OWNER_READ,

  'GET /notifications': RIDER_READ,
  'GET /notifications/unread-count': RIDER_READ,
  'POST /notifications/read': { ...MEMBER_WRITE, removedMember: WRITE, others: NO_OP },
  'GET /me/notification-preferences': RIDER_READ,
  'PATCH /me/notification-preferences': RIDER_WRITE,
  'PUT /me/push-token': RIDER_WRITE,

  'GET /riders': RIDER_READ,
  'GET /me/suggested-riders': RIDER_READ,
  'GET /riders/:userId': UNBLOCKED_READ,
  'GET /riders/:userId/monthly-totals': UNBLOCKED_READ,
  'GET /riders/:userId/followers': UNBLOCKED_READ,
  'GET /riders/:userId/following': UNBLOCKED_READ,
  'GET /riders/:userId/posts': UNBLOCKED_READ,
  'GET /riders/:userId/mentions': UNBLOCKED_READ,
  'GET /riders/:userId/rides': UNBLOCKED_READ,
  'GET /riders/:userId/groups': UNBLOCKED_READ,
  'PUT /me/following/:userId': refuseSuspended({
    owner: OWN_ID,
    blocked: 'not_found',
    nonMember: NO_OP,
    member: NO_OP,
    others: WRITE,
  }),
  'DELETE /me/following/:userId': { owner: OWN_ID, nonMember: WRITE, member: WRITE, others: NO_OP },
  'GET /me/follow-requests': RIDER_READ,
  'PUT /me/followers/:userId': { ...OWNER_WRITE_OR_NO_OP, member: OWN_ID },
  'DELETE /me/followers/:userId': { ...OWNER_WRITE_OR_NO_OP, nonMember: OWN_ID },
  'GET /me/blocks': RIDER_READ,
  'PUT /me/blocks/:userId': RIDER_WRITE,
  'DELETE /me/blocks/:userId': OWNER_WRITE_OR_NO_OP,

  'POST /rides': RIDER_WRITE,
  'GET /rides': RIDER_READ,
  'GET /me/rides': RIDER_READ,
  'GET /me/ride-totals': RIDER_READ,
  'GET /rides/:rideId': UNBLOCKED_READ,
  'GET /rides/:rideId (followers)': { ...OWNER_READ, nonMember: READ },
  'GET /rides/:rideId (private)': OWNER_READ,
  'PATCH /rides/:rideId': refuseSuspended({
    owner: WRITE,
    blocked: 'not_found',
    others: 'forbidden',
  }),
  'PATCH /rides/:rideId (private)': OWNER_WRITE,
  'DELETE /rides/:rideId': OWNER_WRITE_OR_NO_OP,
  'GET /me/privacy-zones': RIDER_READ,
  'POST /me/privacy-zones': RIDER_WRITE,
  'DELETE /me/privacy-zones/:zoneId': OWNER_WRITE_OR_NO_OP,

  'GET /me/motorcycles': RIDER_READ,
  'PUT /me/motorcycles/:motorcycleId': refuseSuspended({ owner: WRITE, others: 'forbidden' }),
  'DELETE /me/motorcycles/:motorcycleId': OWNER_WRITE_OR_NO_OP,
  'PUT /me/motorcycles/:motorcycleId/odometer': OWNER_WRITE,
  'GET /me/motorcycles/:motorcycleId/service-entries': OWNER_READ,
  'PUT /me/motorcycles/:motorcycleId/service-entries/:entryId': OWNER_WRITE,
  'DELETE /me/motorcycles/:motorcycleId/service-entries/:entryId': OWNER_WRITE,
  'PUT /me/motorcycles/:motorcycleId/reminders/:reminderId': OWNER_WRITE,
  'DELETE /me/motorcycles/:motorcycleId/reminders/:reminderId': OWNER_WRITE,
  'GET /rides/:rideId/motorcycle': OWNER_READ,
  'PUT /rides/:rideId/motorcycle': OWNER_WRITE_OR_NO_OP,

  'POST /alerts': RIDER_WRITE,
  'GET /alerts': RIDER_READ,
  'GET /sms-reports/:alertId/:messageId/:attemptNumber': PUBLIC_WRITE,
  'GET /emergency-contacts': RIDER_READ,
  'PUT /emergency-contacts/:contactId': { owner: WRITE, others: 'forbidden' },
  'DELETE /emergency-contacts/:contactId': OWNER_WRITE_OR_NO_OP,
  'POST /check-ins': RIDER_WRITE,
  'GET /tracking': RIDER_READ,
  'POST /tracking/reports': OWNER_WRITE_OR_NO_OP,
  'POST /tracking/links': { owner: NO_OP, others: WRITE },
  'POST /tracking/links/:linkId/end': OWNER_WRITE_OR_NO_OP,
  'GET /t/:token': { ...PUBLIC_READ, banned: 'status 404' },

  'GET /feed': RIDER_READ,
  'GET /tags': RIDER_READ,
  'GET /tags/:tag/posts': RIDER_READ,
  'GET /post/:postId': PUBLIC_READ,
  'POST /posts': refuseSuspended(RIDER_WRITE),
  'POST /posts (private group)': refuseSuspended({ ...MEMBER_WRITE, others: 'not_group_member' }),
  'GET /posts/:postId': UNBLOCKED_READ,
  'GET /posts/:postId (private group)': { ...OWNER_READ, member: READ },
  'PUT /posts/:postId': refuseSuspended(OWNER_WRITE),
  'DELETE /posts/:postId': OWNER_WRITE_OR_NO_OP,
  'PUT /posts/:postId/like': refuseSuspended({
    member: NO_OP,
    blocked: 'not_found',
    others: WRITE,
  }),
  'PUT /posts/:postId/like (private group)': refuseSuspended({ ...OWNER_WRITE, member: WRITE }),
  'DELETE /posts/:postId/like': { member: WRITE, blocked: 'not_found', others: NO_OP },
  // A post that the caller may not see has an empty list, like one that does not exist.
  'GET /posts/:postId/comments': RIDER_READ,
  'GET /posts/:postId/comments (private group)': RIDER_READ,
  'POST /posts/:postId/comments': refuseSuspended({ blocked: 'not_found', others: WRITE }),
  'POST /posts/:postId/comments (private group)': refuseSuspended({
    ...OWNER_WRITE,
    member: WRITE,
  }),
  'PUT /comments/:commentId': refuseSuspended(OWNER_WRITE),
  'DELETE /comments/:commentId': OWNER_WRITE_OR_NO_OP,

  'GET /groups': RIDER_READ,
  'GET /me/groups': RIDER_READ,
  'POST /groups': refuseSuspended(RIDER_WRITE),
  'GET /groups/:groupId': RIDER_READ,
  'PUT /groups/:groupId': refuseSuspended(ADMIN_WRITE),
  'DELETE /groups/:groupId': ADMIN_WRITE,
  'GET /groups/:groupId/posts': MEMBER_READ,
  'DELETE /groups/:groupId/posts/:postId': refuseSuspended(ADMIN_WRITE),
  'GET /groups/:groupId/members': MEMBER_READ,
  'GET /groups/:groupId/members (requests)': ADMIN_READ,
  'GET /groups/:groupId/invitees': ADMIN_READ,
  'POST /groups/:groupId/members/:userId': refuseSuspended(ADMIN_WRITE),
  'PUT /groups/:groupId/membership': refuseSuspended({
    stranger: WRITE,
    moderator: WRITE,
    removedMember: 'removed_from_group',
    others: NO_OP,
  }),
  'DELETE /groups/:groupId/membership/pending': { nonMember: WRITE, others: NO_OP },
  'DELETE /groups/:groupId/membership': {
    ...MEMBER_WRITE,
    owner: 'last_group_admin',
    others: NO_OP,
  },
  'POST /groups/:groupId/invite-code': ADMIN_WRITE,
  'GET /invite/:code': PUBLIC_READ,
  'GET /invite-codes/:code': RIDER_READ,
  'POST /me/groups': refuseSuspended({
    stranger: WRITE,
    moderator: WRITE,
    nonMember: WRITE,
    removedMember: 'removed_from_group',
    others: NO_OP,
  }),

  'GET /me/events': RIDER_READ,
  'GET /groups/:groupId/events': MEMBER_READ,
  'POST /events': refuseSuspended(ADMIN_WRITE),
  'GET /events/:eventId': MEMBER_READ,
  'PUT /events/:eventId': refuseSuspended(EVENT_ADMIN_WRITE),
  'PUT /events/:eventId/state': refuseSuspended(EVENT_ADMIN_WRITE),
  'PUT /events/:eventId/participation': refuseSuspended({ ...MEMBER_WRITE, owner: NO_OP }),
  'DELETE /events/:eventId/participation': { ...MEMBER_WRITE, others: NO_OP },
  'GET /events/:eventId/riders': MEMBER_READ,
  'PUT /events/:eventId/sharing': refuseSuspended(MEMBER_READ),
  'DELETE /events/:eventId/sharing': { ...MEMBER_WRITE, others: NO_OP },
  'PUT /events/:eventId/signal': refuseSuspended(MEMBER_WRITE),

  'GET /listings': RIDER_READ,
  'GET /listings (newest)': RIDER_READ,
  'GET /listings (by price)': RIDER_READ,
  'GET /me/listings': RIDER_READ,
  'POST /listings': refuseSuspended(RIDER_WRITE),
  'POST /listings (photo of the owner)': refuseSuspended({
    owner: WRITE,
    others: 'photo_not_found',
  }),
  'GET /listings/:listingId': UNBLOCKED_READ,
  'PUT /listings/:listingId': refuseSuspended(OWNER_WRITE),
  'PUT /listings/:listingId/state': OWNER_WRITE,
  'DELETE /listings/:listingId/reservation': refuseSuspended(OWNER_WRITE),
  'GET /me/saved-listings': RIDER_READ,
  'PUT /me/saved-listings/:listingId': { member: NO_OP, blocked: 'not_found', others: WRITE },
  'DELETE /me/saved-listings/:listingId': { member: WRITE, blocked: WRITE, others: NO_OP },

  'GET /threads': RIDER_READ,
  'GET /me/unread-threads': RIDER_READ,
  'PUT /riders/:userId/thread': { owner: 'forbidden', blocked: NO_OP, others: WRITE },
  'PUT /listings/:listingId/thread': {
    owner: 'forbidden',
    member: NO_OP,
    blocked: 'not_found',
    others: WRITE,
  },
  'GET /threads/:threadId': MEMBER_READ,
  'GET /threads/:threadId/messages': MEMBER_READ,
  'GET /threads/:threadId/messages (direct)': { ...OWNER_READ, blocked: READ },
  'POST /threads/:threadId/messages': refuseSuspended(MEMBER_WRITE),
  'POST /threads/:threadId/messages (direct)': refuseSuspended(BLOCKED_THREAD_WRITE),
  'POST /threads/:threadId/messages (offer)': refuseSuspended({ ...OWNER_WRITE, member: WRITE }),
  'PUT /threads/:threadId/read': MEMBER_WRITE,
  'PUT /threads/:threadId/mute': { ...MEMBER_WRITE, others: NO_OP },
  'PUT /messages/:messageId/offer': refuseSuspended({ ...OWNER_WRITE, member: 'forbidden' }),

  'POST /reports': RIDER_WRITE,
  'POST /reports (private group)': { member: WRITE, owner: 'forbidden', others: 'not_found' },
  'GET /moderation/cases': MODERATOR_READ,
  'POST /moderation/cases/:caseId/decision': { ...MODERATOR_READ, moderator: WRITE },
  'GET /moderation/actions': MODERATOR_READ,
  'POST /moderation/actions/:actionId/lift': { ...MODERATOR_READ, moderator: WRITE },
  'GET /me/sanctions': RIDER_READ,
  'POST /me/sanctions/:actionId/acknowledgement': OWNER_WRITE_OR_NO_OP,

  'SOCKET authenticate': RIDER_READ,
  'SOCKET ping': RIDER_READ,
  'SOCKET typing': refuseSuspended(MEMBER_WRITE),
  'SOCKET typing (direct)': refuseSuspended(BLOCKED_THREAD_WRITE),
  'SOCKET position': { ...MEMBER_WRITE, others: NO_OP },
  'SOCKET position (start of a ride)': RIDER_WRITE,
};

/** The suspended caller is the owner, and so has the owner's result unless the row gives another. */
export function getExpectedResult(row, callerName) {
  const defaults = { anonymous: 'unauthenticated', banned: 'account_banned', suspended: row.owner };
  return row[callerName] ?? defaults[callerName] ?? row.others;
}

/** Returns the name of the caller whose sample request runs the most of its handler. */
export function findPermittedCaller(row) {
  const callerNames = ['owner', 'member', 'moderator', 'nonMember'];
  const findCaller = (result) =>
    callerNames.find((name) => getExpectedResult(row, name) === result);
  return findCaller(WRITE) ?? findCaller(READ) ?? 'owner';
}
