import { randomUUID } from 'node:crypto';

import { expect, jest, test } from '@jest/globals';
import { eventEndpoints } from '@kelok/core';
import {
  act,
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';

import { useTrackedRidersQuery } from '@/hooks/queries/useLiveRide';
import { createRidersQueryOptions } from '@/lib/events/trackedRiders';

import { FIX_ORIGIN } from '../../../../../test/fakes/locationFixes';
import { createLiveRider } from '../../../../test/liveRide';
import { renderOnPhone } from '../../../../test/renderOnPhone';
import { createSignedInPhone, flushPromises } from '../../../../test/TestPhone';
import { LiveRideMap } from '../LiveRideMap';
import { RiderMarker } from '../RiderMarker';

const EVENT_ID = randomUUID();
const TARGET = { riderId: null };
const renderMarker = jest.spyOn(RiderMarker, 'type');

function MapOfRide() {
  const { data = [] } = useTrackedRidersQuery(EVENT_ID);
  return (
    <LiveRideMap otherRiders={data} ownPosition={null} meetingPoint={FIX_ORIGIN} target={TARGET} />
  );
}

async function renderRide(riderCount) {
  const phone = await createSignedInPhone();
  const riders = Array.from({ length: riderCount }, (_, index) =>
    createLiveRider(`rider_${index}`, index * 200),
  );
  phone.api.setResponse(eventEndpoints.listLiveRiders, { items: riders });
  await flushPromises();
  renderOnPhone(phone, <MapOfRide />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 500 } } });
  await screen.findByText(riders.at(-1).username);
  return { phone, riders };
}

test("renders one marker of 30 for one rider's move", async () => {
  const { phone, riders } = await renderRide(30);
  renderMarker.mockClear();

  phone.socketServer.replayEvents({
    type: 'position',
    eventId: EVENT_ID,
    userId: riders[7].id,
    ...riders[8].position,
  });

  await waitFor(() => expect(renderMarker).toHaveBeenCalled());
  expect(renderMarker.mock.calls.map(([{ rider }]) => rider.username)).toEqual(['rider_7']);
});

test('labels only the top one of two overlapping markers', async () => {
  const { phone, riders } = await renderRide(2);

  phone.socketServer.replayEvents({
    type: 'position',
    eventId: EVENT_ID,
    userId: riders[0].id,
    ...riders[1].position,
  });

  await waitForElementToBeRemoved(() => screen.queryByText('rider_0'));
  expect(screen.getByText('rider_1')).toBeOnTheScreen();
});

test.each([
  ['a block', { type: 'visibility_changed' }, () => []],
  [
    'its rider enters a privacy zone',
    { type: 'riders_changed', eventId: EVENT_ID },
    (rider) => [{ ...rider, precision: 'hidden', position: null }],
  ],
])('removes a marker after %s', async (_title, event, listRiders) => {
  const { phone, riders } = await renderRide(1);
  phone.api.setResponse(eventEndpoints.listLiveRiders, { items: listRiders(riders[0]) });

  phone.socketServer.replayEvents(event);

  await waitForElementToBeRemoved(() => screen.queryByText('rider_0'));
});

test('keeps a rider in a privacy zone at the position of their alert', async () => {
  const phone = await createSignedInPhone();
  const alert = { kind: 'crash', position: { lat: 16.2, lng: 108.1, ageMs: 30_000 } };
  const rider = { ...createLiveRider('minh', 0), precision: 'meeting_point', alert };
  phone.api.setResponse(eventEndpoints.listLiveRiders, { items: [rider] });

  const [{ position }] = await createRidersQueryOptions(phone.accountRuntime, EVENT_ID).queryFn();

  expect(position).toMatchObject({ lat: 16.2, lng: 108.1 });
});

test.each([
  [40_000, 'fresh', /40 s$/],
  [60_000, 'stale', /1 min$/],
])('after %i ms a marker is %s and shows its age', async (ageMs, appearance, expectedText) => {
  const { phone } = await renderRide(1);

  await act(() => phone.advanceTime(ageMs));

  expect(screen.getByTestId(`rider-marker-${appearance}`)).toHaveTextContent(expectedText);
});
