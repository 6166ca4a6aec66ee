import { isCompleted, type SetRow } from './model';

export type Advice = 'addWeight' | 'keepWeight' | 'addRep' | 'addRepRirMissing';

export interface RepTarget {
    repsMin: number | null;
    repsMax: number | null;
}

const SPARE_REPS_FOR_MORE_WEIGHT = 2;

/** Advice from the last session's working sets; null without history or a rep target. */
export function recommend(lastSets: readonly SetRow[], target: RepTarget): Advice | null {
    const { repsMin, repsMax } = target;
    const sets = lastSets.filter((set) => isCompleted(set) && !set.isWarmUp && !set.isTimed);
    if (sets.length === 0 || repsMin === null || repsMax === null) return null;

    const hasTopped = sets.every(
        ({ reps, rir }) =>
            (reps ?? 0) >= repsMax && (rir === null || rir >= SPARE_REPS_FOR_MORE_WEIGHT),
    );
    if (hasTopped) return sets.some(({ rir }) => rir === null) ? 'addRepRirMissing' : 'addWeight';
    return sets.some(({ reps }) => (reps ?? 0) < repsMin) ? 'keepWeight' : 'addRep';
}
