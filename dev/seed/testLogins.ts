export const TEST_PASSWORD = 'ride-safe-123';

/** The seeded accounts that the start-up message and the panel list. */
export const TEST_LOGINS = [
  { email: 'an_tren_deo@kelok.test', description: 'rider in Da Nang' },
  { email: 'linh_danang@kelok.test', description: 'a second rider' },
  { email: 'moderator@kelok.test', description: 'moderator; the queue is in Settings' },
];
