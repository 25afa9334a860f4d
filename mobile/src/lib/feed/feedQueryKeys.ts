export const feedQueryKeys = {
  all: ['feed'],
  /** Every query under this key holds pages of `Post`. */
  lists: ['feed', 'list'],
  home: ['feed', 'list', 'home'],
  byRider: (userId: string) => ['feed', 'list', 'rider', userId],
  byMention: (userId: string) => ['feed', 'list', 'mention', userId],
  byTag: (tag: string) => ['feed', 'list', 'tag', tag],
  post: (postId: string) => ['feed', 'post', postId],
  commentLists: ['feed', 'comments'],
  comments: (postId: string) => ['feed', 'comments', postId],
  tagSearch: (text: string) => ['feed', 'tagSearch', text],
};
