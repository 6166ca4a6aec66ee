import { insertAt, moveItem, sumOf } from '../lists';
import {
    isCompleted,
    isSet,
    rowsOf,
    type Entry,
    type Row,
    type SegmentRow,
    type Workout,
} from './model';

// Every edit returns a new workout and keeps untouched rows as they are, so only changes re-render.

export interface RowPlace<R extends Row = Row> {
    entry: Entry;
    row: R;
    index: number;
}

const placesByWorkout = new WeakMap<Entry[], Map<string, RowPlace>>();

export function findRow({ entries }: Workout, rowId: string | null): RowPlace | undefined {
    let places = placesByWorkout.get(entries);
    if (!places) {
        places = new Map();
        for (const entry of entries) {
            for (const [index, row] of rowsOf(entry).entries()) {
                places.set(row.id, { entry, row, index });
            }
        }
        placesByWorkout.set(entries, places);
    }
    return rowId === null ? undefined : places.get(rowId);
}

export function findSegment(workout: Workout, rowId: string | null) {
    const place = findRow(workout, rowId);
    return place && !isSet(place.row) ? (place as RowPlace<SegmentRow>) : undefined;
}

export const findEntry = (workout: Workout, entryId: string) =>
    workout.entries.find(({ id }) => id === entryId);

export const countRows = (workout: Workout) =>
    sumOf(workout.entries, (entry) => rowsOf(entry).length);

export const withRows = (entry: Entry, rows: readonly Row[]): Entry => ({
    ...entry,
    sets: rows.filter(isSet),
    segments: rows.filter((row): row is SegmentRow => !isSet(row)),
});

export const changeEntry = (workout: Workout, id: string, change: (entry: Entry) => Entry) => ({
    ...workout,
    entries: workout.entries.map((entry) => (entry.id === id ? change(entry) : entry)),
});

/** Swaps in new versions of rows that belong to one entry. */
export function replaceRows(workout: Workout, rows: readonly Row[]): Workout {
    const place = findRow(workout, rows[0]?.id ?? null);
    if (!place) return workout;
    const byId = new Map(rows.map((row) => [row.id, row]));
    const replaced = rowsOf(place.entry).map((row) => byId.get(row.id) ?? row);
    return changeEntry(workout, place.entry.id, (entry) => withRows(entry, replaced));
}

export const insertRows = (entry: Entry, index: number, rows: readonly Row[]) =>
    withRows(entry, insertAt(rowsOf(entry), index, rows));

export const removeRows = (entry: Entry, rows: readonly Row[]) =>
    withRows(
        entry,
        rowsOf(entry).filter((row) => !rows.some(({ id }) => id === row.id)),
    );

export function moveEntry(workout: Workout, entryId: string, step: -1 | 1): Workout {
    const index = workout.entries.findIndex(({ id }) => id === entryId);
    return { ...workout, entries: moveItem(workout.entries, index, index + step) };
}

/** The first row still to do after the given one, wrapping round to any that were skipped. */
export function nextPendingRow(workout: Workout, afterRowId: string | null): Row | undefined {
    const rows = workout.entries.flatMap(rowsOf);
    const start = rows.findIndex(({ id }) => id === afterRowId) + 1;
    return [...rows.slice(start), ...rows.slice(0, start)].find((row) => !isCompleted(row));
}
