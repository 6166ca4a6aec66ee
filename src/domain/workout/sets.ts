import type { Instant } from '../dates';
import { LIMITS } from '../limits';
import { fromKg, toKg, WEIGHT_STEP, type WeightUnit } from '../units';
import { totalLoadKg } from './load';
import { isCompleted, type Entry, type EquipmentProfile, type SetRow } from './model';

const TIME_STEP_SEC = 5;

export const blankSet = (id: string, isTimed: boolean): SetRow => ({
    id,
    equipmentProfileId: null,
    weightKg: null,
    implements: 1,
    implementKg: null,
    reps: null,
    timeSec: null,
    rir: null,
    isWarmUp: false,
    isTimed,
    completedAt: null,
});

export const usesImplements = (set: SetRow) =>
    set.equipmentProfileId !== null || set.implementKg !== null || set.implements > 1;

/** What the weight field holds: one implement if the set has equipment, else the whole load. */
export const typedKg = (set: SetRow) => (usesImplements(set) ? set.implementKg : set.weightKg);

export const withTypedKg = (set: SetRow, kg: number | null): SetRow =>
    usesImplements(set) ? { ...set, implementKg: kg } : { ...set, weightKg: kg };

/** Reps or, in a timed set, seconds. */
export const effortOf = (set: SetRow) => (set.isTimed ? set.timeSec : set.reps);

/** A set whose reps or time are emptied loses its tick. */
export const withEffort = (set: SetRow, effort: number | null): SetRow => ({
    ...set,
    ...(set.isTimed ? { timeSec: effort } : { reps: effort }),
    completedAt: effort === null ? null : set.completedAt,
});

export const withTimed = (set: SetRow, isTimed: boolean): SetRow => ({
    ...set,
    isTimed,
    reps: null,
    timeSec: null,
    completedAt: null,
});

/** The weight of each implement that, on this set's bar, makes up a total. */
const implementKgFor = (set: SetRow, totalKg: number) =>
    Math.max(0, totalKg - (set.weightKg ?? 0)) / set.implements;

/**
 * Puts a set on other equipment, or on none. People count a barbell whole and dumbbells singly, so
 * onto a bar the total stays the same, and otherwise the typed number does.
 */
export function withEquipment(set: SetRow, profile: EquipmentProfile | null): SetRow {
    const totalKg = typedKg(set) !== null || isCompleted(set) ? totalLoadKg(set) || null : null;
    if (!profile) {
        return {
            ...set,
            equipmentProfileId: null,
            implements: 1,
            implementKg: null,
            weightKg: totalKg,
        };
    }
    const moved = {
        ...set,
        equipmentProfileId: profile.id,
        implements: profile.implements,
        weightKg: profile.barKg,
    };
    const implementKg = profile.barKg && totalKg ? implementKgFor(moved, totalKg) : typedKg(set);
    return { ...moved, implementKg: implementKg ?? profile.implementKg };
}

function suggestedKg(set: SetRow, source: SetRow): number | null {
    if (!usesImplements(set)) return totalLoadKg(source) || null;
    if (usesImplements(source) || !set.weightKg) return typedKg(source);
    return implementKgFor(set, totalLoadKg(source));
}

/** Last time's set in the same place. Warm-ups and working sets are counted apart. */
export function lastTimeSet(entry: Entry, index: number, last: Entry | null): SetRow | null {
    const isAlike = (set: SetRow) => set.isWarmUp === entry.sets[index]?.isWarmUp;
    const place = entry.sets.slice(0, index).filter(isAlike).length;
    return last?.sets.filter(isAlike)[place] ?? null;
}

export interface SetHint {
    kg: number | null;
    effort: number | null;
}

/** What empty fields suggest: last time's values, else the set above, else the target. */
export function hintFor(entry: Entry, index: number, last: Entry | null): SetHint {
    const set = entry.sets[index];
    if (!set || isCompleted(set)) return { kg: null, effort: null };

    const above = entry.sets.slice(0, index).reverse();
    const source =
        lastTimeSet(entry, index, last) ??
        above.find((row) => row.isWarmUp === set.isWarmUp && effortOf(row) !== null) ??
        last?.sets.filter((row) => row.isWarmUp === set.isWarmUp).at(-1);
    const target = set.isTimed ? entry.targetTimeSec : entry.repsMin;
    if (!source) return { kg: null, effort: target };

    return {
        kg: suggestedKg(set, source),
        effort: (set.isTimed ? source.timeSec : source.reps) ?? target,
    };
}

export const acceptHint = (set: SetRow, hint: SetHint) =>
    withEffort(withTypedKg(set, typedKg(set) ?? hint.kg), effortOf(set) ?? hint.effort);

/** Null while there is nothing to count: a set needs its reps or its time. */
export function completeSet(set: SetRow, hint: SetHint, now: Instant): SetRow | null {
    const filled = acceptHint(set, hint);
    return effortOf(filled) === null ? null : { ...filled, completedAt: now };
}

const clamp = (value: number, most: number) => Math.min(Math.max(value, 0), most);

export function stepWeight(set: SetRow, hint: SetHint, unit: WeightUnit, steps: number): SetRow {
    const weight = fromKg(typedKg(set) ?? hint.kg ?? 0, unit) + steps * WEIGHT_STEP[unit];
    return withTypedKg(set, clamp(toKg(weight, unit), LIMITS.weightKg));
}

export function stepEffort(set: SetRow, hint: SetHint, steps: number): SetRow {
    const [step, most] = set.isTimed ? [TIME_STEP_SEC, LIMITS.segmentSec] : [1, LIMITS.reps];
    return withEffort(set, clamp((effortOf(set) ?? hint.effort ?? 0) + steps * step, most));
}
