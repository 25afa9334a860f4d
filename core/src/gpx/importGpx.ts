import { countVertices } from '../geo/simplifyLine';
import { filterFix, INITIAL_FIX_FILTER_STATE } from '../rides/fixFilter';
import type { RideMeasurements } from '../rides/rideContract';
import { foldRidePoint, getRideStats, INITIAL_RIDE_STATS_STATE } from '../rides/rideStats';
import type { TrackVertex } from '../rides/rideTrack';
import { createTrackInSteps } from '../rides/summarizeRide';
import { convertGpxToFixes, findFirstTimeMs, hasRecordedTimes } from './convertGpxToFixes';
import { GpxError } from './GpxError';
import { GpxReader, type GpxDocument, type GpxPoint } from './parseGpx';

export const MAX_GPX_SIZE_MB = 25;
const MAX_GPX_BYTE_COUNT = MAX_GPX_SIZE_MB * 1024 * 1024;
const BYTES_PER_STEP = 16 * 1024;
const POINTS_PER_STEP = 200;
const PROGRESS_AFTER_READING = 0.6;
const PROGRESS_AFTER_MEASURING = 0.95;

export interface ByteSource {
  byteCount: number;
  /** Returns the next bytes, at most `maxByteCount` of them; none at the end. */
  readBytes(maxByteCount: number): Uint8Array;
}

export interface GpxImport {
  name: string | null;
  /** False when all times are generated, so that time and speed figures are meaningless. */
  hasTimes: boolean;
  measurements: RideMeasurements;
}

/** A step yields the progress from 0 to 1, or nothing when it is unchanged. */
type ImportSteps<Result> = Generator<number | undefined, Result>;

function* readDocument(source: ByteSource): ImportSteps<GpxDocument> {
  if (source.byteCount > MAX_GPX_BYTE_COUNT) {
    const message = `the file has ${source.byteCount} bytes; the maximum is ${MAX_GPX_BYTE_COUNT}`;
    throw new GpxError('too_large', message);
  }
  const reader = new GpxReader();
  const decoder = new TextDecoder();
  let readCount = 0;
  let bytes = source.readBytes(BYTES_PER_STEP);
  while (bytes.length > 0) {
    reader.writeChunk(decoder.decode(bytes, { stream: true }));
    readCount += bytes.length;
    yield (PROGRESS_AFTER_READING * readCount) / source.byteCount;
    bytes = source.readBytes(BYTES_PER_STEP);
  }
  return reader.finishDocument();
}

/** Some apps list a tour's days newest first. Segments with no times keep their order, at the end. */
function sortSegments(segments: readonly GpxPoint[][]): GpxPoint[][] {
  const recorded = segments.filter(hasRecordedTimes);
  recorded.sort((a, b) => Number(findFirstTimeMs(a)) - Number(findFirstTimeMs(b)));
  return [...recorded, ...segments.filter((segment) => !hasRecordedTimes(segment))];
}

/** Runs the points through the recorder's own filter and fold. */
function* measureSegments(gpxSegments: readonly GpxPoint[][]): ImportSteps<RideMeasurements> {
  const progressPerFix =
    (PROGRESS_AFTER_MEASURING - PROGRESS_AFTER_READING) / countVertices(gpxSegments);
  const segments: TrackVertex[][] = [];
  let stats = INITIAL_RIDE_STATS_STATE;
  let startTimeMs: number | null = null;
  let endTimeMs = 0;
  let fixCount = 0;
  for (const points of gpxSegments) {
    let filter = INITIAL_FIX_FILTER_STATE;
    let shiftMs = 0;
    for (const fix of convertGpxToFixes(points)) {
      fixCount += 1;
      if (fixCount % POINTS_PER_STEP === 0)
        yield PROGRESS_AFTER_READING + fixCount * progressPerFix;
      const { state, point } = filterFix(filter, fix);
      filter = state;
      if (!point) continue;

      if (point.isSegmentStart) {
        // A track's times never decrease, so a segment that overlaps the last one follows it.
        shiftMs = Math.max(0, endTimeMs - point.t);
        segments.push([]);
      }
      stats = foldRidePoint(stats, point);
      endTimeMs = point.t + shiftMs;
      startTimeMs ??= endTimeMs;
      const timeOffsetS = (endTimeMs - startTimeMs) / 1000;
      segments
        .at(-1)
        ?.push({ lat: point.lat, lng: point.lng, elevationM: point.altM, timeOffsetS });
    }
  }
  if (startTimeMs === null || stats.distanceM === 0) {
    throw new GpxError('no_points', `the ${fixCount} points of the file form no line`);
  }
  return {
    startedAt: new Date(startTimeMs).toISOString(),
    endedAt: new Date(endTimeMs).toISOString(),
    ...getRideStats(stats),
    ...(yield* createTrackInSteps(segments)),
  };
}

/** Throws a `GpxError` that names the cause when the file cannot be used. */
export function* importGpx(source: ByteSource): ImportSteps<GpxImport> {
  const { name, segments } = yield* readDocument(source);
  const measurements = yield* measureSegments(sortSegments(segments));
  return { name, hasTimes: segments.some(hasRecordedTimes), measurements };
}
