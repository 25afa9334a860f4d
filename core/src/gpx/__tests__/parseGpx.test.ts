import { expect, test } from 'vitest';

import { convertGpxToFixes, hasRecordedTimes } from '../convertGpxToFixes';
import { parseGpx } from '../parseGpx';

const GPX = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1"><trk><name>Kelok 9</name><trkseg>
<trkpt lat="13.70" lon="100.5"><ele>12.5</ele><time>2026-06-14T01:00:00Z</time></trkpt>
<trkpt lat="13.71" lon="100.5"/>
<trkpt lat="13.74" lon="100.5"><time>2026-06-14T01:04:00Z</time></trkpt>
</trkseg></trk></gpx>`;

test('reads position, elevation and time, with null for missing values', () => {
  expect(parseGpx(GPX).segments[0].slice(0, 2)).toEqual([
    { lat: 13.7, lng: 100.5, elevationM: 12.5, timeMs: Date.parse('2026-06-14T01:00:00Z') },
    { lat: 13.71, lng: 100.5, elevationM: null, timeMs: null },
  ]);
});

test.each([
  ['a BOM', `\uFEFF${GPX}`],
  ['CRLF line ends', GPX.replaceAll('\n', '\r\n')],
  ['namespace prefixes', GPX.replace(/<(\/?)(\w)/g, '<$1g:$2')],
  ['times with no zone', GPX.replaceAll('Z<', '<')],
  ['decimal commas', GPX.replaceAll('100.5', '100,5')],
])('gives the same result for a file with %s', (_description, xml) => {
  expect(parseGpx(xml)).toEqual(parseGpx(GPX));
});

test.each([
  ['malformed_xml', GPX.slice(0, 150)],
  ['not_gpx', '<kml></kml>'],
  ['not_gpx', '{"type":"FeatureCollection"}'],
  ['not_gpx', ''],
  ['waypoints_only', '<gpx><wpt lat="1" lon="2"/></gpx>'],
  ['no_points', '<gpx><trk><trkseg/></trk></gpx>'],
])('throws with reason %s for %j', (reason, xml) => {
  expect(() => parseGpx(xml)).toThrow(expect.objectContaining({ reason }));
});

test('interpolates a missing time by distance', () => {
  const fixes = [...convertGpxToFixes(parseGpx(GPX).segments[0])];

  expect(fixes[1].t).toBeCloseTo(Date.parse('2026-06-14T01:01:00Z'), -1);
});

test('treats a file whose times are all equal as having no times', () => {
  expect(hasRecordedTimes(parseGpx(GPX.replace('01:04', '01:00')).segments[0])).toBe(false);
});
