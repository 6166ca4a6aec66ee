import { eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';

import type { Db } from '@/db/connection';
import { exercises, segments, sessionExercises, setEntries } from '@/db/schema';
import { groupBy } from '@/domain/lists';
import type { Entry } from '@/domain/workout/model';

import { briefColumns } from '../exercises';

export interface StoredEntry {
    sessionId: string;
    date: string;
    entry: Entry;
}

/** Drops the columns that say where a row sits; in a `Workout` its place in the lists says that. */
function withoutPlace<
    Columns extends Record<'sessionId' | 'exerciseId' | 'order', unknown> &
        Partial<Record<'sessionExerciseId' | 'sessionDate', unknown>>,
>({ sessionId, exerciseId, order, sessionExerciseId, sessionDate, ...own }: Columns) {
    return own;
}

const entryColumns = withoutPlace(getTableColumns(sessionExercises));
const setColumns = withoutPlace(getTableColumns(setEntries));
const segmentColumns = withoutPlace(getTableColumns(segments));

function byEntry<Row>(rows: { entryId: string; row: Row }[]) {
    const groups = groupBy(rows, ({ entryId }) => entryId);
    return (entryId: string) => groups.get(entryId)?.map(({ row }) => row) ?? [];
}

/** Loads the SessionExercise rows that match, with their sets and segments, in three statements. */
export async function loadEntries(db: Db, filter: SQL | undefined): Promise<StoredEntry[]> {
    const heads = await db
        .select({
            sessionId: sessionExercises.sessionId,
            date: sessionExercises.sessionDate,
            own: entryColumns,
            exercise: briefColumns,
        })
        .from(sessionExercises)
        .innerJoin(exercises, eq(exercises.id, sessionExercises.exerciseId))
        .where(filter)
        .orderBy(sessionExercises.order);
    const entryIds = db.select({ id: sessionExercises.id }).from(sessionExercises).where(filter);

    const setsOf = byEntry(
        heads.some(({ exercise }) => exercise.type === 'strength')
            ? await db
                  .select({ entryId: setEntries.sessionExerciseId, row: setColumns })
                  .from(setEntries)
                  .where(inArray(setEntries.sessionExerciseId, entryIds))
                  .orderBy(setEntries.order)
            : [],
    );
    const segmentsOf = byEntry(
        heads.some(({ exercise }) => exercise.type !== 'strength')
            ? await db
                  .select({ entryId: segments.sessionExerciseId, row: segmentColumns })
                  .from(segments)
                  .where(inArray(segments.sessionExerciseId, entryIds))
                  .orderBy(segments.order)
            : [],
    );
    return heads.map(({ sessionId, date, own, exercise }) => ({
        sessionId,
        date,
        entry: { ...own, exercise, sets: setsOf(own.id), segments: segmentsOf(own.id) },
    }));
}
