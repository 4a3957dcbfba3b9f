import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useIsWide } from './theme';

/** Stacks its children, or deals them into two columns in a wide window. */
export function Columns({ isTight, children }: { isTight?: boolean; children: ReactNode }) {
  const isWide = useIsWide();
  const stack = { gap: isTight ? space.md : space.lg };
  if (!isWide) return <View style={stack}>{children}</View>;
  const items = Children.toArray(children);
  return (
    <View style={[styles.pair, stack]}>
      {[0, 1].map((column) => (
        <View key={column} style={[stack, styles.half]}>
          {items.filter((_item, index) => index % 2 === column)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row' },
  half: { flex: 1 },
});
