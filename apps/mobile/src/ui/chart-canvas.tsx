import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import { init, use as register, type EChartsCoreOption } from 'echarts/core';
// One by one, since the package's index would bring every kind of chart.
import 'echarts/lib/chart/bar';
import 'echarts/lib/chart/line';
import 'echarts/lib/chart/pie';
import 'echarts/lib/component/gridSimple';
import { useEffect, useRef } from 'react';

register(SVGRenderer);

export interface CanvasProps {
  option: EChartsCoreOption;
  width: number;
  height: number;
}

/** Only draws. The buttons laid over it take the taps, so a screen reader gets them too and the page still scrolls. */
export default function ChartCanvas({ option, width, height }: CanvasProps) {
  const surface = useRef<HTMLElement>(null);
  // Every option is plain data, so equal text means an equal chart.
  const optionText = JSON.stringify(option);
  useEffect(() => {
    const chart = init(surface.current, null, { renderer: 'svg', width, height });
    chart.setOption({ animation: false, ...(JSON.parse(optionText) as EChartsCoreOption) });
    return () => chart.dispose();
  }, [optionText, width, height]);
  return <SvgChart ref={surface} handleGesture={false} />;
}
