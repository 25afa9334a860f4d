import type { Knex } from 'knex';

import { isVisibleContent, type Condition } from '../visibility/visibilityConditions';

/** The one rule for who sees a row of `posts`. Lists, writes, reports and notifications use it. */
export function isVisiblePost(viewerId: string | Knex.Raw): Condition {
  return isVisibleContent(viewerId, 'posts.authorId', 'posts.hidden');
}

/** For a row of `comments` whose post is known to be visible. */
export function isVisibleComment(viewerId: string | Knex.Raw): Condition {
  return isVisibleContent(viewerId, 'comments.authorId', 'comments.hidden');
}
