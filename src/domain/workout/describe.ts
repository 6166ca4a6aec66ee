import type { Sport } from '../exercise';
import { formatClock, formatDistance, formatTotalDistance } from '../format';
import { groupBy, sumOf } from '../lists';
import { distanceUnitOf, formatPace } from '../pace';
import type { RoadUnit } from '../units';
import { isCompleted, type SegmentRow } from './model';
import { segmentTotals } from './totals';

/** What repeats have in common: their distance or, lacking one, their time. */
export function repeatSize({ distanceM, distanceUnit, timeSec, derived }: SegmentRow): string {
    if (distanceM && derived !== 'distance') return formatDistance(distanceM, distanceUnit);
    return timeSec ? formatClock(timeSec) : '';
}

/** 8 × 400 m, or null when the rows are not repeats of one size. */
export function repeatsLabel(segments: readonly SegmentRow[]): string | null {
    const [size, ...otherSizes] = groupBy(segments, repeatSize).keys();
    const areRepeats = size && otherSizes.length === 0 && segments.length > 1;
    return areRepeats ? `${segments.length} × ${size}` : null;
}

export interface Headline {
    /** 8 × 400 m, 5 km or 30:00. */
    amount: string;
    pace: string | null;
}

/** Names a run or swim by its main set of repeats, or else by its whole distance. */
export function headlineOf(
    sport: Sport,
    segments: readonly SegmentRow[],
    road: RoadUnit,
): Headline | null {
    const completed = segments.filter(isCompleted);
    const work = completed.filter((segment) => segment.kind === 'work');
    const timeIn = (rows: SegmentRow[]) => sumOf(rows, (row) => row.timeSec);
    const isMain = (rows: SegmentRow[]) =>
        timeIn(work) > 0 ? timeIn(rows) > (timeIn(work) * 2) / 3 : rows.length === work.length;
    const mainSet = [...groupBy(work, repeatSize).values()].find(isMain) ?? [];
    const repeats = repeatsLabel(mainSet);

    const totals = segmentTotals(sport, repeats ? mainSet : completed, road);
    const { distanceM, movingSec, overallPace, paceUnit } = totals;
    if (distanceM === 0 && movingSec === 0) return null;
    const whole =
        distanceM > 0
            ? formatTotalDistance(distanceM, distanceUnitOf(paceUnit))
            : formatClock(movingSec);
    return {
        amount: repeats ?? whole,
        pace: overallPace === null ? null : formatPace(overallPace, paceUnit),
    };
}
