import type { CSSProperties } from 'react';
import type { DateInputProps } from './date-input';

const STYLE: CSSProperties = {
  flex: 1,
  minWidth: 0,
  minHeight: 44,
  padding: 0,
  border: 0,
  background: 'none',
  font: '17px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
};

export function DateInput({ label, value, max, onChange, color }: DateInputProps) {
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      max={max}
      onChange={(event) => onChange(event.target.value)}
      style={{ ...STYLE, color }}
    />
  );
}
