import { getGpsSignal } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MapStatusPill } from '@/components/map/MapStatusPill';
import { CrashDetectionPill } from '@/components/safety/CrashDetectionPill';
import { useNow } from '@/hooks/useNow';
import type { ActiveRide } from '@/lib/recorder/RideRecorder';

const APPEARANCES = {
  idle: { icon: 'check-circle', color: 'statusOk' },
  acquiring: { icon: 'radio', color: 'accent' },
  weak: { icon: 'alert-triangle', color: 'text' },
  recording: { icon: 'disc', color: 'statusOk' },
  paused: { icon: 'pause', color: 'text' },
  interrupted: { icon: 'alert-triangle', color: 'text' },
  stopped: { icon: 'flag', color: 'text' },
} as const;

interface RecorderStatusPillProps {
  ride: ActiveRide | null;
  /** True while the first position is awaited before Start. */
  isLocating: boolean;
}

function getDisplayStatus(
  { ride, isLocating }: RecorderStatusPillProps,
  nowMs: number,
): keyof typeof APPEARANCES {
  if (!ride) return isLocating ? 'acquiring' : 'idle';
  const signal = getGpsSignal(ride.recording, nowMs);
  return ride.status === 'recording' && signal !== 'good' ? signal : ride.status;
}

export function RecorderStatusPill(props: RecorderStatusPillProps): ReactNode {
  const { t } = useTranslation();
  const status = getDisplayStatus(props, useNow(1000));
  return (
    <>
      <MapStatusPill {...APPEARANCES[status]} label={t(`recorder.status.${status}`)} />
      <CrashDetectionPill />
    </>
  );
}
