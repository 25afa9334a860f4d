import { groupEndpoints, membershipEndpoints } from '@kelok/core';

import { createGroup } from '../../../../../dev/seed/factories/groups';
import { createUser } from '../../../../../dev/seed/factories/users';
import { startTestServer } from '../../../../test/startTestServer';

export async function startGroupServer() {
  const server = await startTestServer();
  const { context, callApi } = server;
  return {
    ...server,

    /** A group of an admin and a member, and a rider outside it. */
    async createScenario(visibility = 'private') {
      const admin = await createUser(context);
      const member = await createUser(context);
      const outsider = await createUser(context);
      const group = await createGroup(context, admin, { visibility, members: [member] });
      return { admin, member, outsider, group, params: { groupId: group.id } };
    },

    async getGroup(viewer, group) {
      return (await callApi(viewer, groupEndpoints.get, { params: { groupId: group.id } })).body;
    },

    changeMember(admin, group, rider, action) {
      const params = { groupId: group.id, userId: rider.id };
      return callApi(admin, membershipEndpoints.changeMember, { params, body: { action } });
    },
  };
}
