import { newId } from '@/device/id';
import {
    nameKey,
    newCustomExercise,
    type ExerciseBrief,
    type ExerciseType,
} from '@/domain/exercise';
import { LIMITS } from '@/domain/limits';
import { LOCATIONS, PROGRAM_KINDS, type Rests } from '@/domain/program';
import { kindOf } from '@/domain/program-edit';
import type { ProgramContent } from '@/domain/program-diff';

import { findJson } from '../replies/find-json';
import {
    formatVersion,
    listOf,
    objectOf,
    optionalValue,
    parseReply,
    readName,
    readWord,
    requiredValue,
} from '../replies/values';
import { exerciseSchema, type ExerciseCatalogue } from './exercise-schema';

export interface ProgramReply {
    programs: ProgramContent[];
    /** The names that were not found, as custom exercises still to be stored. */
    newExercises: ExerciseBrief[];
}

function fileSchema(catalogue: ExerciseCatalogue) {
    const day = objectOf({
        title: requiredValue(readName),
        location: requiredValue(
            readWord(LOCATIONS, { outdoors: 'outdoor', outside: 'outdoor', pool: 'gym' }),
        ),
        exercises: listOf(exerciseSchema(catalogue), 0, LIMITS.exercisesPerDay),
    });
    const program = objectOf({
        name: requiredValue(readName),
        kind: optionalValue(
            readWord(PROGRAM_KINDS, { cardio: 'running', swim: 'mixed', swimming: 'mixed' }),
        ),
        days: listOf(day, 0, LIMITS.daysPerProgram),
    });
    return objectOf({
        version: formatVersion,
        programs: listOf(program, 1, LIMITS.programsPerImport),
    });
}

/** The one reader for pasted replies and picked files. It throws a Refusal, and stores nothing. */
export function readPrograms(
    text: string,
    known: readonly ExerciseBrief[],
    defaultRests: Rests,
): ProgramReply {
    const byName = new Map(known.map((exercise) => [nameKey(exercise.name), exercise]));
    const newExercises: ExerciseBrief[] = [];

    function resolve(name: string, type: ExerciseType): ExerciseBrief {
        const key = nameKey(name);
        // "Squats" and "Crunches" must not start histories of their own.
        const found =
            byName.get(key) ??
            byName.get(key.replace(/s$/, '')) ??
            byName.get(key.replace(/es$/, ''));
        if (found) return found;
        const exercise = newCustomExercise(newId(), name, type);
        byName.set(key, exercise);
        newExercises.push(exercise);
        return exercise;
    }

    const file = parseReply(fileSchema({ resolve, defaultRests }), findJson(text, 'programs'));
    const programs = file.programs.map(({ name, kind, days: given }) => {
        const days = given.map((day) => ({
            ...day,
            id: newId(),
            exercises: day.exercises.map((item) => ({ ...item, id: newId() })),
        }));
        return { name, days, kind: kind ?? kindOf({ days, kind: 'mixed' }) };
    });
    return { programs, newExercises };
}
