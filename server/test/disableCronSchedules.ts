import PgBoss from 'pg-boss';

/**
 * A schedule follows the real clock, so its job would race with a test that has moved the fake
 * one. Tests call the job's `handleJob` instead.
 */
export function disableCronSchedules() {
  PgBoss.prototype.schedule = async () => undefined;
}
