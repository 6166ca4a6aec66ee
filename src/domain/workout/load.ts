import { formatClock, formatWeight } from '../format';
import { sumOf } from '../lists';
import type { WeightUnit } from '../units';
import { isCompleted, type Load, type SetRow } from './model';

export const totalLoadKg = (load: Load) =>
    load.implements * (load.implementKg ?? 0) + (load.weightKg ?? 0);

export const volumeKg = (sets: readonly SetRow[]) =>
    sumOf(sets.filter(isCompleted), (set) => totalLoadKg(set) * (set.reps ?? 0));

/** 80 kg, 2 × 22.5 kg or 2 × 30 kg + 20 kg; null for a set without load. */
export function formatLoad(load: Load, unit: WeightUnit): string | null {
    const count = load.implements > 1 ? `${load.implements} × ` : '';
    const parts = [
        load.implementKg ? `${count}${formatWeight(load.implementKg, unit)}` : null,
        load.weightKg ? formatWeight(load.weightKg, unit) : null,
    ];
    return parts.filter(Boolean).join(' + ') || null;
}

/** 80 kg × 5, × 12 or 0:45. */
export function formatSet(set: SetRow, unit: WeightUnit): string {
    const load = formatLoad(set, unit);
    if (set.isTimed) return [load, formatClock(set.timeSec ?? 0)].filter(Boolean).join(' × ');
    return `${load ?? ''} × ${set.reps ?? 0}`.trim();
}
