import * as fc from 'fast-check';

import { guideExercise } from '@/content/guide';
import { withDays } from '@/domain/program-edit';
import { readDistance, readWeight } from '@/domain/typing/numbers';
import { racesFor } from '@/domain/workout/bests';
import { replaceRows } from '@/domain/workout/edit';
import { distanceText, weightText } from '@/domain/workout/fields';
import { finishedVersion } from '@/domain/workout/finish';
import { raceName } from '@/locale/workouts';
import { readBests } from '@/records/bests';
import { listDistanceDays, listExerciseHistory, listLiftDays } from '@/records/exercise-history';
import { readNextWorkout } from '@/records/programs/read';
import { deleteProgram, editProgram } from '@/records/programs/write';
import { finishWorkout } from '@/records/workouts/finish';
import { openWorkout } from '@/records/workouts/open';
import { readWorkout } from '@/records/workouts/read';
import { deleteWorkout, saveWorkout } from '@/records/workouts/save';
import { startWorkout } from '@/records/workouts/start';

import {
    addTemplate,
    after,
    entryOf,
    log,
    METRIC,
    NOW,
    run,
    segment,
    set,
} from '../support/builders';
import { newDiary, statementsOf } from '../support/device';

let diary;
beforeEach(async () => {
    diary = await newDiary();
});

async function start(source, date = '2027-01-06') {
    const id = await run(diary, startWorkout, source, { date, startedAt: after(60) }, METRIC);
    return run(diary, openWorkout, id);
}
const finish = (workout) => run(diary, finishWorkout, finishedVersion(workout, [], after(600)));
const nextTitle = async () => (await diary.read(readNextWorkout)).day.title;

describe('saving', () => {
    test('gives back a workout of sets and segments exactly', async () => {
        const workout = await log(diary, [
            entryOf('squat', [set(80, 5), set(82.5, 3)]),
            entryOf('run', [segment(3.1, 'mi', 1650.47)]),
        ]);
        expect(await run(diary, readWorkout, workout.id)).toEqual(workout);
    });

    test('writes only the row that changed', async () => {
        const workout = await log(diary, [entryOf('squat', [set(80, 5), set(80, 5)])]);
        const edited = replaceRows(workout, [{ ...workout.entries[0].sets[1], reps: 6 }]);
        const statements = await statementsOf(() => run(diary, saveWorkout, workout, edited));
        expect(statements.map((sql) => sql.slice(0, 22))).toEqual([
            'begin immediate',
            'insert into "SetEntry"',
            'commit',
        ]);
        expect(await run(diary, readWorkout, workout.id)).toEqual(edited);
    });

    test('follows reordering and removal', async () => {
        const workout = await log(diary, [
            entryOf('squat', [set(1, 1), set(2, 2), set(3, 3)]),
            entryOf('dip', [set(0, 9)]),
            entryOf('run'),
        ]);
        const [squat, , running] = workout.entries;
        const edited = {
            ...workout,
            entries: [running, { ...squat, sets: [squat.sets[2], squat.sets[0]] }],
        };
        await run(diary, saveWorkout, workout, edited);
        expect(await run(diary, readWorkout, workout.id)).toEqual(edited);
    });

    test('keeps typed values as typed, whatever the units are set to later', async () => {
        const typed = fc.sample(
            fc.tuple(fc.integer({ min: 1, max: 60_000 }), fc.constantFrom('m', 'km', 'mi')),
        );
        const distances = typed.map(([hundredths, unit]) => `${hundredths / 100} ${unit}`);
        const pounds = ['233', ...typed.map(([hundredths]) => String(hundredths / 100))];
        const rows = distances.map((text) => {
            const { metres, unit } = readDistance(text, 'cardio', 'km').value;
            return segment(1, unit, 60, { distanceM: metres });
        });
        const { id } = await log(diary, [
            entryOf('run', rows),
            entryOf(
                'squat',
                pounds.map((text) => set(readWeight(text, 'lb').value, 1)),
            ),
        ]);

        const [runs, lifts] = (await run(diary, readWorkout, id)).entries;
        expect(runs.segments.map(distanceText)).toEqual(distances);
        expect(
            lifts.sets.map(({ weightKg }) => weightText(weightKg, { weightUnit: 'lb' })),
        ).toEqual(pounds);
    });
});

describe('last time', () => {
    test('goes by workout date, not by order of entry', async () => {
        await log(diary, [entryOf('run', [segment(3, 'km', 900)])], { date: '2027-01-04' });
        await log(diary, [entryOf('run', [segment(2, 'km', 600)])], {
            date: '2027-01-01',
            startedAt: after(30),
        });
        await log(diary, [entryOf('run', [segment(9, 'km', 600, { completedAt: null })])], {
            date: '2027-01-05',
        });
        const lastKm = async (date) => {
            const { workout, lastTime } = await start({ from: 'free', type: 'cardio' }, date);
            await run(diary, deleteWorkout, workout.id);
            return lastTime.run?.[0].segments[0].distanceM;
        };
        expect([
            await lastKm('2027-01-06'),
            await lastKm('2027-01-02'),
            await lastKm('2026-12-31'),
        ]).toEqual([3000, 2000, undefined]);
    });
});

