import {
  createPriceInput,
  decodePolyline,
  getLocalCurrency,
  type Currency,
  type Language,
} from '@kelok/core';
import type { z } from 'zod';

import { useServiceEntries } from '@/hooks/queries/useGarage';
import { useRideHistory } from '@/hooks/queries/useRides';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { formatCalendarDate } from '@/lib/calendarDates';
import type { GarageMotorcycle } from '@/lib/garage/garageChanges';
import type { serviceEntryFormSchema } from '@/lib/garage/garageFormSchemas';
import { useLanguage } from '@/store/settingsStore';

const CURRENCY_BY_LANGUAGE: Record<Language, Currency> = {
  en: 'SGD',
  id: 'IDR',
  th: 'THB',
  vi: 'VND',
  fil: 'PHP',
  ms: 'MYR',
};

export interface ServiceEntrySource {
  motorcycle: GarageMotorcycle;
  /** The entry to edit. */
  entryId?: string;
  /** The reminder whose work a new entry starts from. */
  reminderId?: string;
}

/** The currency of the place of the last ride, or without one, of the app's language. */
function useDefaultCurrency(): Currency {
  const language = useLanguage();
  const [position] = decodePolyline(useRideHistory().rides[0]?.outline[0] ?? '');
  return position ? getLocalCurrency(position) : CURRENCY_BY_LANGUAGE[language];
}

/** Returns the initial values of the service entry form. */
export function useServiceEntryValues({
  motorcycle,
  entryId,
  reminderId,
}: ServiceEntrySource): z.input<typeof serviceEntryFormSchema> {
  const decimalSeparator = useFormatter().getDecimalSeparator();
  const defaultCurrency = useDefaultCurrency();
  const nowMs = useNow(60_000);
  const { entries } = useServiceEntries(motorcycle);

  const entry = entries.find(({ id }) => id === entryId);
  if (entry) {
    const { costMinor, currency, odometerKm } = entry;
    const costText =
      costMinor === null ? '' : createPriceInput(costMinor, currency, decimalSeparator);
    return { ...entry, odometerKm: String(odometerKm), costMinor: costText };
  }
  const reminder = motorcycle.reminders.find(({ id }) => id === reminderId);
  return {
    kind: reminder?.kind ?? 'oil',
    description: reminder?.description ?? '',
    date: formatCalendarDate(nowMs),
    odometerKm: String(Math.floor(motorcycle.odometerKm)),
    costMinor: '',
    currency: entries[0]?.currency ?? defaultCurrency,
  };
}
