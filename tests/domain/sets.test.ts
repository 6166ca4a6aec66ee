import { copyLast } from '@/domain/workout/copy-last';
import { newEntry, swapExercise } from '@/domain/workout/entries';
import { finishedVersion, untickedRows } from '@/domain/workout/finish';
import { formatSet, volumeKg } from '@/domain/workout/load';
import { recommend } from '@/domain/workout/recommendation';
import { completeSet, hintFor, stepWeight, withEquipment } from '@/domain/workout/sets';
import { adjustRest, restEarned, restSecondsLeft, startRest } from '@/domain/workout/timers';
import { workoutMinutes } from '@/domain/workout/totals';
import { describeAdvice } from '@/locale/workouts';

import { after, entryOf, KIT, NOW, set, times, workoutOf } from '../support/builders';

const pending = (weightKg = null, reps = null, changes = {}) =>
    set(weightKg, reps, { completedAt: null, ...changes });
const results = (entry) => entry.sets.map(({ weightKg, reps }) => [weightKg, reps]);
const last = entryOf('squat', [set(100, 5), set(90, 8), set(80, 10)]);

describe('Copy last', () => {
    test('brings back every row in order, still to be ticked', () => {
        const copied = copyLast(entryOf('squat', [pending()]), last, KIT.newId);
        expect(results(copied)).toEqual([
            [100, 5],
            [90, 8],
            [80, 10],
        ]);
        expect(copied.sets.map(({ completedAt }) => completedAt)).toEqual([null, null, null]);
    });

    test('matches warm-ups and working sets apart', () => {
        const entry = entryOf('squat', [set(40, 10, { isWarmUp: true }), pending()]);
        expect(results(copyLast(entry, last, KIT.newId))).toEqual([
            [40, 10],
            [100, 5],
            [90, 8],
            [80, 10],
        ]);
    });

    test('leaves completed rows alone', () => {
        const copied = copyLast(entryOf('squat', [set(102.5, 4), pending()]), last, KIT.newId);
        expect(results(copied)).toEqual([
            [102.5, 4],
            [90, 8],
            [80, 10],
        ]);
    });
});

describe('hints', () => {
    test('are last time’s values, and a tick accepts them', () => {
        const entry = newEntry(last.exercise, null, last, KIT);
        const hint = hintFor(entry, 1, last);
        expect(completeSet({ ...entry.sets[1], reps: 7 }, hint, NOW)).toMatchObject({
            weightKg: 90,
            reps: 7,
            completedAt: NOW,
        });
        expect(stepWeight(entry.sets[1], hint, 'kg', 1).weightKg).toBe(92.5);
    });

    test('skip a warm-up that last time did not have', () => {
        const entry = entryOf('squat', [set(40, 10, { isWarmUp: true }), pending()]);
        expect(hintFor(entry, 1, last)).toEqual({ kg: 100, effort: 5 });
    });

    test('never give a warm-up a working weight', () => {
        expect(
            hintFor(entryOf('squat', [pending(null, null, { isWarmUp: true })]), 0, last).kg,
        ).toBeNull();
    });

    test('fall back to the set above, then to the target', () => {
        const entry = entryOf('squat', [set(60, 6), pending()], { repsMin: 5 });
        expect(hintFor(entry, 1, null)).toEqual({ kg: 60, effort: 6 });
        expect(hintFor({ ...entry, sets: [pending()] }, 0, null)).toEqual({ kg: null, effort: 5 });
    });

    test('cannot complete a set that has no reps', () => {
        expect(completeSet(pending(60), { kg: null, effort: null }, NOW)).toBeNull();
    });
});

test('a replaced exercise keeps the sets that are done, and the rest suit the new one', () => {
    const entry = entryOf('squat', [set(100, 5), pending(100, 5)]);
    expect(swapExercise(entry, entryOf('plank').exercise, KIT.newId)).toMatchObject([
        { exercise: { id: 'squat' }, sets: [{ weightKg: 100 }] },
        { exercise: { id: 'plank' }, sets: [{ weightKg: null, isTimed: true }] },
    ]);
});

