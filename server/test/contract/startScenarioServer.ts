import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, vi } from 'vitest';

import { writeSampleRegion } from '../../../dev/maps/writeSampleRegion';
import { relayPositions } from '../../src/features/events/relayPositions';
import { startTestServer } from '../startTestServer';
import { createScenario } from './createScenario';
import { getOperation } from './operations';
import { createSampleRequests } from './sampleRequests';
import { sendRequest } from './sendRequest';
import { takeDatabaseSnapshot } from './takeDatabaseSnapshot';
import { waitForDueJobs } from './waitForDueJobs';

export const CALLER_NAMES = [
  'anonymous',
  'stranger',
  'blocked',
  'nonMember',
  'removedMember',
  'member',
  'suspended',
  'banned',
  'owner',
  'moderator',
];

/** These callers are the owner under a sanction, so that nothing but the sanction refuses them. */
const SANCTIONS = {
  suspended: { status: 'suspended', suspendedUntil: new Date('2999-01-01') },
  banned: { status: 'banned', suspendedUntil: null },
};

/**
 * Starts a server with the rows of `createScenario`. From then on it records jobs, socket events
 * and rate limits instead of applying them, so that no request has an effect on the next.
 */
export async function startScenarioServer() {
  const regionDirectory = await mkdtemp(join(tmpdir(), 'kelok-regions-'));
  afterAll(() => rm(regionDirectory, { recursive: true }));
  await writeSampleRegion(regionDirectory, 'Hai Van', { minByteCount: 0 });
  const server = await startTestServer({ MAP_REGION_DIRECTORY: regionDirectory });
  const { context, url } = server;
  const scenario = await createScenario(server);
  const { owner } = scenario.riders;

  await waitForDueJobs(context);
  await context.jobs.stop();
  const enqueueJob = vi.spyOn(context.jobs, 'enqueue').mockResolvedValue();
  vi.spyOn(context.jobs, 'enqueueAfterCommit').mockImplementation(enqueueJob);
  const consumeLimit = vi.spyOn(context.rateLimiter, 'consume').mockResolvedValue();
  const addPosition = vi.spyOn(context.positionBatcher, 'addItem').mockReturnValue();
  const publishEvent = vi.spyOn(context.realtime, 'publish').mockReturnValue();
  const snapshot = await takeDatabaseSnapshot(context.db);

  async function runWithSanction(sanction, run) {
    if (!sanction) return run();
    const buildOwnerQuery = () => context.db('users').where({ id: owner.id });
    const previousStatus = await buildOwnerQuery().first(Object.keys(sanction));
    await buildOwnerQuery().update(sanction);
    return run().finally(() => buildOwnerQuery().update(previousStatus));
  }

  function getRider(callerName) {
    return SANCTIONS[callerName] ? owner : (scenario.riders[callerName] ?? null);
  }

  function createSample(rowName, callerName) {
    const sample = createSampleRequests(scenario, getRider(callerName))[rowName];
    const paramNames = Object.keys(getOperation(rowName).params?.shape ?? {});
    const params = paramNames.map((name) => [name, sample?.params?.[name] ?? scenario[name]]);
    return { query: {}, ...sample, params: Object.fromEntries(params) };
  }

  /** Returns the response, with the jobs, socket events and rate limits that the request caused. */
  async function callOperation(rowName, callerName, request = createSample(rowName, callerName)) {
    vi.clearAllMocks();
    const rider = getRider(callerName);
    const response = await runWithSanction(SANCTIONS[callerName], () =>
      sendRequest(url, rider, getOperation(rowName), request),
    );
    for (const [, position] of addPosition.mock.calls) await relayPositions(context, [position]);
    const deliveries = publishEvent.mock.calls.flatMap(([, userIds, event]) =>
      Object.entries(scenario.riders)
        .filter(([, { id }]) => userIds.includes(id) && id !== rider?.id)
        .map(([recipientName]) => ({ recipientName, event })),
    );
    return {
      ...response,
      deliveries,
      jobNames: enqueueJob.mock.calls.map(([, { name }]) => name),
      rateLimits: consumeLimit.mock.calls.map(([limit]) => limit),
    };
  }

  return { url, snapshot, createSample, callOperation };
}
