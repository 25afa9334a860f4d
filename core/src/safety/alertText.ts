import type { Language } from '../account/language';
import type { LatLng } from '../geo';
import { ALERT_TEMPLATES, type AlertTemplates } from './alertTemplates';

const MINUTE_MS = 60_000;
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

export function isFreshPosition(position: AlertPosition | null, timeMs: number): boolean {
  return position !== null && timeMs - position.locatedAtMs < MINUTE_MS;
}

export function formatCoordinates({ lat, lng }: LatLng, separator = ', '): string {
  return `${lat.toFixed(5)}${separator}${lng.toFixed(5)}`;
}

export function createMapLink(position: LatLng): string {
  return `https://maps.google.com/?q=${formatCoordinates(position, ',')}`;
}

/** Avoids Intl, whose output can hold a Buddhist year or a space outside the GSM alphabet. */
function formatLocalTime(timeMs: number, utcOffsetMinutes: number): string {
  const timestamp = new Date(timeMs + utcOffsetMinutes * MINUTE_MS).toISOString();
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  const hours = Math.floor(Math.abs(utcOffsetMinutes) / 60);
  const minutes = Math.abs(utcOffsetMinutes) % 60;
  const offset = minutes === 0 ? hours : `${hours}:${String(minutes).padStart(2, '0')}`;
  return `${timestamp.slice(0, 10)} ${timestamp.slice(11, 16)} (UTC${sign}${offset})`;
}

function formatLocation(
  { position, createdAtMs }: AlertFacts,
  templates: AlertTemplates,
  hasLink: boolean,
): string {
  if (!position) return templates.unknownLocation;
  const location = hasLink ? createMapLink(position) : formatCoordinates(position);
  if (isFreshPosition(position, createdAtMs)) return location;

  const minuteCount = Math.round((createdAtMs - position.locatedAtMs) / MINUTE_MS);
  const age =
    minuteCount < MAX_AGE_IN_MINUTES
      ? `${minuteCount} ${templates.minuteUnit}`
      : `${Math.round(minuteCount / 60)} ${templates.hourUnit}`;
  return `${location} (${templates.formatPositionAge(age)})`;
}

export function createAlertText(
  facts: AlertFacts,
  { language, hasLink }: { language: Language; hasLink: boolean },
): string {
  const templates = ALERT_TEMPLATES[language];
  const location = formatLocation(facts, templates, hasLink);
  const time = formatLocalTime(facts.createdAtMs, facts.utcOffsetMinutes);
  const tag = facts.test ? 'TEST' : templates.emergencyTag;
  return `[${tag}] ${templates.formatAlert(facts.username, location, time)}`;
}

export function createResolutionText(username: string, language: Language): string {
  return `[Kelok] ${ALERT_TEMPLATES[language].formatResolution(username)}`;
}
