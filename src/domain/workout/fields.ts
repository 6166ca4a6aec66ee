import type { Instant } from '../dates';
import { formatClock, formatDistance, roughDecimals } from '../format';
import { LIMITS } from '../limits';
import { paceClock, type PaceUnit } from '../pace';
import { readDistance, readNumber, readWeight } from '../typing/numbers';
import type { Problem, Reading } from '../typing/reading';
import { readPace, readTime } from '../typing/time';
import { fromKg, fromMetres, isRoadUnit, type RoadUnit, type Units } from '../units';
import type { RowPlace } from './edit';
import { isSet, type Entry, type Row, type SegmentRow, type SetRow, type Workout } from './model';
import {
    countIfMeasured,
    isWithinLimits,
    rowPaceUnit,
    segmentPace,
    sportOf,
    usualUnitOf,
    withDistance,
    withPace,
    withTime,
} from './segments';
import { withEffort, withTypedKg } from './sets';

export type Field = 'weight' | 'reps' | 'rir' | 'distance' | 'time' | 'pace';

export type Typed<R = Row> = { ok: true; row: R } | { ok: false; problem: Problem };

const into = <T, R>(reading: Reading<T>, apply: (value: T | null) => R): Typed<R> =>
    reading.ok ? { ok: true, row: apply(reading.value) } : reading;

function typeIntoSet(set: SetRow, field: Field, text: string, units: Units): Typed {
    if (field === 'weight') {
        return into(readWeight(text, units.weightUnit), (kg) => withTypedKg(set, kg));
    }
    if (field === 'rir') {
        return into(readNumber(text, { max: LIMITS.rir }), (rir) => ({ ...set, rir }));
    }
    const effort = set.isTimed ? readTime(text) : readNumber(text, { max: LIMITS.reps });
    return into(effort, (value) => withEffort(set, value));
}

/** A row already in km or miles stays so; any other bare number follows the settings or pool. */
function bareUnitOf(entry: Entry, { distanceM, distanceUnit }: SegmentRow, road: RoadUnit) {
    return distanceM && isRoadUnit(distanceUnit) ? distanceUnit : usualUnitOf(entry, road);
}

function typeIntoSegment(
    entry: Entry,
    row: SegmentRow,
    field: Field,
    text: string,
    road: RoadUnit,
) {
    if (field === 'distance') {
        const reading = readDistance(text, sportOf(entry), bareUnitOf(entry, row, road));
        return into(reading, (distance) => withDistance(row, distance));
    }
    if (field === 'time') return into(readTime(text), (seconds) => withTime(row, seconds));
    return into(readPace(text), (pace) => withPace(row, pace, rowPaceUnit(entry, row, road)));
}

/** Applies a field's whole text to the row as it was before the typing began. */
export function typeInto(
    { entry, row }: Pick<RowPlace, 'entry' | 'row'>,
    field: Field,
    text: string,
    units: Units,
    now: Instant,
): Typed {
    if (isSet(row)) return typeIntoSet(row, field, text, units);
    const typed = typeIntoSegment(entry, row, field, text, units.distanceUnit);
    if (!typed.ok) return typed;
    if (!isWithinLimits(typed.row)) return { ok: false, problem: { code: 'derivedTooLarge' } };
    return { ok: true, row: countIfMeasured(typed.row, now) };
}

export const weightText = (kg: number | null, { weightUnit }: Units) =>
    kg === null ? '' : String(fromKg(kg, weightUnit));

export const effortText = (effort: number | null, isTimed: boolean) =>
    effort === null ? '' : isTimed ? formatClock(effort) : String(effort);

export function distanceText({ distanceM, distanceUnit, derived }: SegmentRow): string {
    if (distanceM === null) return '';
    if (derived !== 'distance') return formatDistance(distanceM, distanceUnit);
    return `${fromMetres(distanceM, distanceUnit, roughDecimals(distanceUnit))} ${distanceUnit}`;
}

export function paceText(segment: SegmentRow, unit: PaceUnit): string {
    const pace = segmentPace(segment, unit);
    return pace === null ? '' : paceClock(pace);
}

export const effortField = (set: SetRow): Field => (set.isTimed ? 'time' : 'reps');

/** Where typing starts in a row: a segment with a known distance only needs its time. */
export function firstField(row: Row): Field {
    if (isSet(row)) return 'weight';
    return row.distanceM && row.derived !== 'distance' ? 'time' : 'distance';
}

/** Where Next leads; null when the typing is done. */
export function fieldAfter(workout: Workout, { entry, row, index }: RowPlace, field: Field) {
    const here = (next: Field) => ({ rowId: row.id, field: next });
    if (isSet(row)) {
        return field === 'rir' ? null : here(field === 'weight' ? effortField(row) : 'rir');
    }
    const isTimeKnown = row.timeSec !== null && (field === 'pace' || row.blockId !== null);
    if (field !== 'time' && !isTimeKnown) return here('time');
    // A program's warm-up, repeats and cool-down are separate exercises, typed in one go.
    const nextEntry = workout.entries[workout.entries.indexOf(entry) + 1];
    const below = entry.segments[index + 1] ?? nextEntry?.segments[0];
    return below ? { rowId: below.id, field: firstField(below) } : null;
}
