import { chunksOf } from './lists';

export interface Point {
    x: number;
    y: number;
}

/** The lowest and highest value. Spreading a long series into Math.min overflows Hermes's stack. */
export const extentOf = (values: readonly number[]) => ({
    min: values.reduce((min, value) => Math.min(min, value), Infinity),
    max: values.reduce((max, value) => Math.max(max, value), -Infinity),
});

/** Thins a series to about `most` points, keeping its ends and each stretch's low and high. */
export function thinSeries(points: readonly Point[], most: number): readonly Point[] {
    if (points.length <= most) return points;
    const stretches = chunksOf(points, Math.ceil((points.length * 2) / most));
    return stretches.flatMap((stretch) => {
        const { min, max } = extentOf(stretch.map(({ y }) => y));
        const kept = [min, max].map((y) => stretch.find((point) => point.y === y));
        kept.push(points[0], points.at(-1));
        return stretch.filter((point) => kept.includes(point));
    });
}
