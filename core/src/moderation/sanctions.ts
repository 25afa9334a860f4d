import { millisecondsInHour } from 'date-fns/constants';

import type { Account } from '../account/accountContract';

export const SUSPENSION_DAYS = 7;
const REVIEW_TARGET_HOURS = 24;

/** Ordered from the lightest to the heaviest. */
export const SANCTION_TYPES = ['warn', 'suspend', 'ban'] as const;
export type SanctionType = (typeof SANCTION_TYPES)[number];

export interface Standing {
  status: Account['status'];
  suspendedUntil: Date | null;
}

interface Sanction {
  type: SanctionType;
  /** The end of a suspension; null for the other types. */
  expiresAt: Date | null;
}

/** Returns the heavier of `standing` and what `sanction` gives at `now`. */
export function applySanction(standing: Standing, sanction: Sanction, now: Date): Standing {
  if (standing.status === 'banned' || sanction.type === 'ban') {
    return { status: 'banned', suspendedUntil: null };
  }
  const endMs = Math.max(
    standing.suspendedUntil?.getTime() ?? 0,
    sanction.expiresAt?.getTime() ?? 0,
  );
  if (endMs > now.getTime()) return { status: 'suspended', suspendedUntil: new Date(endMs) };
  const isWarned = standing.status === 'warned' || sanction.type === 'warn';
  return { status: isWarned ? 'warned' : 'active', suspendedUntil: null };
}

export function calculateStanding(sanctions: readonly Sanction[], now: Date): Standing {
  return sanctions.reduce<Standing>(
    (standing, sanction) => applySanction(standing, sanction, now),
    {
      status: 'active',
      suspendedUntil: null,
    },
  );
}

export function isReviewOverdue(filedAt: string, nowMs: number): boolean {
  return nowMs - Date.parse(filedAt) > REVIEW_TARGET_HOURS * millisecondsInHour;
}
