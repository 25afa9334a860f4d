import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { LocationAccess } from '@/device/LocationProvider';

import type { PhoneStateStore } from '../fakes/phoneState';
import { PanelSelect } from './PanelSelect';
import { PanelToggle } from './PanelToggle';

const LOCATION_ACCESS_OPTIONS: LocationAccess[] = [
  'granted',
  'undetermined',
  'denied',
  'approximate',
  'disabled',
];

export function PhoneSection({
  state,
  onKill,
}: {
  state: PhoneStateStore;
  onKill: () => void;
}): ReactNode {
  const { isOnline, isForeground, hasGpsSignal, isStorageFull, locationAccess, clockOffsetMs } =
    useStore(state);
  return (
    <section>
      <h2>Phone</h2>
      <PanelToggle
        label="Offline"
        isOn={!isOnline}
        onChange={(isOn) => state.setState({ isOnline: !isOn })}
      />
      <PanelToggle
        label="Screen locked"
        isOn={!isForeground}
        onChange={(isOn) => state.setState({ isForeground: !isOn })}
      />
      <PanelToggle
        label="No GPS signal"
        isOn={!hasGpsSignal}
        onChange={(isOn) => state.setState({ hasGpsSignal: !isOn })}
      />
      <PanelToggle
        label="Storage full"
        isOn={isStorageFull}
        onChange={(isOn) => state.setState({ isStorageFull: isOn })}
      />
      <PanelSelect
        label="Location permission"
        options={LOCATION_ACCESS_OPTIONS}
        value={locationAccess}
        onChange={(access) => state.setState({ locationAccess: access })}
      />
      <button onClick={onKill}>Kill and reopen the app</button>
      {clockOffsetMs > 0 && (
        <button onClick={() => state.setState({ clockOffsetMs: 0 })}>
          Reset the clock ({Math.ceil(clockOffsetMs / 60_000)} min ahead)
        </button>
      )}
    </section>
  );
}
