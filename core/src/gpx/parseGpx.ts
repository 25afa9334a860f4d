import { SaxesParser } from 'saxes';

import type { LatLng } from '../geo/distance';

export type GpxErrorReason = 'not_gpx' | 'malformed_xml' | 'waypoints_only' | 'no_points';

export class GpxError extends Error {
  constructor(
    readonly reason: GpxErrorReason,
    message: string,
  ) {
    super(message);
  }
}

export interface GpxPoint extends LatLng {
  elevationM: number | null;
  timeMs: number | null;
}

export interface GpxDocument {
  name: string | null;
  /** The track segments, or the routes if the file has no track points. None is empty. */
  segments: GpxPoint[][];
}

function parseDecimal(text: string | undefined): number | null {
  // Some exporters write the decimal comma of their locale.
  const value = text?.trim() ? Number(text.replace(',', '.')) : NaN;
  return Number.isFinite(value) ? value : null;
}

/** GPX times are UTC, whereas `Date.parse` reads a time with no zone as local. */
function parseTime(text: string): number | null {
  const timestamp = text.trim();
  const timeMs = Date.parse(/(Z|[+-]\d\d:?\d\d)$/i.test(timestamp) ? timestamp : `${timestamp}Z`);
  return Number.isNaN(timeMs) ? null : timeMs;
}

/** Reads GPX 1.0 or 1.1. Throws a `GpxError` when `xml` holds no track or route. */
export function parseGpx(xml: string): GpxDocument {
  const parser = new SaxesParser();
  const openElements: string[] = [];
  const tracks: GpxPoint[][] = [];
  const routes: GpxPoint[][] = [];
  let hasRoot = false;
  let waypointCount = 0;
  let name: string | null = null;
  let point: GpxPoint | null = null;
  let text = '';

  function addPoint(segments: GpxPoint[][], attributes: Record<string, string>): void {
    const lat = parseDecimal(attributes.lat);
    const lng = parseDecimal(attributes.lon);
    point = lat === null || lng === null ? null : { lat, lng, elevationM: null, timeMs: null };
    if (point) segments.at(-1)?.push(point);
  }

  parser.on('error', (error) => {
    throw hasRoot
      ? new GpxError('malformed_xml', `the XML is truncated or malformed at ${error.message}`)
      : new GpxError('not_gpx', 'the file is not GPX: it has no <gpx> root element');
  });
  parser.on('opentag', (tag) => {
    const element = tag.name.slice(tag.name.indexOf(':') + 1);
    if (!hasRoot && element !== 'gpx') parser.fail('unexpected root element');
    hasRoot = true;
    openElements.push(element);
    text = '';
    if (element === 'trkseg') tracks.push([]);
    if (element === 'rte') routes.push([]);
    if (element === 'trkpt') addPoint(tracks, tag.attributes);
    if (element === 'rtept') addPoint(routes, tag.attributes);
    if (element === 'wpt') waypointCount += 1;
  });
  parser.on('text', (chunk) => (text += chunk));
  parser.on('cdata', (chunk) => (text += chunk));
  parser.on('closetag', () => {
    const element = openElements.pop();
    const parent = openElements.at(-1);
    if (point && (parent === 'trkpt' || parent === 'rtept')) {
      if (element === 'ele') point.elevationM = parseDecimal(text);
      if (element === 'time') point.timeMs = parseTime(text);
    }
    if (element === 'name' && (parent === 'trk' || parent === 'rte')) name ??= text.trim() || null;
  });
  parser.write(xml.trimStart()).close();

  const hasTrackPoints = tracks.some((segment) => segment.length > 0);
  const segments = (hasTrackPoints ? tracks : routes).filter((segment) => segment.length > 0);
  if (segments.length > 0) return { name, segments };
  throw waypointCount > 0
    ? new GpxError(
        'waypoints_only',
        `the file has ${waypointCount} waypoints, but no track or route`,
      )
    : new GpxError('no_points', 'the file has no track or route points');
}
