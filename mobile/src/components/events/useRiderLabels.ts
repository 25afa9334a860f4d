import { isStalePosition, POSITION_INTERVAL_MS, type TimedPosition } from '@kelok/core';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';

/** Rounds down to 10 s, and to a minute once stale, because each change repaints a marker. */
export function calculateDisplayedAgeS(position: TimedPosition, nowMs: number): number {
  const stepMs = isStalePosition(position, nowMs) ? 60_000 : POSITION_INTERVAL_MS;
  const ageMs = Math.max(0, nowMs - position.seenAtMs);
  return (Math.floor(ageMs / stepMs) * stepMs) / 1000;
}

interface RiderLabels {
  formatAge(ageS: number): string;
  getDistanceFigure(distanceM: number): { value: string; unit: string };
  formatDistance(distanceM: number): string;
}

export function useRiderLabels(): RiderLabels {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function getDistanceFigure(distanceM: number): { value: string; unit: string } {
    const roundedM = Math.round(distanceM / 10) * 10;
    return roundedM < 1000
      ? { value: formatter.formatNumber(roundedM), unit: t('common.units.m') }
      : { value: formatter.formatKilometers(distanceM), unit: t('common.units.km') };
  }

  return {
    getDistanceFigure,
    formatDistance(distanceM) {
      const { value, unit } = getDistanceFigure(distanceM);
      return `${value} ${unit}`;
    },
    formatAge(ageS) {
      if (ageS === 0) return t('events.age.now');
      return ageS < 60
        ? t('events.age.seconds', { value: ageS })
        : t('events.age.minutes', { value: ageS / 60 });
    },
  };
}
