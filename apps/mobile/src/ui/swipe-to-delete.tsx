import { useMemo, useState, type ReactNode } from 'react';
import { Animated, PanResponder, StyleSheet, View } from 'react-native';
import { Text } from './text';
import { space, useColors } from './theme';

const STARTS_AT = 10;
const COMMITS_AT = 72;

/** A swipe to the left asks to delete the row. It needs only React Native's own gestures, which keeps rows cheap. */
export function SwipeToDelete({ onDelete, children }: { onDelete: () => void; children: ReactNode }) {
  const colors = useColors();
  const [offset] = useState(() => new Animated.Value(0));
  const [isSwiping, setSwiping] = useState(false);

  const responder = useMemo(() => {
    const settle = () =>
      Animated.timing(offset, { toValue: 0, duration: 160, useNativeDriver: false }).start(() =>
        setSwiping(false),
      );
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
        dx < -STARTS_AT && Math.abs(dx) > 2 * Math.abs(dy),
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: () => setSwiping(true),
      onPanResponderMove: (_event, { dx }) => offset.setValue(Math.min(dx, 0)),
      onPanResponderTerminate: settle,
      onPanResponderRelease: (_event, { dx }) => {
        settle();
        if (dx < -COMMITS_AT) onDelete();
      },
    });
  }, [offset, onDelete]);

  return (
    <View {...responder.panHandlers}>
      {isSwiping && (
        <View style={[styles.behind, styles.untappable, { backgroundColor: colors.dangerFill }]}>
          <Text variant="headline" tone="onFill">
            Delete
          </Text>
        </View>
      )}
      <Animated.View
        style={[
          isSwiping && styles.untappable,
          { backgroundColor: colors.surface, transform: [{ translateX: offset }] },
        ]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  behind: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.md,
  },
  // Otherwise a browser ends a mouse swipe with a click on the row.
  untappable: { pointerEvents: 'none' },
});
