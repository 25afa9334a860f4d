import type { ServerContext } from '@kelok/server/context';
import { subHours } from 'date-fns';

/** Returns `context` with a clock that is stopped `ageHours` in the past. */
export function createPastContext(context: ServerContext, ageHours: number): ServerContext {
  const time = subHours(context.clock.now(), ageHours);
  return { ...context, clock: { now: () => time } };
}
