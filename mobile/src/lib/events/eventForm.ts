import { eventFieldsSchema, type EventFields, type LatLng } from '@kelok/core';
import { addDays } from 'date-fns/addDays';
import { isSameMinute } from 'date-fns/isSameMinute';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import type { Clock } from '@/device/Clock';
import { formatCalendarDate } from '@/lib/calendarDates';

export const EVENT_KINDS = ['ride', 'meetup'] as const;
const DEFAULT_TIME = '07:00';

export interface EventDraft extends Pick<EventFields, 'title' | 'meetText'> {
  kind: (typeof EVENT_KINDS)[number];
  /** `YYYY-MM-DD` and `HH:mm`, in the phone's time zone. */
  date: string;
  time: string;
  position: LatLng | null;
}

export function getEventKind({ isGroupRide }: EventFields): EventDraft['kind'] {
  return isGroupRide ? 'ride' : 'meetup';
}

export function getMeetingPoint({ meetLat, meetLng }: EventFields): LatLng {
  return { lat: meetLat, lng: meetLng };
}

export function getStartTime({ date, time }: Pick<EventDraft, 'date' | 'time'>): Date {
  return parseISO(`${date}T${time}`);
}

export function formatDraftTime(time: Date | string): string {
  return lightFormat(time, 'HH:mm');
}

export function createEmptyDraft(nowMs: number): EventDraft {
  const date = formatCalendarDate(addDays(nowMs, 1));
  return { kind: 'ride', title: '', date, time: DEFAULT_TIME, position: null, meetText: '' };
}

export function convertToDraft(event: EventFields): EventDraft {
  return {
    kind: getEventKind(event),
    title: event.title,
    date: formatCalendarDate(new Date(event.startsAt)),
    time: formatDraftTime(event.startsAt),
    position: getMeetingPoint(event),
    meetText: event.meetText,
  };
}

/** The start must be in the future, unless it is still `savedStartsAt`. */
export function createEventFormSchema(
  clock: Clock,
  savedStartsAt?: string,
): z.ZodType<EventFields, EventDraft> {
  const isSavedStart = (start: Date): boolean =>
    !!savedStartsAt && isSameMinute(start, savedStartsAt);
  return eventFieldsSchema
    .pick({ title: true, meetText: true })
    .extend({
      kind: z.enum(EVENT_KINDS),
      date: z.string(),
      time: z.string(),
      position: z.custom<LatLng | null>().pipe(z.object({ lat: z.number(), lng: z.number() })),
    })
    .refine(
      (draft) => isSavedStart(getStartTime(draft)) || getStartTime(draft).getTime() > clock.now(),
      {
        path: ['time'],
        // By default it is skipped while another field has an error.
        when: () => true,
      },
    )
    .transform(({ kind, title, meetText, position, ...draft }) => {
      const start = getStartTime(draft);
      return {
        title,
        meetText,
        isGroupRide: kind === 'ride',
        startsAt: savedStartsAt && isSavedStart(start) ? savedStartsAt : start.toISOString(),
        meetLat: position.lat,
        meetLng: position.lng,
      };
    });
}
