import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { PhoneState, PhoneStateStore } from '../fakes/phoneState';

type DialogOutcome = PhoneState['platformDialogOutcome'];
const DIALOG_OUTCOMES: DialogOutcome[] = ['approved', 'cancelled', 'unavailable'];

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
      <label>
        Sign-in dialog
        <select
          value={platformDialogOutcome}
          onChange={(event) =>
            state.setState({ platformDialogOutcome: event.target.value as DialogOutcome })
          }
        >
          {DIALOG_OUTCOMES.map((option) => (
            <option key={option}>{option}</option>
          ))}
        </select>
      </label>
    </section>
  );
}
