import { and, eq } from 'drizzle-orm';

import type { Db } from '@/db/connection';
import { exercises, plannedExercises, sessionExercises } from '@/db/schema';
import { upsert } from '@/db/upsert';
import { newId } from '@/device/id';
import { nameKey, type ExerciseBrief, type ExerciseType } from '@/domain/exercise';
import { Refusal } from '@/domain/refusal';
import { t } from '@/locale';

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

/** Archived ones too, since their names are still taken. */
export const listAllExercises = (db: Db) =>
    db.select({ ...briefColumns, isArchived: exercises.isArchived }).from(exercises);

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
    const known = await listAllExercises(db);
    const id = known.find((exercise) => nameKey(exercise.name) === key)?.id ?? newId();
    return db
        .insert(exercises)
        .values({ id, name: name.trim(), type, isCustom: true })
        .onConflictDoUpdate({ target: exercises.id, set: { isArchived: false } })
        .returning(briefColumns)
        .get();
}

export type Exercise = typeof exercises.$inferSelect;

export async function readExercise(db: Db, id: string): Promise<Exercise | null> {
    return (await db.select().from(exercises).where(eq(exercises.id, id)).get()) ?? null;
}

export async function updateExercise(
    db: Db,
    id: string,
    changes: Partial<Pick<Exercise, 'notes' | 'videoUrl' | 'videoFile'>>,
): Promise<void> {
    await db.update(exercises).set(changes).where(eq(exercises.id, id));
}

export type CustomExercise = Pick<
    Exercise,
    'id' | 'name' | 'type' | 'muscleGroups' | 'technique' | 'mistakes' | 'isRun' | 'isTimed'
>;

const isLogged = async (db: Db, id: string) =>
    (await db.$count(sessionExercises, eq(sessionExercises.exerciseId, id))) > 0;

const isPlanned = async (db: Db, id: string) =>
    (await db.$count(plannedExercises, eq(plannedExercises.exerciseId, id))) > 0;

export async function saveCustomExercise(db: Db, exercise: CustomExercise): Promise<void> {
    const known = await listAllExercises(db);
    const twin = known.find(
        ({ id, name }) => id !== exercise.id && nameKey(name) === nameKey(exercise.name),
    );
    const old = known.find(({ id }) => id === exercise.id);
    // Adding an archived exercise's name again brings it back, with its history.
    const stored = twin?.isArchived && !old ? twin : old;
    if (twin && twin !== stored) throw new Refusal(t('guide:nameTaken', { name: twin.name }));

    const id = stored?.id ?? exercise.id;
    const changesType = stored && stored.type !== exercise.type;
    if (changesType && ((await isLogged(db, id)) || (await isPlanned(db, id)))) {
        throw new Refusal(t('guide:typeInUse', { type: t(`type.${stored.type}`) }));
    }
    await upsert(db, exercises, [{ ...exercise, id, isCustom: true, isArchived: false }]);
}

/** Takes a custom exercise out of the guide and of programs. With history it is only archived. */
export async function removeExercise(db: Db, id: string): Promise<void> {
    await db.delete(plannedExercises).where(eq(plannedExercises.exerciseId, id));
    const isThis = and(eq(exercises.id, id), eq(exercises.isCustom, true));
    if (await isLogged(db, id)) await db.update(exercises).set({ isArchived: true }).where(isThis);
    else await db.delete(exercises).where(isThis);
}

export async function listVideoFiles(db: Db): Promise<string[]> {
    const rows = await db.selectDistinct({ path: exercises.videoFile }).from(exercises);
    return rows.map(({ path }) => path).filter((path) => path !== null);
}
