import type { Knex } from 'knex';

import { isVisibleRider } from '../visibility/visibilityConditions';
import { selectListedRiders } from './listedRiders';

const RESULT_COUNT = 20;
/** A trigram index cannot serve shorter text, which therefore matches as a prefix only. */
const SUBSTRING_TEXT_PATTERN = /[a-z0-9]{3}/;

/** Maps a name as a keyboard writes it, such as "@Linh Đà", to the alphabet of usernames. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll('đ', 'd')
    .replace(/^@\s*/, '')
    .replace(/\s+/g, '_');
}

/** Each source of candidates has its own limit, so the cost does not grow with the match count. */
export function buildRiderSearchQuery(
  db: Knex,
  viewerId: string,
  typedText: string,
): Knex.QueryBuilder {
  const text = normalizeSearchText(typedText);
  const escapedText = text.replace(/[\\%_]/g, '\\$&');
  const prefixPattern = `${escapedText}%`;
  const substringPattern = `%${escapedText}%`;

  const followedMatches = db('follows')
    .join('users', 'users.id', 'follows.followeeId')
    .where('follows.followerId', viewerId)
    .whereLike('users.username', substringPattern)
    .orderBy('follows.createdAt', 'desc');
  const prefixMatches = db('users')
    .whereRaw('username collate "C" like ?', [prefixPattern])
    .orderByRaw('username collate "C"');
  const substringMatches = db('users').whereLike('username', substringPattern);

  const sources = [followedMatches];
  if (text !== '') sources.push(prefixMatches);
  if (SUBSTRING_TEXT_PATTERN.test(text)) sources.push(substringMatches);
  const candidateIds = sources.map((source) =>
    source
      .whereNot('users.id', viewerId)
      .where(isVisibleRider(viewerId, 'users.id'))
      .select('users.id')
      .limit(RESULT_COUNT),
  );

  return selectListedRiders(db, viewerId)
    .leftJoin('follows', {
      'follows.followeeId': 'users.id',
      'follows.followerId': db.raw('?', [viewerId]),
    })
    .whereIn('users.id', db.unionAll(candidateIds, true))
    .orderByRaw('username <> ?, follows."followerId" is null, username not like ?, username', [
      text,
      prefixPattern,
    ])
    .limit(RESULT_COUNT);
}
