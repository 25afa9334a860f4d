import { millisecondsInMinute } from 'date-fns/constants';

import type { Language } from '../account/language';
import type { LatLng } from '../geo';
import { formatLocalTime } from '../time/localTime';
import { ALERT_TEMPLATES } from './alertTemplates';

const MAX_AGE_IN_MINUTES = 120;

export interface AlertPosition extends LatLng {
  locatedAtMs: number;
}

export interface AlertFacts {
  username: string;
  test: boolean;
  createdAtMs: number;
  utcOffsetMinutes: number;
  position: AlertPosition | null;
}

interface CheckInFacts {
  username: string;
  arriveByMs: number;
  utcOffsetMinutes: number;
}

interface TextOptions {
  language: Language;
  hasLink: boolean;
}

export function isFreshPosition(position: AlertPosition | null, timeMs: number): boolean {
  return position !== null && timeMs - position.locatedAtMs < millisecondsInMinute;
}

export function formatCoordinates({ lat, lng }: LatLng, separator = ', '): string {
  return `${lat.toFixed(5)}${separator}${lng.toFixed(5)}`;
}

export function createMapLink(position: LatLng): string {
  return `https://maps.google.com/?q=${formatCoordinates(position, ',')}`;
}

/** Rounds to at least one minute, and to hours from two hours. */
export function roundAge(ageMs: number): { count: number; unit: 'minute' | 'hour' } {
  const minuteCount = Math.max(1, Math.round(ageMs / millisecondsInMinute));
  return minuteCount < MAX_AGE_IN_MINUTES
    ? { count: minuteCount, unit: 'minute' }
    : { count: Math.round(minuteCount / 60), unit: 'hour' };
}

/** States the age that `position` has at `timeMs`, unless `timeMs` is null. */
function formatLocation(
  position: AlertPosition | null,
  timeMs: number | null,
  { language, hasLink }: TextOptions,
): string {
  const templates = ALERT_TEMPLATES[language];
  if (!position) return templates.unknownLocation;
  const location = hasLink ? createMapLink(position) : formatCoordinates(position);
  if (timeMs === null) return location;
  const { count, unit } = roundAge(timeMs - position.locatedAtMs);
  const age = `${count} ${unit === 'minute' ? templates.minuteUnit : templates.hourUnit}`;
  return `${location} (${templates.formatPositionAge(age)})`;
}

export function createAlertText(facts: AlertFacts, options: TextOptions): string {
  const { position, createdAtMs } = facts;
  const templates = ALERT_TEMPLATES[options.language];
  const isFresh = isFreshPosition(position, createdAtMs);
  const location = formatLocation(position, isFresh ? null : createdAtMs, options);
  const time = formatLocalTime(createdAtMs, facts.utcOffsetMinutes);
  const tag = facts.test ? 'TEST' : templates.emergencyTag;
  return `[${tag}] ${templates.formatAlert(facts.username, location, time)}`;
}

export function createOverdueText(
  facts: CheckInFacts & { position: AlertPosition | null; nowMs: number },
  options: TextOptions,
): string {
  const templates = ALERT_TEMPLATES[options.language];
  const location = formatLocation(facts.position, facts.nowMs, options);
  const time = formatLocalTime(facts.arriveByMs, facts.utcOffsetMinutes);
  return `[${templates.emergencyTag}] ${templates.formatOverdue(facts.username, location, time)}`;
}

/** For the composer, when the server has not confirmed the end of a check-in. */
export function createCheckInEndText(username: string, language: Language): string {
  return `[Kelok] ${ALERT_TEMPLATES[language].formatCheckInEnd(username)}`;
}

/** For the composer, when the server has not confirmed a later arrival time. */
export function createExtensionText(facts: CheckInFacts, language: Language): string {
  const time = formatLocalTime(facts.arriveByMs, facts.utcOffsetMinutes);
  return `[Kelok] ${ALERT_TEMPLATES[language].formatExtension(facts.username, time)}`;
}

export function createResolutionText(username: string, language: Language): string {
  return `[Kelok] ${ALERT_TEMPLATES[language].formatResolution(username)}`;
}
