import { sleepSpan } from '@/domain/health';
import { readDaySummary } from '@/records/health/day-summary';
import { saveFood } from '@/records/health/food';
import { saveGoals } from '@/records/health/goals';
import { saveSleep } from '@/records/health/sleep';
import { saveWeighing } from '@/records/health/weight';

import { run } from '../support/builders';
import { newDiary } from '../support/device';

const DATE = '2027-01-06';
let diary;
beforeEach(async () => {
    diary = await newDiary();
});

const sleep = (id, kind, start, end) =>
    run(diary, saveSleep, { id, kind, ...sleepSpan(DATE, start, end) });
const summary = (date = DATE) => run(diary, readDaySummary, date);

describe('sleep', () => {
    beforeEach(() => sleep('night', 'night', '23:00', '07:00'));

    test('counts, with naps, on the day that it ends', async () => {
        await sleep('nap', 'nap', '07:00', '07:30');
        expect([(await summary()).sleepMin, (await summary('2027-01-05')).sleepMin]).toEqual([
            510,
            null,
        ]);
    });

    test.each([
        ['nap', '06:00', '06:30', /overlaps the night from 23:00 to 07:00/],
        ['night', '22:00', '08:00', /overlaps/],
        ['nap', '14:00', '13:00', /end must be after the start/],
        ['nap', '14:00', '14:00', /end must be after the start/],
        ['night', '07:00', '23:01', /at most 16 h/],
    ])('as a %s from %s to %s is refused', async (kind, start, end, message) => {
        await expect(sleep('other', kind, start, end)).rejects.toThrow(message);
        expect((await summary()).sleepMin).toBe(480);
    });

    test('can be edited over its own old times, but not over another entry', async () => {
        await sleep('nap', 'nap', '09:00', '10:00');
        await sleep('night', 'night', '23:30', '08:00');
        await expect(sleep('night', 'night', '23:30', '09:01')).rejects.toThrow(/overlaps the nap/);
    });
});

test('the summary has null, never 0, for what is missing', async () => {
    expect(await summary()).toEqual({
        weightKg: null,
        kcal: { amount: null, isPartial: false },
        proteinG: { amount: null, isPartial: false },
        sleepMin: null,
        goals: {},
    });
});

test('the summary adds up the day, marks a partial total and shows the latest weight', async () => {
    await run(diary, saveGoals, { kcal: 2000, proteinG: null, sleepMin: 480 });
    for (const [id, kcal, proteinG] of [
        ['a', 900, 20.1],
        ['b', 600, null],
        ['c', 0, 0.2],
    ]) {
        await run(diary, saveFood, {
            id,
            date: DATE,
            name: id,
            kcal,
            proteinG,
            fatG: null,
            carbsG: null,
        });
    }
    await run(diary, saveWeighing, { id: 'z', date: DATE, kg: 80 });
    await run(diary, saveWeighing, { id: 'a', date: DATE, kg: 79.5 });
    expect(await summary()).toMatchObject({
        weightKg: 79.5,
        kcal: { amount: 1500, isPartial: false },
        proteinG: { amount: 20.3, isPartial: true },
        goals: { kcal: 2000 },
    });
});
