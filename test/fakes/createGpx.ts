import type { LocationFix } from '@kelok/core';

interface GpxOptions {
  name?: string;
  hasTimes?: boolean;
}

/** Returns a file in the style of a GPS logger, with one track for each list of fixes. */
export function createGpx(
  tracks: readonly (readonly LocationFix[])[],
  { name = 'Logged ride', hasTimes = true }: GpxOptions = {},
): string {
  const formatFix = ({ lat, lng, altM, t }: LocationFix): string =>
    `<trkpt lat="${lat.toFixed(7)}" lon="${lng.toFixed(7)}"><ele>${altM?.toFixed(1)}</ele>` +
    `${hasTimes ? `<time>${new Date(t).toISOString()}</time>` : ''}</trkpt>\n`;
  const trackElements = tracks.map(
    (fixes) => `<trk><name>${name}</name><trkseg>\n${fixes.map(formatFix).join('')}</trkseg></trk>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Logger" xmlns="http://www.topografix.com/GPX/1/1">${trackElements.join('')}</gpx>`;
}
