import { eq } from 'drizzle-orm';

import type { Db } from '@/db/connection';
import { exercises } from '@/db/schema';
import { newId } from '@/device/id';
import { nameKey, type ExerciseBrief, type ExerciseType } from '@/domain/exercise';

export const briefColumns = {
    id: exercises.id,
    name: exercises.name,
    type: exercises.type,
    muscleGroups: exercises.muscleGroups,
    isRun: exercises.isRun,
    isTimed: exercises.isTimed,
    defaultKind: exercises.defaultKind,
    defaultStroke: exercises.defaultStroke,
};

/** Every exercise that can be picked, by name. */
export async function listExercises(db: Db): Promise<ExerciseBrief[]> {
    const rows = await db
        .select(briefColumns)
        .from(exercises)
        .where(eq(exercises.isArchived, false));
    const collator = new Intl.Collator('en');
    return rows.sort((a, b) => collator.compare(a.name, b.name));
}

/** Gives the exercise of that name, back from the archive if need be, or makes a custom one. */
export async function findOrCreateExercise(
    db: Db,
    name: string,
    type: ExerciseType,
): Promise<ExerciseBrief> {
    const key = nameKey(name);
    const known = await db.select({ id: exercises.id, name: exercises.name }).from(exercises);
    const id = known.find((exercise) => nameKey(exercise.name) === key)?.id ?? newId();
    return db
        .insert(exercises)
        .values({ id, name: name.trim(), type, isCustom: true })
        .onConflictDoUpdate({ target: exercises.id, set: { isArchived: false } })
        .returning(briefColumns)
        .get();
}
