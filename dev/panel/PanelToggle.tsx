import type { ReactNode } from 'react';

interface PanelToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function PanelToggle({ label, isOn, onChange }: PanelToggleProps): ReactNode {
  return (
    <label>
      {label}
      <input type="checkbox" checked={isOn} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}
