import { useState, type ReactNode } from 'react';
import { Group } from './group';
import { Row } from './row';
import { Sheet } from './sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  leading?: ReactNode;
}

interface Props<Value> {
  title: string;
  /** A function, so that a long list costs nothing until it is opened. */
  options: () => readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Draws the control that opens the list. */
  children: (open: () => void) => ReactNode;
}

/** A control that opens a sheet with a list to choose one from. */
export function Picker<Value>({ title, options, value, onChange, children }: Props<Value>) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      {children(() => setOpen(true))}
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Group>
            {options().map((option) => (
              <Row
                key={String(option.value)}
                title={option.label}
                value={option.detail}
                leading={option.leading}
                checked={option.value === value}
                onPress={() => {
                  setOpen(false);
                  onChange(option.value);
                }}
              />
            ))}
          </Group>
        </Sheet>
      )}
    </>
  );
}
