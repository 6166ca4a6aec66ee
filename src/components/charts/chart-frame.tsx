import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useColors } from '@/theme';

import { Column, Row } from '../layout/stacks';
import { Text } from '../text';

const PLOT_HEIGHT = 132;
/** Room for a dot or a round cap at the edge of the plot. */
export const PLOT_INSET = 6;

export interface ChartProps {
    /** Says in words what the chart shows, for screen readers. */
    label: string;
    formatValue: (value: number) => string;
    /** Under the left and the right end. */
    ends: readonly [string, string];
}

interface ChartFrameProps extends ChartProps {
    /** The values at the bottom and the top edge; a pace chart has the larger one below. */
    bottom: number;
    top: number;
    children: (width: number, yOf: (value: number) => number) => ReactNode;
}

export function ChartFrame({ label, formatValue, ends, bottom, top, children }: ChartFrameProps) {
    const colors = useColors();
    const [width, setWidth] = useState(0);
    const ticks = top === bottom ? [top] : [top, (top + bottom) / 2, bottom];
    const yOf = (value: number) =>
        top === bottom
            ? PLOT_HEIGHT / 2
            : PLOT_INSET + ((top - value) / (top - bottom)) * (PLOT_HEIGHT - 2 * PLOT_INSET);

    return (
        <View accessible role="img" aria-label={label} style={styles.chart}>
            <View style={[styles.axis, ticks.length === 1 && styles.loneTick]}>
                {ticks.map((tick) => (
                    <Tick key={tick}>{formatValue(tick)}</Tick>
                ))}
            </View>
            <Column gap={4} fills onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
                <Svg width={width} height={PLOT_HEIGHT}>
                    {ticks.map((tick) => (
                        <Line
                            key={tick}
                            x2={width}
                            y1={yOf(tick)}
                            y2={yOf(tick)}
                            stroke={colors.border}
                            strokeWidth={0.5}
                        />
                    ))}
                    {width > 0 && children(width, yOf)}
                </Svg>
                <Row style={ends[0] === ends[1] ? styles.loneTick : styles.ends}>
                    {[...new Set(ends)].map((end) => (
                        <Tick key={end}>{end}</Tick>
                    ))}
                </Row>
            </Column>
        </View>
    );
}

const Tick = ({ children }: { children: string }) => (
    <Text variant="label" color="muted">
        {children}
    </Text>
);

const styles = StyleSheet.create({
    chart: { flexDirection: 'row', gap: 8 },
    axis: { height: PLOT_HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
    loneTick: { justifyContent: 'center' },
    ends: { justifyContent: 'space-between' },
});
