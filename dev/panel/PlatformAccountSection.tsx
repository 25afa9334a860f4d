import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { PhoneState, PhoneStateStore } from '../fakes/phoneState';
import { PanelSelect } from './PanelSelect';

const DIALOG_OUTCOMES: PhoneState['platformDialogOutcome'][] = [
  'approved',
  'cancelled',
  'unavailable',
];

export function PlatformAccountSection({ state }: { state: PhoneStateStore }): ReactNode {
  const { platformEmail, platformDialogOutcome } = useStore(state);
  return (
    <section>
      <h2>Apple and Google account</h2>
      <label>
        E-mail
        <input
          value={platformEmail}
          onChange={(event) => state.setState({ platformEmail: event.target.value })}
        />
      </label>
      <PanelSelect
        label="Sign-in dialog"
        options={DIALOG_OUTCOMES}
        value={platformDialogOutcome}
        onChange={(outcome) => state.setState({ platformDialogOutcome: outcome })}
      />
    </section>
  );
}
