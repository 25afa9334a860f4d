import {
  authEndpoints,
  listingEndpoints,
  mapRegionEndpoints,
  membershipEndpoints,
  postEndpoints,
  relationshipEndpoints,
  snapPosition,
} from '@kelok/core';

import { createLiveRide, createPlannedEvent } from '../../../dev/seed/factories/events';
import { createGroup } from '../../../dev/seed/factories/groups';
import { createListing } from '../../../dev/seed/factories/listings';
import { createPhoto } from '../../../dev/seed/factories/photos';
import { createComment, createPost } from '../../../dev/seed/factories/posts';
import { createFollow, setPrivacy } from '../../../dev/seed/factories/relationships';
import { createDecision, createReport } from '../../../dev/seed/factories/reports';
import { createPublicRide } from '../../../dev/seed/factories/storedRides';
import {
  createDirectThread,
  createListingThread,
  createMessage,
} from '../../../dev/seed/factories/threads';
import { createUser } from '../../../dev/seed/factories/users';
import { TEST_PASSWORD } from '../../../dev/seed/testLogins';
import { createRideThrough } from '../../../test/fakes/rideLines';
import { insertSession } from '../../src/features/auth/sessionQueries';
import { signPhotoUrl } from '../../src/features/media/photoUrls';
import { findOpenCase } from '../../src/features/moderation/reportQueries';
import { createPrivateData } from './createPrivateData';
import { EVENT_SECRETS, GROUP_SECRETS, HOME, OWNER_SECRETS, PUBLISHED_TEXTS } from './secrets';
import { waitForDueJobs } from './waitForDueJobs';

export const CONSENT = { birthDate: '1994-03-12', legalAccepted: true, language: 'en' };
export const OFFER = { amountMinor: 1000, currency: 'VND' };
const TAG = 'touring';

async function createRiders({ context }) {
  const createRider = async (username, fields = {}) => {
    const user = await createUser(context, { username, ...fields });
    return { ...user, photo: await createPhoto(context, user) };
  };
  const { email, birthDate } = OWNER_SECRETS;
  return {
    /** Owns every resource, and is the only admin of the private group. */
    owner: await createRider('owner', { email, birthDate, bio: PUBLISHED_TEXTS.bio }),
    /** In the group and its live ride; has asked to follow the owner, and has made an offer. */
    member: await createRider('member'),
    /** Also in the group and its live ride, and has a direct thread with the owner. */
    blocked: await createRider('blocked'),
    /** Was in the group and its live ride. */
    removedMember: await createRider('removed_member'),
    /** Follows the owner, and has asked to join the group. */
    nonMember: await createRider('non_member'),
    stranger: await createRider('stranger'),
    moderator: await createRider('moderator', { role: 'moderator' }),
    /** Never calls; the target of a request that every caller can make. */
    thirdParty: await createRider('third_party'),
  };
}

async function createGroupContent(
  { context },
  { owner, member, blocked, removedMember, thirdParty },
) {
  const members = [member, blocked, removedMember, thirdParty];
  const {
    id: groupId,
    threadId,
    inviteCode,
  } = await createGroup(context, owner, { visibility: 'private', members });
  const text = `${GROUP_SECRETS.postText} #${GROUP_SECRETS.tag} #${TAG} @owner @stranger @blocked @removed_member`;
  const post = await createPost(context, owner, { groupId, text });
  await createComment(context, owner, post, `${GROUP_SECRETS.commentText} @non_member`);
  await createMessage(context, thirdParty, threadId);
  await createMessage(context, owner, threadId, { body: GROUP_SECRETS.messageBody });
  const plannedEvent = await createPlannedEvent(context, owner, { groupId, ...EVENT_SECRETS });
  const liveRide = await createLiveRide(context, owner, {
    groupId,
    ...EVENT_SECRETS,
    participants: [owner, ...members],
  });
  return {
    groupId,
    threadId,
    code: inviteCode,
    groupPostId: post.id,
    eventId: liveRide.id,
    plannedEventId: plannedEvent.id,
  };
}

async function createRides({ context }, { owner }) {
  await setPrivacy(context, owner, { ridesVisibility: 'public', approveFollowers: true });
  const line = createRideThrough(
    [
      [0, 0],
      [3000, 4000],
    ],
    HOME,
  );
  const createRideId = async (visibility, title) =>
    (await createPublicRide(context, owner, { ...line, visibility, title })).id;
  return {
    rideId: await createRideId('public', PUBLISHED_TEXTS.rideTitle),
    followersRideId: await createRideId('followers', PUBLISHED_TEXTS.rideTitle),
    privateRideId: await createRideId('private', OWNER_SECRETS.privateRideTitle),
  };
}

