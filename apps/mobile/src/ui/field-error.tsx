import { createContext, useContext, useEffect, useRef } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { space } from './theme';

/** Set by a scrolling form, which brings an error into view when it appears. */
export const RevealContext = createContext<((view: View) => void) | null>(null);

export function FieldError({ message, style }: { message?: string; style?: StyleProp<ViewStyle> }) {
  const view = useRef<View>(null);
  const reveal = useContext(RevealContext);
  useEffect(() => {
    if (message && view.current) reveal?.(view.current);
  }, [message, reveal]);

  if (!message) return null;
  return (
    <View ref={view} role="alert" accessible aria-live="polite" style={[styles.error, style]}>
      <Icon name="alert" size={16} tone="danger" />
      <Text variant="detail" tone="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: space.xs },
  message: { flex: 1 },
});
