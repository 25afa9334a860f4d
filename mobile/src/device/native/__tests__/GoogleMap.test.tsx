import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { GoogleMap } from '../GoogleMap';

jest.useFakeTimers();
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

function renderMap() {
  const onCameraChange = jest.fn();
  const camera = { center: { lat: 16, lng: 108 }, zoom: 14 };
  const markers = [{ id: 'rider', position: camera.center, content: <View /> }];
  const getCamera = async () => ({ center: { latitude: 17, longitude: 109 }, zoom: 10 });
  render(
    <GoogleMap
      camera={camera}
      lines={[]}
      circles={[]}
      markers={markers}
      onCameraChange={onCameraChange}
    />,
    { createNodeMock: () => ({ getCamera }) },
  );
  return onCameraChange;
}

async function moveMap(isGesture) {
  await act(async () => fireEvent(screen.root, 'regionChangeComplete', {}, { isGesture }));
}

test('shows Google’s map with north up and no tilt', () => {
  renderMap();

  expect(screen.root.props).toMatchObject({
    provider: 'google',
    camera: { center: { latitude: 16, longitude: 108 }, zoom: 14, heading: 0, pitch: 0 },
    rotateEnabled: false,
    pitchEnabled: false,
  });
});

test('reports a gesture as a MapCamera', async () => {
  const onCameraChange = renderMap();

  await moveMap(true);

  expect(onCameraChange).toHaveBeenCalledWith({ center: { lat: 17, lng: 109 }, zoom: 10 });
});

test('does not report a move that the app made', async () => {
  const onCameraChange = renderMap();

  await moveMap(false);

  expect(onCameraChange).not.toHaveBeenCalled();
});

test('stops rasterizing a marker after its first paint', () => {
  renderMap();

  act(() => jest.advanceTimersByTime(500));

  expect(screen.root.findByType('Marker').props.tracksViewChanges).toBe(false);
});
