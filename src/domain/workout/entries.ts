import type { ExerciseBrief } from '../exercise';
import { convertPace } from '../pace';
import { plannedPaceUnit, type Prescription } from '../program';
import type { Settings } from '../settings';
import { toMetres } from '../units';
import { pendingCopy, repeatsOf } from './blocks';
import { withRows } from './edit';
import {
    completedPart,
    isCompleted,
    isSet,
    rowsOf,
    type Entry,
    type EquipmentProfile,
    type Row,
    type SegmentRow,
    type Workout,
} from './model';
import { blankSegment, sportOf } from './segments';
import { blankSet, withEquipment } from './sets';

/** What making new rows needs from outside. */
export interface RowKit {
    newId: () => string;
    settings: Settings;
    profiles: readonly EquipmentProfile[];
}

/** Each exercise's entries in the last workout that had it, with completed rows only. */
export type LastTime = Record<string, Entry[] | undefined>;

/** An exercise done twice in a workout is matched first to first and second to second. */
export function lastTimeOf(workout: Workout, entry: Entry, lastTime: LastTime): Entry | null {
    const previous = lastTime[entry.exercise.id];
    const twins = workout.entries.filter(({ exercise }) => exercise.id === entry.exercise.id);
    return previous?.[twins.findIndex(({ id }) => id === entry.id)] ?? previous?.[0] ?? null;
}

function startingSets(entry: Entry, plan: Prescription | null, last: Entry | null, kit: RowKit) {
    const lastSet = last?.sets.at(-1);
    const profile = kit.profiles.find(({ id }) => id === lastSet?.equipmentProfileId);
    const isPlanned = plan && (plan.durationSec !== null || plan.repsMin !== null);
    const isTimed = isPlanned ? plan.repsMin === null : (lastSet ?? entry.exercise).isTimed;

    return Array.from({ length: plan?.sets ?? last?.sets.length ?? 1 }, (_, index) => {
        const isWarmUp = !plan && (last?.sets[index]?.isWarmUp ?? false);
        const set = { ...blankSet(kit.newId(), isTimed), isWarmUp };
        // The implement's weight stays empty, so that last time's shows as the hint.
        return profile ? { ...withEquipment(set, profile), implementKg: null } : set;
    });
}

function startingSegments(entry: Entry, plan: Prescription | null, kit: RowKit): SegmentRow[] {
    const blank = blankSegment(kit.newId(), entry, kit.settings.distanceUnit);
    if (!plan) return [blank];

    const distanceUnit = plan.distanceUnit ?? blank.distanceUnit;
    const paceUnit = plannedPaceUnit(sportOf(entry), plan.distanceUnit);
    const model = {
        ...blank,
        distanceM: plan.distance && toMetres(plan.distance, distanceUnit),
        distanceUnit,
        timeSec: plan.durationSec,
        targetPaceSecPerKm: plan.targetPaceSec && convertPace(plan.targetPaceSec, paceUnit, 'km'),
    };
    return repeatsOf(model, plan.sets, kit.newId).map((segment, index) => ({
        ...segment,
        restSec: (index < plan.sets - 1 ? plan.restSetSec : plan.restAfterSec) || null,
    }));
}

/** An exercise as it enters a workout, with a copy of its targets if a program gave any. */
export function newEntry(
    exercise: ExerciseBrief,
    plan: Prescription | null,
    last: Entry | null,
    kit: RowKit,
): Entry {
    const { restSetSec, restAfterSec } = plan ?? kit.settings;
    const entry: Entry = {
        id: kit.newId(),
        exercise,
        repsMin: plan?.repsMin ?? null,
        repsMax: plan?.repsMax ?? null,
        targetTimeSec: plan?.durationSec ?? null,
        restSetSec,
        restAfterSec,
        poolLength: exercise.type === 'swim' ? kit.settings.poolLength : null,
        poolUnit: kit.settings.poolUnit,
        sets: [],
        segments: [],
    };
    return withRows(
        entry,
        exercise.type === 'strength'
            ? startingSets(entry, plan, last, kit)
            : startingSegments(entry, plan, kit),
    );
}

/**
 * Swaps an exercise for one of the same type. Halfway through, what is done stays with the old one;
 * once all is done, the swap corrects a wrong pick.
 */
export function swapExercise(entry: Entry, exercise: ExerciseBrief, newId: () => string): Entry[] {
    const pending = rowsOf(entry).filter((row) => !isCompleted(row));
    if (pending.length === 0) return [{ ...entry, exercise }];

    const rest = pending.map((row) =>
        isSet(row)
            ? { ...blankSet(row.id, exercise.isTimed), isWarmUp: row.isWarmUp }
            : { ...row, stroke: exercise.defaultStroke ?? row.stroke },
    );
    const targets =
        exercise.isTimed === entry.exercise.isTimed
            ? {}
            : { repsMin: null, repsMax: null, targetTimeSec: null };
    const swapped = withRows({ ...entry, ...targets, id: newId(), exercise }, rest);
    return rowsOf(entry).some(isCompleted) ? [completedPart(entry), swapped] : [swapped];
}

/** The row that "Add" gives: the one above again, but a repeat's time is its own. */
export function rowToAppend(entry: Entry, { newId, settings }: RowKit): Row {
    if (entry.exercise.type === 'strength') {
        const above = entry.sets.at(-1);
        return above ? pendingCopy(above, newId()) : blankSet(newId(), entry.exercise.isTimed);
    }
    const above = entry.segments.at(-1);
    if (!above) return blankSegment(newId(), entry, settings.distanceUnit);
    const copy = { ...pendingCopy(above, newId()), blockId: null };
    return above.distanceM && !above.derived ? { ...copy, timeSec: null } : copy;
}

/** A finished entry, ready to be done again. */
export function repeatEntry(entry: Entry, newId: () => string): Entry {
    const rows = rowsOf(entry).filter(isCompleted);
    return withRows(
        { ...entry, id: newId() },
        rows.map((row) => pendingCopy(row, newId())),
    );
}
