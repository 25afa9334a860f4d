import { encodePolyline } from '@kelok/core';

export const HOME = { lat: 13.71234, lng: 100.54321 };

/** Values of the owner that no other caller may receive. */
export const OWNER_SECRETS = {
  email: 'owner-address@kelok.test',
  birthDate: '1987-11-23',
  contactName: 'Contact of the owner',
  contactPhone: '+66817654321',
  zoneName: 'Zone of the owner',
  serviceDescription: 'Service of the owner',
  privateRideTitle: 'Private ride of the owner',
  homeLatitude: String(HOME.lat),
  homePolyline: JSON.stringify(encodePolyline([HOME])).slice(1, -1),
};

/** What the owner wrote in the private group. */
export const GROUP_SECRETS = {
  postText: 'Post in the private group',
  tag: 'privategrouptag',
  commentText: 'Comment in the private group',
  messageBody: 'Message in the private group',
};

/** An event belongs to its group, so a block between two members does not hide it. */
export const EVENT_SECRETS = { title: 'Event of the private group', meetText: 'Private car park' };

/** What the owner shows to every rider but a blocked one. */
export const PUBLISHED_TEXTS = {
  bio: 'Bio of the owner',
  postText: 'Public post of the owner',
  commentText: 'Public comment of the owner',
  rideTitle: 'Public ride of the owner',
  listingTitle: 'Listing of the owner',
};

const OWNERS = ['owner', 'suspended'];
const AUDIENCES = new Map([
  [OWNER_SECRETS, OWNERS],
  [GROUP_SECRETS, [...OWNERS, 'member']],
  [EVENT_SECRETS, [...OWNERS, 'member', 'blocked']],
  [PUBLISHED_TEXTS, [...OWNERS, 'member', 'stranger', 'nonMember', 'removedMember', 'moderator']],
]);

export function listForbiddenValues(callerName) {
  return [...AUDIENCES].flatMap(([values, audience]) =>
    audience.includes(callerName) ? [] : Object.values(values),
  );
}
