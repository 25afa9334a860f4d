import { groupEndpoints } from '@kelok/core';
import { expect, test } from 'vitest';

import { createDecision, createReport } from '../../../../../dev/seed/factories/reports';
import { createUser } from '../../../../../dev/seed/factories/users';
import { findOpenCase } from '../../moderation/reportQueries';
import { startGroupServer } from './startGroupServer';

const { context, callApi, changeMember, createScenario, getGroup, listIds } =
  await startGroupServer();

async function createReportScenario() {
  const scenario = await createScenario('public');
  const { admin, outsider, group, params } = scenario;
  const name = `Club ${admin.username}`;
  const setDescription = (editor, description) =>
    callApi(editor, groupEndpoints.update, {
      params,
      body: { name, description, locationText: '', visibility: 'public', coverId: null },
    });
  await setDescription(admin, 'Street races');
  const target = { targetType: 'group', targetId: group.id };
  return {
    ...scenario,
    target,
    setDescription,
    async hideGroup() {
      for (let count = 0; count < 3; count++)
        await createReport(context, await createUser(context), target);
    },
    searchGroups: () => listIds(outsider, groupEndpoints.search, { query: { text: name } }),
  };
}

test('a report is about the admin who last changed the text', async () => {
  const { admin, member, outsider, group, target, setDescription } = await createReportScenario();
  await changeMember(admin, group, member, 'promote');
  await setDescription(member, 'Stolen parts');
  await setDescription(admin, 'Stolen parts');

  await createReport(context, outsider, target);

  expect(await findOpenCase(context.db, target)).toMatchObject({
    authorId: member.id,
    snapshots: [{ text: expect.stringContaining('Stolen parts') }],
  });
});

test('three reports take a group out of search', async () => {
  const { group, hideGroup, searchGroups } = await createReportScenario();

  await hideGroup();

  expect(await searchGroups()).not.toContain(group.id);
});

test.each([
  ['outsider', ''],
  ['member', 'Street races'],
])("a hidden group's description for the %s is %j", async (viewerName, description) => {
  const scenario = await createReportScenario();

  await scenario.hideGroup();

  expect(await getGroup(scenario[viewerName], scenario.group)).toMatchObject({
    hidden: true,
    description,
  });
});

test('an edit does not restore a group whose case is open', async () => {
  const { admin, group, hideGroup, setDescription, searchGroups } = await createReportScenario();
  await hideGroup();

  await setDescription(admin, 'Coffee rides');

  expect(await searchGroups()).not.toContain(group.id);
});

test('an edit restores a group after a warning', async () => {
  const { admin, outsider, group, target, setDescription, searchGroups } =
    await createReportScenario();
  await createReport(context, outsider, target);
  const moderator = await createUser(context, { role: 'moderator' });
  await createDecision(context, moderator, target, { type: 'warn', reason: 'dangerous' });

  await setDescription(admin, 'Coffee rides');

  expect(await searchGroups()).toContain(group.id);
});
