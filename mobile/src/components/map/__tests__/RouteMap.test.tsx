import { beforeEach, expect, jest, test } from '@jest/globals';
import { getScreenPoint } from '@kelok/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { installRegion } from '../../../../test/mapRegions';
import { renderOnPhone } from '../../../../test/renderOnPhone';
import { createSignedInPhone } from '../../../../test/TestPhone';
import { RouteMap } from '../RouteMap';

jest.mock('expo-asset', () => ({
  ...jest.requireActual('expo-asset'),
  useAssets: (modules) => [modules.map(() => ({ localUri: 'file:///font.ttf' }))],
}));

const FOCUS = { center: { lat: 16.1, lng: 108.1 }, zoom: 13 };
const LINE = { id: 'route', color: 'blue', segments: [[FOCUS.center, { lat: 16.2, lng: 108.1 }]] };

let phone;
beforeEach(async () => {
  phone = await createSignedInPhone();
  phone.services.files.getUri = async (path) => `file:///${path}`;
  phone.services.maps = {
    OnlineMap: (props) => <View testID="online-map" {...props} />,
    OfflineMap: (props) => <View testID="offline-map" {...props} />,
  };
});

function renderMap(focus = FOCUS) {
  renderOnPhone(phone, <RouteMap focus={focus} lines={[LINE]} style={null} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 400 } } });
}

async function holdConnection(isOnline, durationMs) {
  await act(() => phone.setState({ isOnline }));
  await act(() => phone.advanceTime(durationMs));
}

test('prefers the online map to a downloaded region', async () => {
  await installRegion(phone);

  renderMap();

  expect(screen.getByTestId('online-map')).toBeTruthy();
});

test('uses a downloaded region when the build has no online map', async () => {
  await installRegion(phone);
  phone.services.maps.OnlineMap = null;

  renderMap();

  expect(await screen.findByTestId('offline-map')).toBeTruthy();
});

test('draws the route on the grid when offline with no region', async () => {
  renderMap();

  await holdConnection(false, 5000);

  expect(screen.getByTestId('map-line-route')).toBeTruthy();
});

test('keeps the camera when the renderer changes', async () => {
  const movedCamera = { center: { lat: 16.2, lng: 108.2 }, zoom: 15 };
  await installRegion(phone);
  renderMap();
  fireEvent(screen.getByTestId('online-map'), 'cameraChange', movedCamera);

  await holdConnection(false, 5000);

  expect((await screen.findByTestId('offline-map')).props.camera).toEqual(movedCamera);
});

test('keeps the online map through short losses of signal', async () => {
  renderMap();

  await holdConnection(false, 1000);
  await holdConnection(true, 5000);
  await holdConnection(false, 1000);

  expect(screen.getByTestId('online-map')).toBeTruthy();
});

test.each([
  [10_000, false],
  [20_000, true],
])('after %i ms of signal the online map is back: %s', async (durationMs, expected) => {
  await phone.setState({ isOnline: false });
  renderMap();

  await holdConnection(true, durationMs);

  expect(screen.queryByTestId('online-map') !== null).toBe(expected);
});

test('centres a fixed camera in the part of the map below topInset', () => {
  renderMap({ ...FOCUS, topInset: 100 });

  const { camera, size } = screen.getByTestId('online-map').props;
  expect(getScreenPoint(FOCUS.center, camera, size).y).toBeCloseTo(250);
});

test('keeps a route legible when the insets leave less height than the padding', () => {
  renderMap({ positions: LINE.segments[0], topInset: 340 });

  const { camera, size } = screen.getByTestId('online-map').props;
  const [south, north] = LINE.segments[0].map((end) => getScreenPoint(end, camera, size).y);
  expect(south - north).toBeGreaterThan(30);
});
