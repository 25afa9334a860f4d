import {
  alertRequestSchema,
  COUNTDOWN_DURATION_MS,
  hasValidPosition,
  isFreshPosition,
  MAX_ALERT_AGE_MS,
  safetyAlertSchema,
  type AlertFacts,
  type AlertPosition,
  type AlertRequest,
  type LocationFix,
} from '@kelok/core';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { getUtcOffsetMinutes } from '@/lib/calendarDates';

const RETRY_INTERVAL_MS = 5000;
const COUNTING_INTERVAL_MS = 15_000;
const POLLING_PHASES = [
  { untilMs: 2 * 60_000, intervalMs: 1500 },
  { untilMs: 60 * 60_000, intervalMs: 30_000 },
];

export const localAlertSchema = alertRequestSchema
  .pick({ id: true, kind: true, state: true })
  .extend({
    createdAtMs: z.number(),
    stateChangedAtMs: z.number(),
    position: z.object({ lat: z.number(), lng: z.number(), locatedAtMs: z.number() }).nullable(),
    /** When the server first acknowledged the current `state`. */
    confirmedAtMs: z.number().nullable(),
    /** The server's latest reply. */
    report: safetyAlertSchema.nullable(),
    hasRequestFailed: z.boolean(),
    /** Contacts for whom the rider opened the composer, and who may therefore be worried. */
    composedNumbers: z.array(z.string()),
    isHidden: z.boolean(),
  });
export type LocalAlert = z.infer<typeof localAlertSchema>;

export function convertFixToPosition(fix: LocationFix | null): AlertPosition | null {
  return fix && hasValidPosition(fix) ? { lat: fix.lat, lng: fix.lng, locatedAtMs: fix.t } : null;
}

export function createLocalAlert(
  kind: LocalAlert['kind'],
  position: AlertPosition | null,
  nowMs: number,
): LocalAlert {
  return {
    id: randomUUID(),
    kind,
    state: kind === 'crash' ? 'counting' : 'sending',
    createdAtMs: nowMs,
    stateChangedAtMs: nowMs,
    position,
    confirmedAtMs: null,
    report: null,
    hasRequestFailed: false,
    composedNumbers: [],
    isHidden: false,
  };
}

export function getDeadlineMs({ createdAtMs }: LocalAlert): number {
  return createdAtMs + COUNTDOWN_DURATION_MS;
}

/** Once contacts have a fresh position, the alert does not go on tracking the rider. */
export function needsPosition({ state, report, position, createdAtMs }: LocalAlert): boolean {
  if (state === 'cancelled') return false;
  return report?.state !== 'sent' || !isFreshPosition(position, createdAtMs);
}

/** Clamped, because a wrong clock must not make the server refuse an alert. */
function getAgeMs(timeMs: number, nowMs: number): number {
  return Math.min(MAX_ALERT_AGE_MS, Math.max(0, nowMs - timeMs));
}

export function createReportedPosition(
  position: AlertPosition | null,
  nowMs: number,
): AlertRequest['position'] {
  if (!position) return null;
  return { lat: position.lat, lng: position.lng, ageMs: getAgeMs(position.locatedAtMs, nowMs) };
}

export function createAlertRequest(alert: LocalAlert, nowMs: number): AlertRequest {
  const { id, kind, state, createdAtMs, position } = alert;
  return {
    id,
    kind,
    test: false,
    state,
    ageMs: getAgeMs(createdAtMs, nowMs),
    position: createReportedPosition(position, nowMs),
    utcOffsetMinutes: getUtcOffsetMinutes(createdAtMs),
  };
}

export function createAlertFacts(
  { createdAtMs, position }: LocalAlert,
  username: string,
): AlertFacts {
  return {
    username,
    test: false,
    createdAtMs,
    position,
    utcOffsetMinutes: getUtcOffsetMinutes(createdAtMs),
  };
}

/** Returns the time between two requests for `alert`, or Infinity when it needs no more. */
export function getRequestIntervalMs({ state, confirmedAtMs }: LocalAlert, nowMs: number): number {
  if (confirmedAtMs === null) return RETRY_INTERVAL_MS;
  if (state === 'counting') return COUNTING_INTERVAL_MS;
  return (
    POLLING_PHASES.find(({ untilMs }) => nowMs - confirmedAtMs < untilMs)?.intervalMs ?? Infinity
  );
}

/** A countdown comes before everything; otherwise the newest alert that the rider has not hidden. */
export function findVisibleAlert(alerts: readonly LocalAlert[]): LocalAlert | undefined {
  return (
    alerts.find(({ state }) => state === 'counting') ?? alerts.findLast(({ isHidden }) => !isHidden)
  );
}

/** Returns the newest alert that is not over: contacts are worried, or may yet be. */
export function findUnfinishedAlert(alerts: readonly LocalAlert[]): LocalAlert | undefined {
  return alerts.findLast(
    ({ state, confirmedAtMs }) => state !== 'cancelled' || confirmedAtMs === null,
  );
}
