export const chatQueryKeys = {
  threads: ['chat', 'threads'],
  unreadCount: ['chat', 'unreadCount'],
  conversations: ['chat', 'conversation'],
  conversation: (threadId: string) => ['chat', 'conversation', threadId],
  directThread: (userId: string) => ['chat', 'directThread', userId],
};
