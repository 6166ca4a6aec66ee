import { Circle, Polyline } from 'react-native-svg';

import { dayNumber } from '@/domain/dates';
import { extentOf, thinSeries, type DatedValue, type Point } from '@/domain/series';
import { formatAxisDate } from '@/locale/dates';
import { useColors } from '@/theme';

import { ChartFrame, PLOT_INSET, type ChartProps } from './chart-frame';

const STRETCHES = 60;
const MOST_DOTS = 30;

interface LineChartProps extends Omit<ChartProps, 'ends'> {
    /** Oldest first. */
    series: readonly DatedValue[];
    /** Drawn as the main line, with the series itself faint behind it. */
    trend?: readonly DatedValue[];
    /** For paces, where the smaller number is the better one. */
    isLowerBetter?: boolean;
}

/** Values over time, from a single point to ten years of them. */
export function LineChart({ series, trend, isLowerBetter, ...chart }: LineChartProps) {
    const colors = useColors();
    const [first, last] = [series[0], series.at(-1)];
    if (!first || !last) return null;

    // Over years, progress is the best of each stretch; a series with a trend keeps its spread.
    const best = isLowerBetter ? 'min' : 'max';
    const toPoints = (values: readonly DatedValue[]) =>
        thinSeries(
            values.map(({ date, value }) => ({ x: dayNumber(date), y: value })),
            STRETCHES,
            trend ? ['min', 'max'] : [best],
        );
    const points = toPoints(series);
    const { min, max } = extentOf(points.map(({ y }) => y));
    const firstDay = dayNumber(first.date);
    const days = dayNumber(last.date) - firstDay;
    const seriesColor = trend ? colors.border : colors.chart;

    return (
        <ChartFrame
            {...chart}
            ends={[formatAxisDate(first.date), formatAxisDate(last.date)]}
            bottom={isLowerBetter ? max : min}
            top={isLowerBetter ? min : max}
        >
            {(width, yOf) => {
                const xOf = (x: number) =>
                    PLOT_INSET + (days ? (x - firstDay) / days : 0.5) * (width - 2 * PLOT_INSET);
                const line = (through: readonly Point[], color: string) => (
                    <Polyline
                        points={through.map(({ x, y }) => `${xOf(x)},${yOf(y)}`).join(' ')}
                        fill="none"
                        stroke={color}
                        strokeWidth={2}
                        strokeLinejoin="round"
                    />
                );
                const dots = points.length <= MOST_DOTS ? points : [];
                return (
                    <>
                        {line(points, seriesColor)}
                        {trend && line(toPoints(trend), colors.chart)}
                        {dots.map(({ x, y }, index) => (
                            <Circle
                                key={index}
                                cx={xOf(x)}
                                cy={yOf(y)}
                                r={3.5}
                                fill={colors.chart}
                            />
                        ))}
                    </>
                );
            }}
        </ChartFrame>
    );
}
