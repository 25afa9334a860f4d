import { randomUUID } from 'node:crypto';

import { expect, jest, test } from '@jest/globals';
import { eventEndpoints } from '@kelok/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useTrackedRidersQuery } from '@/hooks/queries/useLiveRide';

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
    createLiveRider(`rider_${index}`, index * 50),
  );
  phone.api.setResponse(eventEndpoints.listLiveRiders, { items: riders });
  await flushPromises();
  renderOnPhone(phone, <MapOfRide />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 500 } } });
  await screen.findByText('rider_0');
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

test.each([
  [40_000, 'fresh', /40 s$/],
  [60_000, 'stale', /1 min$/],
])('after %i ms a marker is %s and shows its age', async (ageMs, appearance, expectedText) => {
  const { phone } = await renderRide(1);

  await act(() => phone.advanceTime(ageMs));

  expect(screen.getByTestId(`rider-marker-${appearance}`)).toHaveTextContent(expectedText);
});
