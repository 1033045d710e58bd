import { area, curveMonotoneX } from 'd3-shape';
import { useId, type ReactElement } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useColors } from '../ui/ThemeProvider';
import type { LineChartLayout } from './lineChartLayout';

interface ChartSeriesProps {
  layout: LineChartLayout;
  values: number[];
  /** Marks every point. The last point always has a ring. */
  hasDots: boolean;
}

export function ChartSeries({ layout, values, hasDots }: ChartSeriesProps): ReactElement | null {
  const colors = useColors();
  const gradientId = useId();
  const { plot, getX, getY } = layout;
  const lastValue = values.at(-1);
  if (lastValue === undefined) return null;

  const createAreaPath = area<number>((_value, index) => getX(index), plot.bottom, getY).curve(
    curveMonotoneX,
  );
  const createLinePath = createAreaPath.lineY1();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.24} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0.03} />
        </LinearGradient>
      </Defs>
      <Path d={createAreaPath(values) ?? ''} fill={`url(#${gradientId})`} />
      <Path
        d={createLinePath(values) ?? ''}
        fill="none"
        stroke={colors.accent}
        strokeWidth={3}
        strokeLinecap="round"
      />
      {hasDots &&
        values.map((value, index) => (
          <Circle
            key={index}
            cx={getX(index)}
            cy={getY(value)}
            r={4.5}
            fill={colors.accent}
            stroke={colors.surface}
            strokeWidth={1.5}
          />
        ))}
      <Circle
        cx={getX(values.length - 1)}
        cy={getY(lastValue)}
        r={5}
        fill={colors.surface}
        stroke={colors.accent}
        strokeWidth={3}
      />
    </>
  );
}
