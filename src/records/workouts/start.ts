import { eq } from 'drizzle-orm';

import { FREE_SESSION_EXERCISE } from '@/content/guide';
import type { Db } from '@/db/connection';
import { exercises } from '@/db/schema';
import { newId } from '@/device/id';
import type { ExerciseType } from '@/domain/exercise';
import { LIMITS } from '@/domain/limits';
import { Refusal } from '@/domain/refusal';
import type { Settings } from '@/domain/settings';
import { countRows } from '@/domain/workout/edit';
import { newEntry, repeatEntry } from '@/domain/workout/entries';
import type { Workout } from '@/domain/workout/model';
import { NO_REST, NO_STOPWATCH } from '@/domain/workout/timers';
import { t } from '@/locale';

import { listProfiles } from '../equipment';
import { briefColumns } from '../exercises';
import { readProgramDay } from '../programs/read';
import { readLastTime, type WorkoutMoment } from './last-time';
import { readWorkout, readWorkoutInProgress } from './read';
import { saveWorkout } from './save';

export type WorkoutSource =
    | { from: 'free'; type: ExerciseType }
    | { from: 'program'; dayId: string }
    | { from: 'history'; workoutId: string };

type Contents = Pick<Workout, 'type' | 'title' | 'programDayId' | 'entries'>;

async function freeSession(db: Db, type: ExerciseType, settings: Settings): Promise<Contents> {
    const opening =
        type === 'strength'
            ? []
            : await db
                  .select(briefColumns)
                  .from(exercises)
                  .where(eq(exercises.id, FREE_SESSION_EXERCISE[type]));
    const kit = { newId, settings, profiles: [] };
    const entries = opening.map((exercise) => newEntry(exercise, null, null, kit));
    return { type, title: null, programDayId: null, entries };
}

async function programDay(db: Db, dayId: string, moment: WorkoutMoment, settings: Settings) {
    const day = await readProgramDay(db, dayId);
    if (!day) throw new Refusal(t('errors.notFoundDetail'));
    const lifts = day.exercises.filter(({ exercise }) => exercise.type === 'strength');
    const liftIds = lifts.map(({ exercise }) => exercise.id);
    const lastTime = await readLastTime(db, liftIds, moment);
    const kit = { newId, settings, profiles: await listProfiles(db) };
    return {
        type: (lifts[0] ?? day.exercises[0])?.exercise.type ?? 'strength',
        title: day.title,
        programDayId: day.id,
        entries: day.exercises.map(({ exercise, prescription }) =>
            newEntry(exercise, prescription, lastTime[exercise.id]?.[0] ?? null, kit),
        ),
    };
}

async function pastWorkout(db: Db, workoutId: string): Promise<Contents> {
    const past = await readWorkout(db, workoutId);
    if (!past) throw new Refusal(t('errors.notFoundDetail'));
    const entries = past.entries.map((entry) => repeatEntry(entry, newId));
    return { type: past.type, title: past.title, programDayId: null, entries };
}

/** Stores a new workout in progress and gives its id. */
export async function startWorkout(
    db: Db,
    source: WorkoutSource,
    moment: WorkoutMoment,
    settings: Settings,
): Promise<string> {
    if (await readWorkoutInProgress(db)) throw new Refusal(t('logger:alreadyInProgress'));
    const contents =
        source.from === 'free'
            ? await freeSession(db, source.type, settings)
            : source.from === 'program'
              ? await programDay(db, source.dayId, moment, settings)
              : await pastWorkout(db, source.workoutId);

    const workout: Workout = {
        id: newId(),
        state: 'in_progress',
        finishedAt: null,
        ...moment,
        ...NO_REST,
        ...NO_STOPWATCH,
        ...contents,
    };
    if (countRows(workout) > LIMITS.rowsPerSession) {
        throw new Refusal(t('logger:tooManyRows', { limit: LIMITS.rowsPerSession }));
    }
    await saveWorkout(db, null, workout);
    return workout.id;
}
