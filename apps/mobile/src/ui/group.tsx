import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from './field-error';
import { Text } from './text';
import { radius, space, useColors } from './theme';
import { Touchable } from './touchable';

/** Lines a separator up with the text of rows that start with a tile. */
export const TILE_INSET = 64;
export const ICON_INSET = 50;

export function Separator({ inset = space.md }: { inset?: number }) {
  return <View style={[styles.separator, { marginLeft: inset, backgroundColor: useColors().separator }]} />;
}

interface GroupProps {
  title?: string;
  /** A link at the end of the title. */
  action?: { label: string; onPress: () => void };
  footer?: string;
  error?: string;
  inset?: number;
  children: ReactNode;
}

/** An inset list of rows, with a line between each two. */
export function Group({ title, action, footer, error, inset, children }: GroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title && (
        <View style={styles.header}>
          <Text role="heading" aria-level={2} variant="label" tone="muted" style={styles.title}>
            {title}
          </Text>
          {action && (
            <Touchable
              aria-label={`${action.label}: ${title}`}
              onPress={action.onPress}
              style={styles.action}
            >
              <Text variant="label" tone="accent">
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      )}
      <View style={[styles.rows, { backgroundColor: useColors().surface }]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator inset={inset} />}
            {row}
          </Fragment>
        ))}
        <FieldError message={error} style={styles.error} />
      </View>
      {footer && (
        <Text variant="caption" tone="muted" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
  },
  title: { flex: 1 },
  action: { marginVertical: -12, paddingLeft: space.md },
  rows: { borderRadius: radius.group, overflow: 'hidden' },
  separator: { height: StyleSheet.hairlineWidth },
  error: { paddingHorizontal: space.md, paddingBottom: space.sm },
  footer: { paddingHorizontal: space.md, paddingTop: space.sm },
});
