import { StyleSheet } from 'react-native';
import { Button } from './button';
import { FLOATING_SHADOW, radius, space } from './theme';

export function FloatingButton({ label, onPress }: { label: string; onPress: () => void }) {
  return <Button label={label} icon="plus" onPress={onPress} style={styles.floating} />;
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    minHeight: 56,
    paddingRight: 22,
    borderRadius: radius.round,
    boxShadow: FLOATING_SHADOW,
  },
});