async function createPosts({ context, callApi }, { owner, member }, { rideId, privateRideId }) {
  const text = `${PUBLISHED_TEXTS.postText} #${TAG} @blocked`;
  await createPost(context, owner, { text, rideId: privateRideId });
  const post = await createPost(context, owner, { text, rideId });
  const comment = await createComment(context, owner, post, PUBLISHED_TEXTS.commentText);
  await callApi(member, postEndpoints.like, { params: { postId: post.id } });
  return { postId: post.id, commentId: comment.id, tag: TAG };
}

async function createListings({ context, callApi }, { owner, member, blocked }) {
  const fields = { title: PUBLISHED_TEXTS.listingTitle, ...snapPosition(HOME) };
  const listing = await createListing(context, owner, fields);
  const reservedListing = await createListing(context, owner, { ...fields, state: 'reserved' });
  const listingThreadId = await createListingThread(context, member, listing);
  const offer = await createMessage(context, member, listingThreadId, { offer: OFFER });
  for (const rider of [member, blocked]) {
    await callApi(rider, listingEndpoints.save, { params: { listingId: listing.id } });
  }
  return {
    listingId: listing.id,
    reservedListingId: reservedListing.id,
    listingThreadId,
    messageId: offer.id,
  };
}

/** Gives the owner a warning, and an open case on a post. */
async function createModerationCases({ context }, { owner, moderator, thirdParty }) {
  const createReportedPost = async () => {
    const target = { targetType: 'post', targetId: (await createPost(context, owner)).id };
    await createReport(context, thirdParty, target);
    return target;
  };
  await createDecision(context, moderator, await createReportedPost(), {
    type: 'warn',
    reason: 'spam',
  });
  const [actionId] = await context.db('moderation_actions').pluck('id');
  return { actionId, caseId: (await findOpenCase(context.db, await createReportedPost())).id };
}

async function createChallenge({ context, callApi, fakes }, endpoint, email) {
  const { body } = await callApi(null, endpoint, {
    body: { ...CONSENT, email, password: TEST_PASSWORD },
  });
  await waitForDueJobs(context);
  const [mail] = fakes.smtp.listMessages(email);
  return { ...body, code: mail.text.match(/\d{6}/)[0] };
}

/** Runs last, so that the removal and the block must withdraw what those riders could already see. */
async function createRelationships({ context, callApi }, riders, { groupId }) {
  const { owner, member, blocked, removedMember, nonMember } = riders;
  const directThreadId = await createDirectThread(context, owner, blocked);
  await createFollow(context, nonMember, owner);
  await createFollow(context, blocked, owner);
  await callApi(member, relationshipEndpoints.follow, { params: { userId: owner.id } });
  await waitForDueJobs(context);
  await callApi(nonMember, membershipEndpoints.join, { params: { groupId } });
  await callApi(owner, membershipEndpoints.changeMember, {
    params: { groupId, userId: removedMember.id },
    body: { action: 'remove' },
  });
  await callApi(owner, relationshipEndpoints.block, { params: { userId: blocked.id } });
  return { directThreadId };
}

/** Creates one resource of every kind. A key that names a path parameter is its default value. */
export async function createScenario(server) {
  const { context, callApi, fakes } = server;
  const riders = await createRiders(server);
  const { owner, thirdParty } = riders;
  const privateData = await createPrivateData(server, owner);
  const group = await createGroupContent(server, riders);
  const rides = await createRides(server, riders);
  await insertSession(context.db, owner.id, context.clock.now());
  return {
    riders,
    userId: owner.id,
    mediaId: owner.photo.id,
    photoUrl: signPhotoUrl(context, owner.photo),
    mapRegion: (await callApi(owner, mapRegionEndpoints.list)).body.items[0],
    signUp: await createChallenge(server, authEndpoints.signUp, 'new@kelok.test'),
    passwordReset: await createChallenge(
      server,
      authEndpoints.requestPasswordReset,
      thirdParty.email,
    ),
    google: await fakes.identity.issueTokens('google', { sub: '1', email: 'google@kelok.test' }),
    ...privateData,
    ...group,
    ...rides,
    ...(await createPosts(server, riders, rides)),
    ...(await createListings(server, riders)),
    ...(await createModerationCases(server, riders)),
    ...(await createRelationships(server, riders, group)),
  };
}
