import type { GeoJSONSource, Map as MapLibreMap, StyleSpecification } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';

import { MarkerLayer } from '@/components/map/MarkerLayer';
import type { OfflineMapProps } from '@/device/MapRenderer';
import {
  convertFromMapLibreCamera,
  convertToMapLibreCamera,
  OVERLAY_LAYERS,
  OVERLAY_SOURCE_ID,
} from '@/lib/maps/mapLibreOverlay';

declare global {
  interface Window {
    /** The latest offline map, which end-to-end tests ask what it has drawn. */
    kelokOfflineMap?: MapLibreMap;
  }
}

/** Loaded on demand, because it is large and most runs download no region. */
async function loadMapClass(): Promise<typeof MapLibreMap> {
  const [maplibre, { Protocol }] = await Promise.all([import('maplibre-gl'), import('pmtiles')]);
  maplibre.addProtocol('pmtiles', new Protocol().tile);
  return maplibre.Map;
}

function FixedStyleMap({
  mapStyle,
  overlay,
  size,
  camera,
  markers,
  onCameraChange,
}: OfflineMapProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);

  const reportCamera = useEffectEvent((movedMap: MapLibreMap) =>
    onCameraChange(
      convertFromMapLibreCamera({
        center: movedMap.getCenter().toArray(),
        zoom: movedMap.getZoom(),
      }),
    ),
  );
  const createMap = useEffectEvent((MapClass: typeof MapLibreMap, container: HTMLElement) => {
    return new MapClass({
      ...convertToMapLibreCamera(camera),
      container,
      attributionControl: false,
      dragRotate: false,
      // The two packages each declare their own copy of the style's types.
      style: {
        ...mapStyle,
        sources: { ...mapStyle.sources, [OVERLAY_SOURCE_ID]: { type: 'geojson', data: overlay } },
        layers: [...mapStyle.layers, ...OVERLAY_LAYERS],
      } as StyleSpecification,
    });
  });

  useEffect(() => {
    let createdMap: MapLibreMap | undefined;
    let isCancelled = false;
    void loadMapClass().then((MapClass) => {
      if (isCancelled || !containerRef.current) return;
      createdMap = createMap(MapClass, containerRef.current);
      createdMap.on('load', ({ target }) => setMap(target));
      createdMap.on('move', ({ target, originalEvent }) => originalEvent && reportCamera(target));
      window.kelokOfflineMap = createdMap;
    });
    return () => {
      isCancelled = true;
      createdMap?.remove();
    };
  }, []);

  useEffect(() => {
    if (map && !map.isMoving()) map.jumpTo(convertToMapLibreCamera(camera));
  }, [map, camera]);
  useEffect(() => {
    map?.getSource<GeoJSONSource>(OVERLAY_SOURCE_ID)?.setData(overlay);
  }, [map, overlay]);

  return (
    <>
      <div ref={containerRef} style={{ position: 'absolute', inset: 0, touchAction: 'none' }} />
      <MarkerLayer markers={markers} camera={camera} size={size} />
    </>
  );
}

/** Draws the app's own style with MapLibre's browser build, which takes its glyphs from the page's fonts. */
export function BrowserOfflineMap(props: OfflineMapProps): ReactNode {
  // The phone's renderer also compares styles as JSON.
  return <FixedStyleMap key={JSON.stringify(props.mapStyle)} {...props} />;
}
