import { Switch } from 'react-native';
import { Row } from './row';
import { useColors } from './theme';

interface Props {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, value, onChange }: Props) {
  const colors = useColors();
  // react-native-web takes the thumb's colour for a switch that is on from a property of its own.
  const thumb = { thumbColor: colors.onFill, activeThumbColor: colors.onFill };
  const toggle = (
    <Switch
      aria-label={title}
      value={value}
      onValueChange={onChange}
      trackColor={{ true: colors.accentFill }}
      hitSlop={12}
      {...thumb}
    />
  );
  return <Row title={title} subtitle={subtitle} trailing={toggle} />;
}
