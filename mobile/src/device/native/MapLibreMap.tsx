import { Camera, GeoJSONSource, Layer, Map, Marker } from '@maplibre/maplibre-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  convertFromMapLibreCamera,
  convertToLngLat,
  convertToMapLibreCamera,
  OVERLAY_LAYERS,
  OVERLAY_SOURCE_ID,
} from '@/lib/maps/mapLibreOverlay';

import type { OfflineMapProps } from '../MapRenderer';

export function MapLibreMap({
  mapStyle,
  overlay,
  camera,
  markers,
  onCameraChange,
}: OfflineMapProps): ReactNode {
  const viewState = convertToMapLibreCamera(camera);
  return (
    <Map
      style={StyleSheet.absoluteFill}
      mapStyle={mapStyle}
      // Android's default surface ignores rounded corners and screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      // Reporting the start of a gesture stops a followed position from moving the camera under it.
      onRegionWillChange={({ nativeEvent }) =>
        nativeEvent.userInteraction && onCameraChange(camera)
      }
      onRegionDidChange={({ nativeEvent }) =>
        nativeEvent.userInteraction && onCameraChange(convertFromMapLibreCamera(nativeEvent))
      }
    >
      <Camera initialViewState={viewState} {...viewState} duration={0} />
      <GeoJSONSource id={OVERLAY_SOURCE_ID} data={overlay}>
        {OVERLAY_LAYERS.map((layer) => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
      {markers.map(({ id, position, content, label, onPress }) => (
        <Marker key={id} lngLat={convertToLngLat(position)} onPress={onPress}>
          <View accessible={!!onPress} role={onPress && 'button'} aria-label={label}>
            {content}
          </View>
        </Marker>
      ))}
    </Map>
  );
}