describe('a program day', () => {
    test('opens with its targets, and a running day as ready blocks', async () => {
        const { days } = await addTemplate(diary, 'Faster 10 km');
        const { workout } = await start({ from: 'program', dayId: days[0].id });
        expect(workout).toMatchObject({ title: 'Week 1, intervals', type: 'cardio' });
        expect(
            workout.entries.map(({ segments }) => [
                segments.length,
                segments[0].kind,
                segments[0].distanceM,
            ]),
        ).toEqual([
            [1, 'warmUp', 2000],
            [6, 'work', 400],
            [1, 'coolDown', 1000],
        ]);
    });

    test('moves the pointer once, even when nothing was logged or Finish is tapped twice', async () => {
        const { days } = await addTemplate(diary);
        const { workout } = await start({ from: 'program', dayId: days[0].id });
        await Promise.all([finish(workout), finish(workout)]);
        expect(await nextTitle()).toBe(days[1].title);

        await finish((await start({ from: 'program', dayId: days[2].id })).workout);
        expect(await nextTitle()).toBe(days[0].title);
        await finish(await run(diary, readWorkout, workout.id));
        expect(await nextTitle()).toBe(days[0].title);
    });

    test('stays whole in history when its program is edited or deleted', async () => {
        const program = await addTemplate(diary);
        const { workout } = await start({ from: 'program', dayId: program.days[0].id });
        await finish(replaceRows(workout, [set(80, 5, { id: workout.entries[0].sets[0].id })]));
        const logged = await run(diary, readWorkout, workout.id);

        await run(diary, editProgram, program.id, (stored) =>
            withDays(stored, stored.days.slice(1)),
        );
        await run(diary, deleteProgram, program.id);
        expect(await run(diary, readWorkout, workout.id)).toEqual({
            ...logged,
            programDayId: null,
        });
        expect(await diary.read(readNextWorkout)).toBeNull();
    });
});

test('an empty free session is dropped, and a second workout is refused while one is open', async () => {
    const { workout } = await start({ from: 'free', type: 'swim' });
    await expect(start({ from: 'free', type: 'cardio' })).rejects.toThrow(/in progress/);
    expect(await finish(workout)).toBe('dropped');
    expect(await run(diary, readWorkout, workout.id)).toBeNull();
});

test('a workout from History repeats with nothing ticked', async () => {
    const past = await log(diary, [entryOf('run', [segment(400, 'm', 90, { rpe: 8 })])]);
    const { workout } = await start({ from: 'history', workoutId: past.id });
    expect(workout.entries[0].segments).toMatchObject([
        { distanceM: 400, timeSec: 90, rpe: null, completedAt: null },
    ]);
});

describe('best times', () => {
    const bestsOf = async (id, before) => {
        const bests = await run(diary, readBests, racesFor(guideExercise(id)), before);
        return Object.fromEntries(
            bests.filter(Boolean).map(({ race, timeSec }) => [raceName(race), timeSec]),
        );
    };

    test('come from whole, real segments of any run', async () => {
        await log(diary, [
            entryOf('easy-run', [
                segment(5, 'km', 1500),
                segment(10, 'km', 2800),
                segment(7, 'km', 1500),
            ]),
            entryOf('tempo-run', [
                segment(5000, 'm', 1450),
                segment(5, 'km', 1000, { completedAt: null }),
                segment(5, 'km', 1100, { derived: 'time' }),
                segment(5, 'km', 25),
            ]),
            entryOf('cycling', [segment(5, 'km', 600)]),
        ]);
        expect(await bestsOf('run')).toEqual({ '5 km': 1450, '10 km': 2800 });
        expect(await bestsOf('cycling')).toEqual({ '5 km': 600 });
    });

    test('keep strokes, metres and yards apart, and leave open water out', async () => {
        const swim = (unit, time, stroke = 'freestyle') => segment(100, unit, time, { stroke });
        await log(diary, [
            entryOf('swim', [
                swim('m', 90),
                swim('yd', 82),
                swim('m', 110, 'backstroke'),
                swim('m', 80, 'kick'),
            ]),
            entryOf('swim', [swim('m', 70)], { poolLength: null }),
        ]);
        expect(await bestsOf('swim')).toEqual({
            '100 m freestyle': 90,
            '100 yd freestyle': 82,
            '100 m backstroke': 110,
        });
    });

    test('follow edits and deletions', async () => {
        await log(diary, [entryOf('run', [segment(5, 'km', 1500)])], { date: '2027-01-01' });
        const faster = await log(diary, [entryOf('run', [segment(5, 'km', 1400)])]);
        expect(await bestsOf('run', { date: faster.date, startedAt: NOW })).toEqual({
            '5 km': 1500,
        });
        await run(
            diary,
            saveWorkout,
            faster,
            replaceRows(faster, [{ ...faster.entries[0].segments[0], timeSec: 1420 }]),
        );
        expect(await bestsOf('run')).toEqual({ '5 km': 1420 });
        await run(diary, deleteWorkout, faster.id);
        expect(await bestsOf('run')).toEqual({ '5 km': 1500 });
    });
});

test('an exercise’s charts and history take only finished, completed work', async () => {
    const pair = { implements: 2, implementKg: 30 };
    await log(diary, [
        entryOf('squat', [
            set(200, 20, { isWarmUp: true }),
            set(20, 5, pair),
            set(70, 9),
            set(300, 1, { completedAt: null }),
        ]),
    ]);
    await log(
        diary,
        [
            entryOf('squat', [set(60, 5)]),
            entryOf('run', [
                segment(1, 'km', 240),
                segment(2, 'km', null),
                segment(null, 'km', 99),
            ]),
        ],
        { date: '2027-01-01' },
    );
    await log(diary, [entryOf('squat', [set(400, 5)])], { state: 'in_progress' });

    expect(await run(diary, listLiftDays, 'squat')).toMatchObject([
        { date: '2027-01-01', loadKg: 60 },
        { loadKg: 80, reps: 9 },
    ]);
    expect(await run(diary, listDistanceDays, 'run')).toEqual([
        { date: '2027-01-01', distanceM: 3000, pacedM: 1000, pacedSec: 240 },
    ]);
    expect(
        (await run(diary, listExerciseHistory, 'squat', 5)).map(({ entry }) => entry.sets.length),
    ).toEqual([3, 1]);
});
