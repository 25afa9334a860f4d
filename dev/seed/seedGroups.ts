import type { ServerContext } from '@kelok/server/context';
import { changeMember, joinGroup } from '@kelok/server/features/groups/membershipService';

import { createPastContext } from './createPastContext';
import { addGroupMember, createGroup } from './factories/groups';
import { createSeedPhoto } from './factories/photos';
import { createMessage } from './factories/threads';
import { SAMPLE_GROUPS, type SampleGroup } from './sampleGroups';
import { seedPost } from './seedPosts';
import type { SeededRiders } from './seedRiders';

const GROUP_AGE_HOURS = 2000;
const INVITATION_AGE_HOURS = 2;
const REQUEST_AGE_HOURS = 9;

async function seedGroup(
  context: ServerContext,
  riders: SeededRiders,
  { fields, cover, invitees = [], requesters = [], posts, messages = [], ...sample }: SampleGroup,
): Promise<void> {
  const founder = riders[sample.founder];
  const members = sample.members.map((username) => riders[username]);
  const coverId = cover ? (await createSeedPhoto(context, founder, cover)).id : null;
  const group = await createGroup(createPastContext(context, GROUP_AGE_HOURS), founder, {
    ...fields,
    coverId,
  });
  const groupId = group.id;

  for (const [index, member] of members.entries()) {
    await addGroupMember(createPastContext(context, GROUP_AGE_HOURS - index - 1), group, member);
  }
  for (const username of invitees) {
    const invitee = { groupId, userId: riders[username].id };
    await changeMember(
      createPastContext(context, INVITATION_AGE_HOURS),
      founder.id,
      invitee,
      'invite',
    );
  }
  for (const username of requesters) {
    const requester = { groupId, userId: riders[username].id };
    await joinGroup(createPastContext(context, REQUEST_AGE_HOURS), requester);
  }
  for (const post of posts) {
    await seedPost(context, riders, post, { id: groupId, members: [founder, ...members] });
  }
  for (const [ageHours, sender, body] of messages) {
    await createMessage(createPastContext(context, ageHours), riders[sender], group.threadId, {
      body,
    });
  }
}

export async function seedGroups(context: ServerContext, riders: SeededRiders): Promise<void> {
  for (const sample of SAMPLE_GROUPS) await seedGroup(context, riders, sample);
}
