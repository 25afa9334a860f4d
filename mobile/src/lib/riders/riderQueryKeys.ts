export const riderQueryKeys = {
  all: ['riders'],
  /** Every query under this key holds pages of `ListedRider`. */
  lists: ['riders', 'list'],
  search: (text: string) => ['riders', 'list', 'search', text],
  suggested: ['riders', 'list', 'suggested'],
  followers: (userId: string) => ['riders', 'list', 'followers', userId],
  following: (userId: string) => ['riders', 'list', 'following', userId],
  requests: ['riders', 'list', 'requests'],
  blocked: ['riders', 'list', 'blocked'],
  profile: (userId: string) => ['riders', 'profile', userId],
};
