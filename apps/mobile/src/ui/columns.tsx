import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useIsWide } from './theme';

/** Stacks its children, or deals them into two columns in a wide window. */
export function Columns({ children }: { children: ReactNode }) {
  const isWide = useIsWide();
  if (!isWide) return <View style={styles.stack}>{children}</View>;
  const items = Children.toArray(children);
  return (
    <View style={styles.pair}>
      {[0, 1].map((column) => (
        <View key={column} style={[styles.stack, styles.half]}>
          {items.filter((_item, index) => index % 2 === column)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.lg },
  pair: { flexDirection: 'row', gap: space.lg },
  half: { flex: 1 },
});
