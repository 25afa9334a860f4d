import type { Knex } from 'knex';

import { isFollowedBy, isVisibleRider } from '../visibility/visibilityConditions';
import { selectListedRiders } from './listedRiders';

const SUGGESTION_COUNT = 10;

/**
 * Bounded samples of three sources, by descending weight: whom the viewer's followees follow, who
 * was followed lately, and who joined lately, which is all that a new community has.
 */
const CANDIDATES_SQL = `
  select id, sum(weight) as score from (
    select indirect."followeeId" as id, 10 as weight
    from (select "followeeId" from follows
      where "followerId" = ? order by "createdAt" desc limit 30) direct,
    lateral (select "followeeId" from follows
      where "followerId" = direct."followeeId" order by "createdAt" desc limit 10) indirect
    union all (select "followeeId", 1 from follows order by "createdAt" desc limit 200)
    union all (select id, 0 from users order by "createdAt" desc limit 30)
  ) samples group by id`;

/** Riders of the viewer's own town come first. Staff and sanctioned riders are not promoted. */
export function buildSuggestedRidersQuery(db: Knex, viewerId: string): Knex.QueryBuilder {
  return selectListedRiders(db, viewerId)
    .with('candidates', db.raw(CANDIDATES_SQL, [viewerId]))
    .join('candidates', 'candidates.id', 'users.id')
    .where({ 'users.role': 'rider', 'users.status': 'active' })
    .whereNot('users.id', viewerId)
    .whereNot(isFollowedBy(viewerId, 'users.id'))
    .where(isVisibleRider(viewerId, 'users.id'))
    .orderByRaw(
      `lower(users."locationText") =
        (select nullif(lower(viewer."locationText"), '') from users viewer where viewer.id = ?) desc,
      candidates.score desc, users.id`,
      [viewerId],
    )
    .limit(SUGGESTION_COUNT);
}
