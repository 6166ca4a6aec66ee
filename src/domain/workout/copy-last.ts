import { pendingCopy } from './blocks';
import { withRows } from './edit';
import { isCompleted, type Entry, type Row, type SegmentRow, type SetRow } from './model';
import { withPool } from './segments';

/** Lays last time's rows over today's, around any that are already completed. */
function layOver<R extends Row>(
    current: R[],
    previous: R[],
    newId: () => string,
    beyond: (row: R) => R[],
): R[] {
    return Array.from({ length: Math.max(current.length, previous.length) }, (_, index): R[] => {
        const row: R | undefined = current[index];
        const source: R | undefined = previous[index];
        if (row && isCompleted(row)) return [row];
        if (source) return [pendingCopy(source, row?.id ?? newId())];
        return row ? beyond(row) : [];
    }).flat();
}

/** Warm-ups and working sets are matched apart. Sets beyond last time's start from its final one. */
const copySets = (current: SetRow[], previous: SetRow[], newId: () => string) =>
    [true, false].flatMap((isWarmUp) => {
        const alike = (sets: SetRow[]) => sets.filter((set) => set.isWarmUp === isWarmUp);
        const final = alike(previous).at(-1);
        return layOver(alike(current), alike(previous), newId, (set) => [
            final ? pendingCopy(final, set.id) : set,
        ]);
    });

/** Last time's times on a program's own repeats; null when the two have no distance in common. */
function fillPlan(current: SegmentRow[], previous: SegmentRow[]): SegmentRow[] | null {
    const filled = current.map((row, index) => {
        const alike = previous.filter(({ distanceM }) => distanceM && distanceM === row.distanceM);
        const source = alike[index] ?? alike.at(-1);
        return source && !isCompleted(row) ? { ...row, timeSec: source.timeSec } : row;
    });
    return filled.some((row, index) => row !== current[index]) ? filled : null;
}

/** Brings back last time's rows, in order. A program day keeps its repeats, rests and targets. */
export function copyLast(entry: Entry, last: Entry, newId: () => string, isPlanned = false): Entry {
    if (entry.exercise.type === 'strength')
        return withRows(entry, copySets(entry.sets, last.sets, newId));

    const planned = isPlanned ? fillPlan(entry.segments, last.segments) : null;
    const copied = withRows(
        entry,
        planned ?? layOver(entry.segments, last.segments, newId, () => []),
    );
    const { poolLength, poolUnit } = entry;
    return entry.exercise.type === 'swim' && poolUnit !== last.poolUnit
        ? withPool(copied, { poolLength, poolUnit })
        : copied;
}
