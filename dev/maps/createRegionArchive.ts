import { projectPosition, type LatLng } from '@kelok/core';
import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import Pbf from 'pbf';
import { Compression, TileType, zxyToTileId } from 'pmtiles';

const HEADER_BYTE_COUNT = 127;
const MAX_ZOOM = 12;
const MARGIN_DEGREES = 0.05;

interface SampleRegion {
  road: readonly LatLng[];
  /** Labels a town at the middle of the road. */
  townName: string;
  /** Pads the file, so that its download takes several requests. */
  minByteCount?: number;
}

interface Tile {
  id: number;
  content: Uint8Array;
}

function createLayerIndexes({ road, townName }: SampleRegion): Record<string, GeoJSONVT> {
  const coordinates = road.map(({ lat, lng }) => [lng, lat]);
  return {
    roads: new GeoJSONVT({
      type: 'Feature',
      properties: { kind: 'major_road' },
      geometry: { type: 'LineString', coordinates },
    }),
    places: new GeoJSONVT({
      type: 'Feature',
      properties: { kind: 'locality', kind_detail: 'town', name: townName },
      geometry: { type: 'Point', coordinates: coordinates[Math.floor(road.length / 2)] ?? [] },
    }),
  };
}

function getTileIndexes(position: LatLng, zoom: number): { x: number; y: number } {
  const { x, y } = projectPosition(position, zoom);
  return { x: Math.floor(x / 256 + 2 ** zoom / 2), y: Math.floor(y / 256 + 2 ** zoom / 2) };
}

function createTiles(region: SampleRegion, southWest: LatLng, northEast: LatLng): Tile[] {
  const layerIndexes = Object.entries(createLayerIndexes(region));
  const tiles: Tile[] = [];
  for (let zoom = 0; zoom <= MAX_ZOOM; zoom++) {
    const { x: minX, y: maxY } = getTileIndexes(southWest, zoom);
    const { x: maxX, y: minY } = getTileIndexes(northEast, zoom);
    for (let x = minX; x <= maxX; x++) {
      for (let y = minY; y <= maxY; y++) {
        const layers = layerIndexes.map(([name, index]) => [
          name,
          index.getTile(zoom, x, y) ?? { features: [] },
        ]);
        const content = fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: 4096 });
        tiles.push({ id: zxyToTileId(zoom, x, y), content });
      }
    }
  }
  return tiles.sort((a, b) => a.id - b.id);
}

/** Columns of varints: id deltas, run lengths, byte counts, and offsets, where 0 means "adjacent". */
function encodeDirectory(tiles: readonly Tile[]): Uint8Array {
  const writer = new Pbf();
  const values = [
    tiles.length,
    ...tiles.map(({ id }, index) => id - (tiles[index - 1]?.id ?? 0)),
    ...tiles.map(() => 1),
    ...tiles.map(({ content }) => content.length),
    ...tiles.map((_, index) => (index === 0 ? 1 : 0)),
  ];
  for (const value of values) writer.writeVarint(value);
  return writer.finish();
}

/** Returns a PMTiles version 3 file with one road and one town, in the Protomaps basemap schema. */
export function createRegionArchive(region: SampleRegion): Buffer {
  const lats = region.road.map(({ lat }) => lat);
  const lngs = region.road.map(({ lng }) => lng);
  const southWest = {
    lat: Math.min(...lats) - MARGIN_DEGREES,
    lng: Math.min(...lngs) - MARGIN_DEGREES,
  };
  const northEast = {
    lat: Math.max(...lats) + MARGIN_DEGREES,
    lng: Math.max(...lngs) + MARGIN_DEGREES,
  };
  const tiles = createTiles(region, southWest, northEast);
  const sections = Object.values({
    rootDirectory: encodeDirectory(tiles),
    metadata: Buffer.from('{}'),
    leafDirectories: Buffer.alloc(0),
    tileData: Buffer.concat(tiles.map(({ content }) => content)),
  });

  const header = Buffer.alloc(HEADER_BYTE_COUNT);
  header.write('PMTiles\x03');
  let byteCount = HEADER_BYTE_COUNT;
  for (const [index, { length }] of sections.entries()) {
    header.writeBigUInt64LE(BigInt(byteCount), 8 + index * 16);
    header.writeBigUInt64LE(BigInt(length), 16 + index * 16);
    byteCount += length;
  }
  header.set([Compression.None, Compression.None, TileType.Mvt, 0, MAX_ZOOM], 97);
  for (const [index, degrees] of [
    southWest.lng,
    southWest.lat,
    northEast.lng,
    northEast.lat,
  ].entries()) {
    header.writeInt32LE(Math.round(degrees * 1e7), 102 + index * 4);
  }
  return Buffer.concat([header, ...sections], Math.max(byteCount, region.minByteCount ?? 0));
}
