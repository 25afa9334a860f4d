import { decodeRideTrack, type RideTrack, type TrackVertex } from '../rides/rideTrack';

export const GPX_MIME_TYPE = 'application/gpx+xml';

function escapeText(text: string): string {
  return (
    text
      // XML 1.0 has no way to write a control character, not even as a reference.
      .replace(/[^ -\uFFFD]/g, ' ')
      .replace(/[<>&"']/g, (character) => `&#${character.charCodeAt(0)};`)
  );
}

function formatPoint(vertex: TrackVertex, startTimeMs: number | null): string {
  const { lat, lng, elevationM, timeOffsetS } = vertex;
  const elevation = elevationM === null ? '' : `<ele>${elevationM}</ele>`;
  const time =
    startTimeMs === null
      ? ''
      : `<time>${new Date(startTimeMs + timeOffsetS * 1000).toISOString()}</time>`;
  return `<trkpt lat="${lat.toFixed(5)}" lon="${lng.toFixed(5)}">${elevation}${time}</trkpt>`;
}

/** Returns GPX 1.1. With no `startedAt` it has no times, so that other apps treat it as a route. */
export function formatGpx(title: string, track: RideTrack, startedAt: string | null): string {
  const startTimeMs = startedAt === null ? null : Date.parse(startedAt);
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Kelok" xmlns="http://www.topografix.com/GPX/1/1">',
    `<trk><name>${escapeText(title)}</name>`,
    ...decodeRideTrack(track).flatMap((segment) => [
      '<trkseg>',
      ...segment.map((vertex) => formatPoint(vertex, startTimeMs)),
      '</trkseg>',
    ]),
    '</trk>',
    '</gpx>',
    '',
  ].join('\n');
}
