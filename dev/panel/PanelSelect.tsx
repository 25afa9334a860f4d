import type { ReactNode } from 'react';

interface PanelSelectProps<Option> {
  label: string;
  options: readonly Option[];
  value: Option;
  onChange: (option: Option) => void;
}

export function PanelSelect<Option extends string | number>({
  label,
  options,
  value,
  onChange,
}: PanelSelectProps<Option>): ReactNode {
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={(event) => onChange(options[event.target.selectedIndex] as Option)}
      >
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
