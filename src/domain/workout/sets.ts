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

export const withEffort = (set: SetRow, effort: number | null): SetRow =>
    set.isTimed ? { ...set, timeSec: effort } : { ...set, reps: effort };

export const withTimed = (set: SetRow, isTimed: boolean): SetRow => ({
    ...set,
    isTimed,
    reps: null,
    timeSec: null,
    completedAt: null,
});

/** Puts the number in the weight field on other equipment, or on none. */
export function withEquipment(set: SetRow, profile: EquipmentProfile | null): SetRow {
    if (!profile) {
        const weightKg = typedKg(set) === null ? null : totalLoadKg(set);
        return { ...set, equipmentProfileId: null, implements: 1, implementKg: null, weightKg };
    }
    return {
        ...set,
        equipmentProfileId: profile.id,
        implements: profile.implements,
        implementKg: typedKg(set) ?? profile.implementKg,
        weightKg: profile.barKg,
    };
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
        last?.sets.at(-1);
    const target = set.isTimed ? entry.targetTimeSec : entry.repsMin;
    if (!source) return { kg: null, effort: target };

    return {
        kg: usesImplements(set) ? source.implementKg : totalLoadKg(source) || null,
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
