import { dayNumber, type DateRange, type IsoDate } from './dates';
import { chunksOf } from './lists';

export interface Point {
    x: number;
    y: number;
}

export interface DatedValue {
    date: IsoDate;
    value: number;
}

/** The days that have a value above zero. */
export const seriesOf = <Day extends { date: IsoDate }>(
    days: readonly Day[],
    valueOf: (day: Day) => number | null,
) =>
    days.flatMap((day): DatedValue[] => {
        const value = valueOf(day);
        return value ? [{ date: day.date, value }] : [];
    });

/** Cuts a range into stretches of so many days, and gives the values that fall in each. */
export function bucketsOf(
    series: readonly DatedValue[],
    range: DateRange,
    days: number,
): number[][] {
    const bucketOf = (date: IsoDate) =>
        Math.floor((dayNumber(date) - dayNumber(range.from)) / days);
    const buckets = Array.from({ length: bucketOf(range.to) + 1 }, (): number[] => []);
    for (const { date, value } of series) {
        if (date >= range.from && date <= range.to) buckets[bucketOf(date)]?.push(value);
    }
    return buckets;
}

const TREND_SHARE_PER_DAY = 0.1;

/** A moving average that gives each day a tenth of the say, and copes with missed days. */
export function trendOf(series: readonly DatedValue[]): DatedValue[] {
    let last: DatedValue | undefined;
    return series.map(({ date, value }) => {
        const days = last ? Math.max(1, dayNumber(date) - dayNumber(last.date)) : Infinity;
        const kept = (1 - TREND_SHARE_PER_DAY) ** days;
        last = { date, value: value + ((last?.value ?? value) - value) * kept };
        return last;
    });
}

/** The lowest and highest value. Spreading a long series into Math.min overflows Hermes's stack. */
export const extentOf = (values: readonly number[]) => ({
    min: values.reduce((min, value) => Math.min(min, value), Infinity),
    max: values.reduce((max, value) => Math.max(max, value), -Infinity),
});

/** Cuts a long series into stretches, and keeps its ends and the named extremes of each. */
export function thinSeries(
    points: readonly Point[],
    stretches: number,
    extremes: ('min' | 'max')[],
): Point[] {
    return chunksOf(points, Math.ceil(points.length / stretches) || 1).flatMap((stretch) => {
        const extent = extentOf(stretch.map(({ y }) => y));
        const kept = extremes.map((extreme) => stretch.find(({ y }) => y === extent[extreme]));
        kept.push(points[0], points.at(-1));
        return stretch.filter((point) => kept.includes(point));
    });
}
