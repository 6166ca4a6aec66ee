import { QueryObserver } from '@tanstack/react-query';

import { migrate, readSchemaVersion, SCHEMA_VERSION } from '@/db/migrate';
import migrations from '@/db/migrations.json';
import { setEntries } from '@/db/schema';
import { createReadCache } from '@/hooks/read-cache';
import { incompleteTables } from '@/records/database/inspect';
import { readExercise, updateExercise } from '@/records/exercises';
import { installGuide } from '@/records/guide';
import { readGoals, saveGoals } from '@/records/health/goals';
import { deleteWorkout } from '@/records/workouts/save';

import { entryOf, log, run, set } from '../support/builders';
import { dumpOf, killApp, launchDiary, newDiary, statementsOf } from '../support/device';

const goalsOf = (kcal) => ({ kcal, proteinG: null, sleepMin: null });
const pragma = async (diary, name) =>
    (await diary.borrow((db) => db.query(`pragma ${name}`)))[0][0];

test('a new diary has the whole schema, foreign keys on and no write-ahead log', async () => {
    const diary = await newDiary();
    expect(await diary.borrow(readSchemaVersion)).toBe(1);
    expect(await diary.borrow(incompleteTables)).toEqual([]);
    expect([await pragma(diary, 'foreign_keys'), await pragma(diary, 'journal_mode')]).toEqual([
        1,
        'delete',
    ]);
});

test('a failed write is rolled back without taking an overlapping one with it', async () => {
    const diary = await newDiary();
    const failing = diary.write(async (db) => {
        await saveGoals(db, goalsOf(1));
        await new Promise((resolve) => setTimeout(resolve, 20));
        throw new Error('no');
    });
    const overlapping = run(diary, updateExercise, 'squat', { notes: 'kept' });
    await expect(failing).rejects.toThrow('no');
    await overlapping;
    expect((await diary.read(readGoals)).kcal).toBeNull();
    expect((await run(diary, readExercise, 'squat')).notes).toBe('kept');
});

test('there is at most one workout in progress', async () => {
    const diary = await newDiary();
    await log(diary, [], { state: 'in_progress' });
    const error = await log(diary, [], { state: 'in_progress' }).catch((failure) => failure);
    expect(error.cause.message).toMatch(/UNIQUE/);
});

test('a new edition of the guide keeps the user’s notes', async () => {
    const diary = await newDiary();
    await run(diary, updateExercise, 'squat', { notes: "'); drop table Exercise; --" });
    await diary.write(installGuide);
    expect((await run(diary, readExercise, 'squat')).notes).toBe("'); drop table Exercise; --");
});

describe('a migration', () => {
    const rebuildSessions = [
        migrations[0]
            .find((sql) => sql.startsWith('CREATE TABLE `Session` '))
            .replace('`Session`', '`New`'),
        'insert into "New" select * from "Session"',
        'drop table "Session"',
        'alter table "New" rename to "Session"',
    ];

    async function diaryWithWorkout() {
        const diary = await newDiary();
        await log(diary, [entryOf('squat', [set(80, 5)])]);
        return [diary, await dumpOf(diary)];
    }

    test('that rebuilds a table keeps its children', async () => {
        const [diary, before] = await diaryWithWorkout();
        await diary.borrow((db) => migrate(db, [...migrations, rebuildSessions]));
        expect(await dumpOf(diary)).toEqual(before);
        expect(await diary.borrow(readSchemaVersion)).toBe(SCHEMA_VERSION + 1);
    });

    test('that would orphan rows changes nothing', async () => {
        const [diary, before] = await diaryWithWorkout();
        await expect(
            diary.borrow((db) => migrate(db, [...migrations, ['delete from "Session"']])),
        ).rejects.toThrow(/missing/);
        expect(await dumpOf(diary)).toEqual(before);
    });

    test('from the future is refused, not reset', async () => {
        const [diary] = await diaryWithWorkout();
        await diary.borrow((db) => migrate(db, [...migrations, []]));
        killApp();
        await expect(launchDiary()).rejects.toThrow(/newer version/);
    });
});

test('a write refetches the reads of the tables it changed, through cascades, and no others', async () => {
    const diary = await newDiary();
    const { id } = await log(diary, [entryOf('squat', [set(80, 5)])]);
    const { client, optionsFor } = createReadCache(diary);
    const observers = [(db) => db.$count(setEntries), readGoals].map(
        (job) => new QueryObserver(client, optionsFor(job, [])),
    );
    const stops = observers.map((observer) => observer.subscribe(() => {}));
    const settled = () => new Promise((resolve) => setTimeout(resolve, 50));
    await settled();

    const statements = await statementsOf(() => run(diary, deleteWorkout, id).then(settled));
    expect(observers[0].getCurrentResult().data).toBe(0);
    expect(statements.join()).not.toContain('Goals');
    stops.forEach((stop) => stop());
    client.clear();
});
