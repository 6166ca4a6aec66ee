import { moveItem, runsOf, type Run } from '../lists';
import { insertRows, withRows } from './edit';
import { isSet, rowsOf, type Entry, type Row, type SegmentRow } from './model';
import { hasMeasure } from './segments';

const blockIdOf = (row: Row) => (isSet(row) ? null : row.blockId);

/** An entry's rows in the units that move together: each block, and each row outside one. */
export const groupsOf = <R extends Row>(rows: readonly R[]): Run<R>[] =>
    runsOf(rows, (a, b) => blockIdOf(a) !== null && blockIdOf(a) === blockIdOf(b));

/** The block that a segment is in, or just that segment. */
export const blockAround = (entry: Entry, rowId: string): SegmentRow[] =>
    groupsOf(entry.segments).find((group) => group.some(({ id }) => id === rowId)) ?? [];

/** Which repeat of how many a segment is; null outside a block. */
export function placeInBlock({ segments }: Entry, index: number) {
    const blockId = segments[index]?.blockId ?? null;
    if (blockId === null) return null;
    let [first, last] = [index, index];
    while (segments[first - 1]?.blockId === blockId) first -= 1;
    while (segments[last + 1]?.blockId === blockId) last += 1;
    return last > first ? { repeat: index - first + 1, count: last - first + 1 } : null;
}

export function repeatsOf(model: SegmentRow, count: number, newId: () => string): SegmentRow[] {
    const blockId = count > 1 ? newId() : null;
    return Array.from({ length: count }, () => ({ ...model, id: newId(), blockId }));
}

/** Adds repeats at the end, in place of a last row that is still empty. */
export function appendRepeats(entry: Entry, repeats: readonly SegmentRow[]): Entry {
    const last = entry.segments.at(-1);
    const kept = last && !hasMeasure(last) ? entry.segments.slice(0, -1) : entry.segments;
    return withRows(entry, [...kept, ...repeats]);
}

/** The same row, still to be done and not yet rated. */
export const pendingCopy = <R extends Row>(row: R, id: string): R => ({
    ...row,
    ...(isSet(row) ? { rir: null } : { rpe: null }),
    id,
    completedAt: null,
});

/** Copies one row, or a whole block as a new block, to just after itself. */
export function duplicateRows(entry: Entry, rows: readonly Row[], newId: () => string): Entry {
    const block = rows.length > 1 ? { blockId: newId() } : {};
    const copies = rows.map((row) => ({ ...pendingCopy(row, newId()), ...block }));
    const lastIndex = rowsOf(entry).findIndex(({ id }) => id === rows.at(-1)?.id);
    return insertRows(entry, lastIndex + 1, copies);
}

/** Moves a repeat within its block, or a lone row or whole block past its neighbour. */
export function moveRows(entry: Entry, rows: readonly Row[], step: -1 | 1): Entry | null {
    const groups = groupsOf(rowsOf(entry));
    const isFirstMoved = ({ id }: Row) => id === rows[0]?.id;
    const groupIndex = groups.findIndex((group) => group.some(isFirstMoved));
    const group = groups[groupIndex];
    if (!group) return null;

    if (group.length === rows.length) {
        if (!groups[groupIndex + step]) return null;
        return withRows(entry, moveItem(groups, groupIndex, groupIndex + step).flat());
    }
    const index = group.findIndex(isFirstMoved);
    if (!group[index + step]) return null;
    const reordered = moveItem(group, index, index + step);
    return withRows(
        entry,
        groups.flatMap((one) => (one === group ? reordered : one)),
    );
}
