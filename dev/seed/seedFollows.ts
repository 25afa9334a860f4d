import type { ServerContext } from '@kelok/server/context';

import { createFollow, createFollowRequest, setPrivacy } from './factories/relationships';
import type { SeededRiders, SeededUsername } from './seedRiders';

const FOLLOWS: [follower: SeededUsername, followees: SeededUsername[]][] = [
  ['an_tren_deo', ['linh_danang', 'minh_cb500', 'ploy_cnx', 'budi_minang']],
  ['linh_danang', ['an_tren_deo', 'minh_cb500', 'ploy_cnx', 'sari_vespa']],
  ['minh_cb500', ['an_tren_deo', 'linh_danang', 'jun_rizal']],
  ['ploy_cnx', ['an_tren_deo', 'linh_danang', 'aina_kl']],
  ['budi_minang', ['an_tren_deo', 'sari_vespa', 'aina_kl', 'minh_cb500']],
  ['sari_vespa', ['an_tren_deo', 'budi_minang', 'linh_danang']],
  ['jun_rizal', ['minh_cb500', 'ploy_cnx']],
  ['aina_kl', ['budi_minang', 'ploy_cnx']],
];

export async function seedFollows(context: ServerContext, riders: SeededRiders): Promise<void> {
  for (const [follower, followees] of FOLLOWS) {
    for (const followee of followees)
      await createFollow(context, riders[follower], riders[followee]);
  }
  await setPrivacy(context, riders.sari_vespa, { approveFollowers: true });
  await createFollowRequest(context, riders.jun_rizal, riders.sari_vespa);
  await createFollowRequest(context, riders.aina_kl, riders.sari_vespa);
}
