import { DateInput } from '@/platform/date-input';
import { Field } from './text-field';
import { useColors, useIsDark } from './theme';

interface Props {
  label: string;
  value: string;
  max?: string;
  error?: string;
  onChange: (text: string) => void;
}

export function DateField({ error, ...props }: Props) {
  return (
    <Field label={props.label} error={error}>
      <DateInput {...props} color={useColors().text} dark={useIsDark()} />
    </Field>
  );
}
