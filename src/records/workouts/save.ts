import { eq, inArray } from 'drizzle-orm';

import type { Db } from '@/db/connection';
import { segments, sessionExercises, sessions, setEntries } from '@/db/schema';
import { upsert } from '@/db/upsert';
import type { Workout } from '@/domain/workout/model';

/** A workout as the rows of its four tables. */
export function tableRowsOf({ entries, ...session }: Workout) {
    const sessionId = session.id;
    const placed = entries.map(({ exercise, sets, segments, ...own }, order) => {
        const place = { sessionId, exerciseId: exercise.id };
        const inEntry = <Row>(row: Row, order: number) => ({
            ...row,
            ...place,
            order,
            sessionExerciseId: own.id,
        });
        return {
            entry: { ...own, ...place, order, sessionDate: session.date },
            sets: sets.map(inEntry),
            segments: segments.map(inEntry),
        };
    });
    return {
        sessions: [session],
        entries: placed.map(({ entry }) => entry),
        sets: placed.flatMap(({ sets }) => sets),
        segments: placed.flatMap(({ segments }) => segments),
    };
}

function compare<Row extends { id: string }>(before: Row[] = [], after: Row[]) {
    const unmatched = new Map(before.map((row) => [row.id, row]));
    const changed = after.filter((row) => {
        const old = unmatched.get(row.id);
        unmatched.delete(row.id);
        return !old || (Object.keys(row) as (keyof Row)[]).some((key) => row[key] !== old[key]);
    });
    return { changed, removedIds: [...unmatched.keys()] };
}

/** Writes only what differs between the stored workout (null for a new one) and the edited one. */
export async function saveWorkout(db: Db, stored: Workout | null, edited: Workout): Promise<void> {
    const before = stored ? tableRowsOf(stored) : undefined;
    const after = tableRowsOf(edited);
    const entryChanges = compare(before?.entries, after.entries);
    const setChanges = compare(before?.sets, after.sets);
    const segmentChanges = compare(before?.segments, after.segments);

    await upsert(db, sessions, compare(before?.sessions, after.sessions).changed);
    await upsert(db, sessionExercises, entryChanges.changed);
    await upsert(db, setEntries, setChanges.changed);
    await upsert(db, segments, segmentChanges.changed);

    for (const [table, { removedIds }] of [
        [setEntries, setChanges],
        [segments, segmentChanges],
        [sessionExercises, entryChanges],
    ] as const) {
        if (removedIds.length > 0) await db.delete(table).where(inArray(table.id, removedIds));
    }
}

export async function deleteWorkout(db: Db, id: string): Promise<void> {
    await db.delete(sessions).where(eq(sessions.id, id));
}
