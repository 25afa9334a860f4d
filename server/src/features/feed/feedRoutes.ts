import { commentEndpoints, postEndpoints, postListEndpoints, resolveLanguage } from '@kelok/core';

import { defineRoute } from '../../http/defineRoute';
import { listComments } from './commentQueries';
import { deleteComment, publishComment, updateComment } from './commentService';
import { setPostLiked } from './likeService';
import { listMentioningPosts } from './mentionList';
import { listFeed, listRiderPosts, listTagPosts } from './postLists';
import { deletePost, getPost, publishPost, updatePost } from './postService';
import { renderPostPage } from './renderPostPage';
import { searchTags } from './tagQueries';

export const feedRoutes = [
  defineRoute(postEndpoints.create, 'contributor', (context, { viewer, body }) =>
    publishPost(context, viewer.id, body),
  ),
  defineRoute(postEndpoints.get, 'signedIn', (context, { viewer, params }) =>
    getPost(context, viewer.id, params.postId),
  ),
  defineRoute(postEndpoints.update, 'contributor', (context, { viewer, params, body }) =>
    updatePost(context, viewer.id, params.postId, body),
  ),
  defineRoute(postEndpoints.delete, 'signedIn', (context, { viewer, params }) =>
    deletePost(context, viewer.id, params.postId),
  ),
  defineRoute(postEndpoints.openPage, 'public', async (_context, { params, request, response }) => {
    const language = resolveLanguage(request.acceptsLanguages());
    response.type('html').send(renderPostPage(params.postId, language));
  }),
  defineRoute(postEndpoints.like, 'contributor', (context, { viewer, params }) =>
    setPostLiked(context, viewer.id, params.postId, true),
  ),
  defineRoute(postEndpoints.unlike, 'signedIn', (context, { viewer, params }) =>
    setPostLiked(context, viewer.id, params.postId, false),
  ),

  defineRoute(commentEndpoints.list, 'signedIn', (context, { viewer, params, query }) =>
    listComments(context, viewer.id, params.postId, query),
  ),
  defineRoute(commentEndpoints.create, 'contributor', (context, { viewer, params, body }) =>
    publishComment(context, viewer.id, { ...params, ...body }),
  ),
  defineRoute(commentEndpoints.update, 'contributor', (context, { viewer, params, body }) =>
    updateComment(context, viewer.id, params.commentId, body.text),
  ),
  defineRoute(commentEndpoints.delete, 'signedIn', (context, { viewer, params }) =>
    deleteComment(context, viewer.id, params.commentId),
  ),

  defineRoute(postListEndpoints.listFeed, 'signedIn', (context, { viewer, query }) =>
    listFeed(context, viewer.id, query),
  ),
  defineRoute(postListEndpoints.listByRider, 'signedIn', (context, { viewer, params, query }) =>
    listRiderPosts(context, viewer.id, params.userId, query),
  ),
  defineRoute(postListEndpoints.listByMention, 'signedIn', (context, { viewer, params, query }) =>
    listMentioningPosts(context, viewer.id, params.userId, query),
  ),
  defineRoute(postListEndpoints.listByTag, 'signedIn', (context, { viewer, params, query }) =>
    listTagPosts(context, viewer.id, params.tag, query),
  ),
  defineRoute(postListEndpoints.searchTags, 'signedIn', async ({ db }, { viewer, query }) => ({
    items: await searchTags(db, viewer.id, query.text),
  })),
];