describe('load', () => {
    const profile = { id: 'p', name: 'Dumbbells', implements: 2, implementKg: 10, barKg: null };

    test('of two dumbbells counts both', () => {
        const pair = withEquipment(set(22.5, 10), profile);
        expect(formatSet(pair, 'kg')).toBe('2 × 22.5 kg × 10');
        expect(volumeKg([pair, pending(100, 5)])).toBe(450);
    });

    test('stays the same onto a bar and off it again', () => {
        const barbell = withEquipment(set(80, 5), { ...profile, barKg: 20 });
        expect(formatSet(barbell, 'kg')).toBe('2 × 30 kg + 20 kg × 5');
        expect(volumeKg([barbell])).toBe(400);
        expect(withEquipment(barbell, null)).toMatchObject({ weightKg: 80, implementKg: null });
    });
});

describe('the recommendation', () => {
    const target = { repsMin: 5, repsMax: 8 };
    const sets = (...pairs) => pairs.map(([reps, rir]) => set(80, reps, { rir }));

    test.each([
        [
            [
                [8, 2],
                [9, 3],
            ],
            'addWeight',
        ],
        [
            [
                [8, 2],
                [4, 3],
            ],
            'keepWeight',
        ],
        [
            [
                [8, 2],
                [8, 1],
            ],
            'addRep',
        ],
        [
            [
                [8, 2],
                [6, null],
            ],
            'addRep',
        ],
        [
            [
                [8, 2],
                [8, null],
            ],
            'addRepRirMissing',
        ],
        [[], null],
    ])('for %j is %s', (pairs, advice) => expect(recommend(sets(...pairs), target)).toBe(advice));

    test('ignores warm-ups, needs a target, and steps by 5 lb in pounds', () => {
        expect(recommend([set(40, 2, { isWarmUp: true }), ...sets([8, 2])], target)).toBe(
            'addWeight',
        );
        expect(recommend(sets([8, 2]), { repsMin: null, repsMax: null })).toBeNull();
        expect(describeAdvice('addWeight', 'kg')).toContain('2.5 kg');
        expect(describeAdvice('addWeight', 'lb')).toContain('5 lb');
    });
});

describe('rest', () => {
    const live = workoutOf([], { state: 'in_progress' });

    test('is the longer one only after an exercise’s last set', () => {
        const entry = entryOf('squat', [set(80, 5), ...times(2, () => pending())], {
            restAfterSec: 180,
        });
        expect(restEarned({ entry, row: entry.sets[1] })).toBe(90);
        expect(
            restEarned({ entry: { ...entry, sets: entry.sets.slice(0, 2) }, row: entry.sets[1] }),
        ).toBe(180);
    });

    test('keeps counting while the app is away', () => {
        expect(restSecondsLeft(startRest(live, 120, NOW).restEndsAt, Date.parse(after(45)))).toBe(
            75,
        );
    });

    test('ends when more is taken off than is left', () => {
        const resting = startRest(live, 20, NOW);
        expect(adjustRest(resting, 15, after(10)).restEndsAt).toBe(after(35));
        expect(adjustRest(resting, -15, after(10)).restEndsAt).toBeNull();
    });
});

describe('finishing', () => {
    const live = (entries, changes) =>
        workoutOf(entries, { state: 'in_progress', finishedAt: null, ...changes });

    test('drops planned rows, and counts typed ones only if asked', () => {
        const workout = live([
            entryOf('squat', [set(80, 5), pending(80, 4), pending()]),
            entryOf('dip', [pending()]),
        ]);
        const unticked = untickedRows(workout, {}, NOW);
        expect(finishedVersion(workout, [], NOW).entries.map(results)).toEqual([[[80, 5]]]);
        expect(finishedVersion(workout, unticked, NOW).entries.map(results)).toEqual([
            [
                [80, 5],
                [80, 4],
            ],
        ]);
    });

    test('after midnight keeps the date that the workout began on', () => {
        const startedAt = '2027-01-05T23:53:00.000Z';
        const finished = finishedVersion(
            live([], { date: '2027-01-05', startedAt }),
            [],
            after(660, startedAt),
        );
        expect([finished.date, workoutMinutes(finished)]).toEqual(['2027-01-05', 11]);
    });

    test('the next morning ends the workout at its last row', () => {
        const workout = live([entryOf('squat', [set(80, 5, { completedAt: after(1800) })])]);
        expect(workoutMinutes(finishedVersion(workout, [], after(20 * 3600)))).toBe(30);
    });
});
