import { StyleSheet, Switch, View } from 'react-native';
import { Row } from './row';
import { useColors } from './theme';
import { Touchable } from './touchable';

interface Props {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, since a switch alone is too small a target. */
export function SwitchRow({ title, subtitle, value, onChange }: Props) {
  const colors = useColors();
  // react-native-web takes the thumb's colour for a switch that is on from a property of its own.
  const thumb = { thumbColor: colors.onFill, activeThumbColor: colors.onFill };
  const picture = (
    <View aria-hidden style={styles.picture}>
      <Switch value={value} trackColor={{ true: colors.accentFill, false: colors.control }} {...thumb} />
    </View>
  );
  return (
    <Touchable role="switch" aria-label={title} aria-checked={value} onPress={() => onChange(!value)}>
      <Row title={title} subtitle={subtitle} trailing={picture} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
