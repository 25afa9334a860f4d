export const moderationQueryKeys = {
  queue: ['moderation', 'queue'],
  actions: ['moderation', 'actions'],
  ownSanctions: ['moderation', 'ownSanctions'],
};
