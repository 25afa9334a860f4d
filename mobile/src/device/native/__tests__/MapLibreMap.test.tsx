import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { MapLibreMap } from '../MapLibreMap';

jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'Map',
  Camera: 'Camera',
  GeoJSONSource: 'GeoJSONSource',
  Layer: 'Layer',
  Marker: 'Marker',
}));

function renderMap() {
  const onCameraChange = jest.fn();
  const camera = { center: { lat: 16, lng: 108 }, zoom: 14 };
  render(<MapLibreMap camera={camera} markers={[]} onCameraChange={onCameraChange} />);
  return onCameraChange;
}

function moveMap(userInteraction) {
  fireEvent(screen.root, 'regionDidChange', {
    nativeEvent: { center: [109, 17], zoom: 10, userInteraction },
  });
}

test('passes the camera as longitude, latitude and a 512-point zoom', () => {
  renderMap();

  expect(screen.root.findByType('Camera').props).toMatchObject({ center: [108, 16], zoom: 13 });
});

test('reports a gesture as a MapCamera', () => {
  const onCameraChange = renderMap();

  moveMap(true);

  expect(onCameraChange).toHaveBeenCalledWith({ center: { lat: 17, lng: 109 }, zoom: 11 });
});

test('does not report a move that the app made', () => {
  const onCameraChange = renderMap();

  moveMap(false);

  expect(onCameraChange).not.toHaveBeenCalled();
});
