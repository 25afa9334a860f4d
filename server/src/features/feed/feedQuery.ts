import type { Knex } from 'knex';

import { applyPageBounds, createPageTemplate, type PageBounds } from '../../db/pagination';
import { NEWEST_POST_FIRST, selectPostColumns, type PostRow } from './postQueries';
import { isVisiblePost } from './postVisibility';

/** Enough to fill a page for a rider whose followed authors write 1% of all posts. */
const SCANNED_POST_COUNT = 3000;

function selectNewestPosts(db: Knex, bounds: PageBounds): Knex.QueryBuilder {
  return applyPageBounds(db('posts'), NEWEST_POST_FIRST, bounds).select(
    'posts.id',
    'posts.createdAt',
    'posts.authorId',
    'posts.groupId',
  );
}

/**
 * Gives the `PostRow`s of one feed page. A rider who follows many fills the page
 * from a bounded scan of everyone's newest posts. Only if that falls short is each followed author
 * and group looked up, which is cheap for a rider who follows few. Neither plan depends on statistics.
 */
function buildFeedQuery(
  db: Knex,
  viewerId: string,
  { after, rowCount }: PageBounds,
): Knex.QueryBuilder {
  const selectCandidates = (): Knex.QueryBuilder =>
    selectNewestPosts(db, { after, rowCount }).where(isVisiblePost(viewerId));

  const authors = db.raw(
    'select "followeeId" as id from follows where "followerId" = ? union all select ?::uuid',
    [viewerId, viewerId],
  );
  const ownGroups = db('group_members')
    .where({ userId: viewerId, state: 'active' })
    .select('groupId as id');
  const scannedIds = db
    .from(selectNewestPosts(db, { after, rowCount: SCANNED_POST_COUNT }).as('newest'))
    // `is true` makes this a hashed filter, which keeps the index order and stops at the limit.
    .whereRaw(
      '(newest."authorId" in (select id from authors) or newest."groupId" in (select id from own_groups)) is true',
    )
    .orderByRaw('"createdAt" desc, id desc')
    .limit(2 * rowCount)
    .select('id');
  const scanned = selectCandidates().whereRaw('posts.id = any(array?)', [scannedIds]);
  const lookUpPosts = (sourceTable: string, postColumn: string): Knex.QueryBuilder =>
    db({ source: sourceTable })
      .crossJoin(
        db.raw('lateral ? candidate', [selectCandidates().where(postColumn, db.ref('source.id'))]),
      )
      .whereRaw('(select count(*) from scanned) < ?', [rowCount])
      .select('candidate.*');
  const lookedUp = [
    lookUpPosts('authors', 'posts.authorId'),
    lookUpPosts('own_groups', 'posts.groupId'),
  ];

  const pageIds = db
    .from(db.union([db('scanned'), ...lookedUp], true).as('candidates'))
    .orderByRaw('"createdAt" desc, id desc')
    .limit(rowCount)
    .select('id');
  return db('posts')
    .with('authors', authors)
    .with('own_groups', ownGroups)
    .with('scanned', scanned)
    .whereRaw('posts.id = any(array?)', [pageIds])
    .select(selectPostColumns(db, viewerId));
}

export const fetchFeedPage = createPageTemplate<{ viewerId: string }, PostRow>(
  NEWEST_POST_FIRST,
  (db, { viewerId }, bounds) => buildFeedQuery(db, viewerId, bounds),
);
