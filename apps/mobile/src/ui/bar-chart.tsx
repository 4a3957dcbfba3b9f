import { StyleSheet, View } from 'react-native';
import { Chart, CHART_FONT } from './chart';
import { Text } from './text';
import { radius, space, useColors, type Colors } from './theme';
import { Touchable } from './touchable';

export interface Column {
  /** Under the bars. It can have several lines. */
  label: string;
  /** What a screen reader says. */
  description: string;
  /** One for each series, with the text above it. */
  bars: { value: number; text?: string }[];
  /** A level that the bar is measured against. */
  mark?: number;
  onPress: () => void;
}

interface Props {
  columns: Column[];
  series: { name: string; color: keyof Colors }[];
  markName?: string;
  isStacked?: boolean;
}

export function BarChart({ columns, series, markName, isStacked }: Props) {
  const colors = useColors();
  const text = { fontFamily: CHART_FONT, fontSize: 11, color: colors.muted };
  const hasMarks = columns.some(({ mark }) => mark !== undefined);
  const bars = series.map(({ color }, index) => ({
    type: 'bar',
    silent: true,
    stack: isStacked ? 'all' : undefined,
    barMaxWidth: series.length > 1 && !isStacked ? 16 : 30,
    itemStyle: { color: colors[color], borderRadius: isStacked ? 0 : 4 },
    data: columns.map(({ bars: { [index]: bar } }) => ({
      value: bar?.value,
      label: { ...text, show: !!bar?.text, position: 'top', color: colors.text, formatter: bar?.text },
    })),
  }));
  const marks = {
    type: 'line',
    silent: true,
    symbol: 'rect',
    symbolSize: [38, 2],
    lineStyle: { opacity: 0 },
    itemStyle: { color: colors.text },
    data: columns.map(({ mark }) => mark ?? null),
  };
  const option = {
    grid: {
      left: 0,
      right: 0,
      top: 20,
      bottom: 8 + 14 * Math.max(...columns.map(({ label }) => label.split('\n').length)),
      outerBoundsMode: 'none',
    },
    xAxis: {
      type: 'category',
      data: columns.map(({ label }) => label),
      axisLabel: { ...text, interval: 0, lineHeight: 14 },
      axisTick: { show: false },
      axisLine: { lineStyle: { color: colors.separator } },
    },
    yAxis: { type: 'value', show: false },
    series: hasMarks ? [...bars, marks] : bars,
  };
  const legend = [
    ...(series.length > 1 ? series : []),
    ...(hasMarks && markName ? [{ name: markName, color: 'text' as const }] : []),
  ];
  return (
    <>
      <Chart option={option} height={176}>
        {columns.map(({ label, description, onPress }) => (
          <Touchable key={label} aria-label={description} onPress={onPress} style={styles.column} />
        ))}
      </Chart>
      {legend.length > 0 && (
        <View aria-hidden style={styles.legend}>
          {legend.map(({ name, color }) => (
            <View key={name} style={styles.entry}>
              <View
                style={[styles.swatch, name === markName && styles.line, { backgroundColor: colors[color] }]}
              />
              <Text variant="caption" tone="muted">
                {name}
              </Text>
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, minWidth: 0, borderRadius: radius.control },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  line: { width: 14, height: 2 },
});
