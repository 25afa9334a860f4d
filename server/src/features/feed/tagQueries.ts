import { extractHashtags, MAX_TAG_POST_COUNT, type TagSummary } from '@kelok/core';
import type { Knex } from 'knex';

import { isVisiblePost } from './postVisibility';

const RESULT_COUNT = 20;
/** Popular tags are those of this many of the newest posts. */
const RECENT_POST_COUNT = 300;

export async function replacePostTags(
  transaction: Knex.Transaction,
  { id: postId, text, createdAt }: { id: string; text: string; createdAt: Date },
): Promise<void> {
  const rows = extractHashtags(text).map((tag) => ({ postId, tag, createdAt }));
  await transaction('post_tags').where({ postId }).delete();
  if (rows.length > 0) await transaction('post_tags').insert(rows);
}

/** Steps through the index from one distinct tag to the next, so a tag's post count costs nothing. */
function selectTagsByPrefix(db: Knex, prefix: string): Knex.Raw {
  return db.raw(
    `with recursive matches as (
       select normalize_search_text(:prefix) collate "C" as "searchKey", null::text as tag
       union all
       select following.* from matches, lateral (
         select "searchKey", tag from post_tags
         where "searchKey" > matches."searchKey" order by "searchKey" limit 1
       ) following
       where starts_with(following."searchKey", normalize_search_text(:prefix))
     )
     select tag from matches where tag is not null limit :limit`,
    { prefix, limit: RESULT_COUNT },
  );
}

function selectPopularTags(db: Knex, viewerId: string): Knex.QueryBuilder {
  const recentPostIds = db('posts')
    .where(isVisiblePost(viewerId))
    .orderBy('createdAt', 'desc')
    .limit(RECENT_POST_COUNT)
    .select('id');
  return db('post_tags')
    .whereIn('postId', recentPostIds)
    .groupBy('tag')
    .orderByRaw('count(*) desc, tag')
    .limit(RESULT_COUNT)
    .select('tag');
}

/** Returns only tags that have a post which the viewer can see. */
export async function searchTags(db: Knex, viewerId: string, text: string): Promise<TagSummary[]> {
  const prefix = text.replace(/[\s\u200B]/g, '');
  const visiblePosts = db('post_tags')
    .join('posts', 'posts.id', 'post_tags.postId')
    .where('post_tags.tag', db.ref('candidates.tag'))
    .where(isVisiblePost(viewerId))
    .orderBy('post_tags.createdAt', 'desc')
    .limit(MAX_TAG_POST_COUNT)
    .select('posts.id');
  return db('candidates')
    .with('candidates', prefix ? selectTagsByPrefix(db, prefix) : selectPopularTags(db, viewerId))
    .crossJoin(
      db.raw('lateral (select count(*)::int as "postCount" from ? visible) counted', [
        visiblePosts,
      ]),
    )
    .where('postCount', '>', 0)
    .orderByRaw('"postCount" desc, tag')
    .select<TagSummary[]>('tag', 'postCount');
}
