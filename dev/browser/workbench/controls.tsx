import type { ReactElement, ReactNode } from 'react';
import type { FakePhone } from '../../stand-ins/phone';
import type { PhoneState } from '../../stand-ins/state';

export interface PanelProps {
  phone: FakePhone;
  state: PhoneState;
}

export function Card({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section className="wb-card" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface PillProps {
  label: string;
  /** Left out for a pill that acts and holds no state. */
  chosen?: boolean;
  onPress: () => unknown;
}

export function Pill({ label, chosen, onPress }: PillProps): ReactElement {
  return (
    <button type="button" className="wb-pill" aria-pressed={chosen} onClick={() => void onPress()}>
      {label}
    </button>
  );
}

interface SwitchProps {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

export function Switch({ label, on, onChange }: SwitchProps): ReactElement {
  return (
    <label className="wb-row">
      {label}
      <input type="checkbox" role="switch" checked={on} onChange={({ target }) => onChange(target.checked)} />
    </label>
  );
}

interface SelectProps<Value extends string> {
  label: string;
  value: string;
  options: Record<Value, string>;
  onChange: (value: Value) => void;
}

export function Select<Value extends string>({
  label,
  value,
  options,
  onChange,
}: SelectProps<Value>): ReactElement {
  return (
    <label className="wb-row">
      {label}
      <select value={value} onChange={({ target }) => onChange(target.value as Value)}>
        {Object.entries<string>(options).map(([option, name]) => (
          <option key={option} value={option}>
            {name}
          </option>
        ))}
      </select>
    </label>
  );
}
