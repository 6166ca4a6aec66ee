import { Line, Path } from 'react-native-svg';

import { extentOf } from '@/domain/series';
import { useColors } from '@/theme';

import { ChartFrame, type ChartProps } from './chart-frame';

const WIDEST_BAR = 14;

export interface Bar {
    /** Null leaves a gap. */
    value: number | null;
    isFaint?: boolean;
}

interface BarChartProps extends ChartProps {
    bars: readonly Bar[];
    /** Drawn as a dashed line. */
    goal?: number | null;
    /** For paces: the smallest value gets the tallest bar. */
    isLowerBetter?: boolean;
}

export function BarChart({ bars, goal, isLowerBetter, ...chart }: BarChartProps) {
    const colors = useColors();
    const values = [...bars.map(({ value }) => value), goal ?? null].filter((v) => v !== null);
    if (values.length === 0) return null;

    const { min, max } = extentOf(values);
    // The slowest split still needs a bar to stand on.
    const bottom = isLowerBetter ? max + Math.max((max - min) / 2, max / 20) : 0;

    return (
        <ChartFrame {...chart} bottom={bottom} top={isLowerBetter ? min : max}>
            {(width, yOf) => {
                const slot = width / bars.length;
                const strokes = (areFaint: boolean) => (
                    <Path
                        d={bars
                            .map(({ value, isFaint = false }, index) =>
                                value && isFaint === areFaint
                                    ? `M${(index + 0.5) * slot} ${yOf(bottom)}V${yOf(value)}`
                                    : '',
                            )
                            .join('')}
                        stroke={areFaint ? colors.border : colors.chart}
                        strokeWidth={Math.min(WIDEST_BAR, slot * 0.65)}
                    />
                );
                return (
                    <>
                        {strokes(true)}
                        {strokes(false)}
                        {goal ? (
                            <Line
                                x2={width}
                                y1={yOf(goal)}
                                y2={yOf(goal)}
                                stroke={colors.text}
                                strokeDasharray="4 4"
                            />
                        ) : null}
                    </>
                );
            }}
        </ChartFrame>
    );
}
