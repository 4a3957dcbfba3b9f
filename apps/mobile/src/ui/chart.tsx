import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import useSWRImmutable from 'swr/immutable';
import type { CanvasProps } from './chart-canvas';

/** echarts is large, so it is fetched when first needed. Through swr, since Suspense holds content back by 300 ms. */
const CANVAS = ['chart-canvas', () => import('./chart-canvas')] as const;

/** Starts that fetch while the screen's figures are still being read. */
export function usePreloadedCharts(): void {
  useSWRImmutable(...CANVAS);
}

export const CHART_FONT = '-apple-system, BlinkMacSystemFont, Roboto, Helvetica, Arial, sans-serif';

/** A chart as wide as its place. Its children lie over it. */
export function Chart({ option, height, children }: Omit<CanvasProps, 'width'> & { children?: ReactNode }) {
  const Canvas = useSWRImmutable(...CANVAS).data?.default;
  const [width, setWidth] = useState(0);
  return (
    <View
      testID="chart"
      style={{ height }}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <View aria-hidden style={styles.over}>
        {Canvas && width > 0 && <Canvas option={option} width={width} height={height} />}
      </View>
      <View style={[styles.over, styles.columns]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  over: { position: 'absolute', inset: 0 },
  columns: { flexDirection: 'row' },
});
