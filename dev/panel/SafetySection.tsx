import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { PreviewPhone } from '../preview/startPreviewPhone';
import { PanelToggle } from './PanelToggle';

const SLIDE_DURATION_MS = 12_000;

export function SafetySection({ phone }: { phone: PreviewPhone }): ReactNode {
  const { status, motion, clock, safetyOutputs } = phone.services;
  const { isMotionSensorSilent, isAddressBookDenied, batteryPercent } = useStore(status);
  const { isAlarmOn, composedSms, dialedNumber, shortcutTitle } = useStore(safetyOutputs);

  function simulateCrash(): void {
    phone.trackPlayer.stopTrack();
    clock.advanceTime(SLIDE_DURATION_MS);
    motion.emitCrash();
  }

  return (
    <section>
      <h2>Safety</h2>
      <button onClick={simulateCrash}>Simulate a crash (while recording)</button>
      <button onClick={() => clock.advanceTime(60_000)}>Skip 60 s</button>
      <button onClick={() => status.setState({ isForeground: true, isSosShortcutPending: true })}>
        App icon shortcut: {shortcutTitle}
      </button>
      <PanelToggle
        label="Motion sensor silent"
        isOn={isMotionSensorSilent}
        onChange={(isOn) => status.setState({ isMotionSensorSilent: isOn })}
      />
      <PanelToggle
        label="Contacts permission denied"
        isOn={isAddressBookDenied}
        onChange={(isOn) => status.setState({ isAddressBookDenied: isOn })}
      />
      <PanelToggle
        label="Battery low"
        isOn={batteryPercent < 20}
        onChange={(isOn) => status.setState({ batteryPercent: isOn ? 9 : 80 })}
      />
      {isAlarmOn && <p role="alert">The alarm is sounding and vibrating.</p>}
      {dialedNumber && <p>Dialled {dialedNumber}</p>}
      {composedSms && (
        <p>
          <b>Composer opened for {composedSms.to}</b>
          {`\n${composedSms.text}`}
        </p>
      )}
    </section>
  );
}
