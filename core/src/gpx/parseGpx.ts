import { SaxesParser, type SaxesTagPlain } from 'saxes';

import type { LatLng } from '../geo/distance';
import { GpxError } from './GpxError';

/** A receiver whose clock is not set yet writes 1970 or 1980. */
const MIN_TIME_MS = Date.UTC(1995, 0);
/** A track stores the seconds since its start in 32 bits, which cover 68 years. */
const MAX_TIME_MS = Date.UTC(2060, 0);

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

/** Exporters mark an unknown elevation with values such as -32768 and 1e25. */
function parseElevation(text: string): number | null {
  const elevationM = parseDecimal(text);
  return elevationM !== null && elevationM > -500 && elevationM < 9000 ? elevationM : null;
}

/** GPX times are UTC, whereas `Date.parse` reads a time with no zone as local. */
function parseTime(text: string): number | null {
  const timestamp = text.trim();
  const timeMs = Date.parse(/(Z|[+-]\d\d:?\d\d)$/i.test(timestamp) ? timestamp : `${timestamp}Z`);
  return timeMs >= MIN_TIME_MS && timeMs < MAX_TIME_MS ? timeMs : null;
}

/** Reads GPX 1.0 or 1.1 in chunks. Both methods throw a `GpxError` for a file it cannot use. */
export class GpxReader {
  private readonly parser = new SaxesParser();
  private readonly openElements: string[] = [];
  private readonly tracks: GpxPoint[][] = [];
  private readonly routes: GpxPoint[][] = [];
  private hasText = false;
  private hasRoot = false;
  private waypointCount = 0;
  private lineName: string | null = null;
  private documentName: string | null = null;
  private point: GpxPoint | null = null;
  private text = '';

  constructor() {
    this.parser.on('error', (error) => {
      throw this.hasRoot
        ? new GpxError('malformed_xml', `the XML is truncated or malformed at ${error.message}`)
        : new GpxError('not_gpx', 'the file is not GPX: it has no <gpx> root element in UTF-8');
    });
    this.parser.on('opentag', (tag) => this.openElement(tag));
    this.parser.on('text', (chunk) => (this.text += chunk));
    this.parser.on('cdata', (chunk) => (this.text += chunk));
    this.parser.on('closetag', () => this.closeElement());
  }

  writeChunk(chunk: string): void {
    // XML allows nothing before its declaration, but a saved file often has a BOM or a blank line.
    const text = this.hasText ? chunk : chunk.trimStart();
    this.hasText ||= text !== '';
    this.parser.write(text);
  }

  finishDocument(): GpxDocument {
    this.parser.close();
    const hasTrackPoints = this.tracks.some((segment) => segment.length > 0);
    const segments = (hasTrackPoints ? this.tracks : this.routes).filter(
      ({ length }) => length > 0,
    );
    if (segments.length > 0) return { name: this.lineName ?? this.documentName, segments };
    if (this.waypointCount === 0) {
      throw new GpxError('no_points', 'the file has no track or route points');
    }
    throw new GpxError(
      'waypoints_only',
      `the file has ${this.waypointCount} waypoints, but no track or route`,
    );
  }

  private openElement({ name, attributes }: SaxesTagPlain): void {
    const element = name.slice(name.indexOf(':') + 1);
    if (!this.hasRoot && element !== 'gpx') this.parser.fail('unexpected root element');
    this.hasRoot = true;
    this.openElements.push(element);
    this.text = '';
    if (element === 'trkseg') this.tracks.push([]);
    if (element === 'rte') this.routes.push([]);
    if (element === 'trkpt') this.addPoint(this.tracks, attributes);
    if (element === 'rtept') this.addPoint(this.routes, attributes);
    if (element === 'wpt') this.waypointCount += 1;
  }

  private addPoint(segments: GpxPoint[][], attributes: Record<string, string>): void {
    const lat = parseDecimal(attributes.lat);
    const lng = parseDecimal(attributes.lon);
    this.point = lat === null || lng === null ? null : { lat, lng, elevationM: null, timeMs: null };
    if (this.point) segments.at(-1)?.push(this.point);
  }

  private closeElement(): void {
    const element = this.openElements.pop();
    const parent = this.openElements.at(-1);
    if (this.point && (parent === 'trkpt' || parent === 'rtept')) {
      if (element === 'ele') this.point.elevationM = parseElevation(this.text);
      if (element === 'time') this.point.timeMs = parseTime(this.text);
    }
    if (element !== 'name') return;
    if (parent === 'trk' || parent === 'rte') this.lineName ??= this.text.trim() || null;
    if (parent === 'metadata' || parent === 'gpx') this.documentName ??= this.text.trim() || null;
  }
}

export function parseGpx(xml: string): GpxDocument {
  const reader = new GpxReader();
  reader.writeChunk(xml);
  return reader.finishDocument();
}
