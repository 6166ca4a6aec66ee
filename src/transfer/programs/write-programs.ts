import { paceClock } from '@/domain/pace';
import type { PlannedItem } from '@/domain/program';
import type { ProgramContent } from '@/domain/program-diff';

function exerciseJson({ exercise: { name, type }, prescription }: PlannedItem) {
    const { sets, repsMin, repsMax, distance, distanceUnit, durationSec, targetPaceSec } =
        prescription;
    return {
        name,
        // Left out only where a reader that lacks the exercise would still take it as strength.
        type: type === 'strength' && durationSec === null ? null : type,
        sets,
        repsMin,
        repsMax,
        distance,
        distanceUnit,
        durationSec,
        targetPace: targetPaceSec && paceClock(targetPaceSec),
        restSetSec: prescription.restSetSec,
        restAfterSec: prescription.restAfterSec,
    };
}

/** Programs in the import format. Empty fields are left out. */
export function programsJson(programs: readonly ProgramContent[]): string {
    const file = {
        version: 1,
        programs: programs.map(({ name, kind, days }) => ({
            name,
            kind,
            days: days.map(({ title, location, exercises }) => ({
                title,
                location,
                exercises: exercises.map(exerciseJson),
            })),
        })),
    };
    return JSON.stringify(file, (_key, value: unknown) => value ?? undefined, 2);
}
