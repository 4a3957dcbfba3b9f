import { StyleSheet, View } from 'react-native';
import { radius, useColors } from './theme';

interface Props {
  label: string;
  /** From 0 to 1. More shows as full. */
  fraction: number;
  fill?: 'accentFill' | 'warningFill' | 'dangerFill';
  /** A tick across the bar, from 0 to 1. */
  mark?: number;
}

function percent(fraction: number): number {
  return Math.round(100 * Math.min(Math.max(fraction, 0), 1));
}

export function ProgressBar({ label, fraction, fill = 'accentFill', mark }: Props) {
  const colors = useColors();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent(fraction)}
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      <View style={[styles.bar, { width: `${percent(fraction)}%`, backgroundColor: colors[fill] }]} />
      {mark !== undefined && (
        <View style={[styles.mark, { left: `${percent(mark)}%`, backgroundColor: colors.text }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.round },
  mark: { position: 'absolute', top: -3, width: 2, height: 14, marginLeft: -1, borderRadius: 1 },
  bar: { height: 8, borderRadius: radius.round },
});
