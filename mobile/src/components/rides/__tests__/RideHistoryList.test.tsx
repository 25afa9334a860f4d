import '@/i18n/i18n';

import { expect, test } from '@jest/globals';
import { rideEndpoints } from '@kelok/core';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderOnPhone } from '../../../../test/renderOnPhone';
import { createSignedInPhone } from '../../../../test/TestPhone';
import { MonthTotals } from '../MonthTotals';
import { RideHistoryList } from '../RideHistoryList';

const TOTALS = { rideCount: 1, distanceM: 20_000, movingTimeS: 1800 };

test('pull to refresh also reloads the totals of the month', async () => {
  const phone = await createSignedInPhone();
  phone.api.setResponse(rideEndpoints.listOwn, { items: [], nextCursor: null });
  phone.api.setResponse(rideEndpoints.getOwnTotals, TOTALS);
  renderOnPhone(phone, <RideHistoryList header={<MonthTotals />} />);
  const rideCountFigure = await screen.findByLabelText('Rides: 1');
  phone.api.setResponse(rideEndpoints.getOwnTotals, { ...TOTALS, rideCount: 2 });

  fireEvent(rideCountFigure, 'refresh');

  expect(await screen.findByLabelText('Rides: 2')).toBeTruthy();
});
