import { sql } from 'drizzle-orm';

import type { Db } from '@/db/connection';
import { sessionExercises } from '@/db/schema';
import { groupBy } from '@/domain/lists';
import type { LastTime } from '@/domain/workout/entries';
import { completedPart, rowsOf, type Workout } from '@/domain/workout/model';

import { loadEntries } from './entries';

export type WorkoutMoment = Pick<Workout, 'date' | 'startedAt'>;

/** For a session aliased `s`: finished, and before the moment by workout date. */
export const finishedBefore = ({ date, startedAt }: WorkoutMoment) =>
    sql`s."state" = 'finished' and (s."date", s."startedAt") < (${date}, ${startedAt})`;

/** Each exercise's previous workout. It walks an index backwards, so the diary's size is no matter. */
export async function readLastTime(
    db: Db,
    exerciseIds: string[],
    before: WorkoutMoment,
): Promise<LastTime> {
    if (exerciseIds.length === 0) return {};
    const stored = await loadEntries(
        db,
        sql`${sessionExercises.id} in (
            select twin."id" from json_each(${JSON.stringify(exerciseIds)}) wanted
            cross join "SessionExercise" twin on +twin."exerciseId" = wanted.value
            and twin."sessionId" = (
                select s."id" from "SessionExercise" e
                cross join "Session" s on s."id" = e."sessionId"
                where e."exerciseId" = wanted.value and e."sessionDate" <= ${before.date}
                and ${finishedBefore(before)}
                and (exists (select 1 from "SetEntry"
                        where "sessionExerciseId" = e."id" and "completedAt" is not null)
                    or exists (select 1 from "Segment"
                        where "sessionExerciseId" = e."id" and "completedAt" is not null))
                order by e."sessionDate" desc, s."startedAt" desc limit 1))`,
    );
    const entries = stored
        .map(({ entry }) => completedPart(entry))
        .filter((entry) => rowsOf(entry).length > 0);
    return Object.fromEntries(groupBy(entries, ({ exercise }) => exercise.id));
}
