import { diffDays } from '@/domain/program-diff';
import { findOrCreateExercise, listExercises } from '@/records/exercises';
import { fillMacros, listIncompleteFoods, readFood, saveFood } from '@/records/health/food';
import { listPrograms } from '@/records/programs/read';
import { editProgram } from '@/records/programs/write';
import { readWorkout } from '@/records/workouts/read';
import { planMacros } from '@/transfer/macros';
import { planImport } from '@/transfer/programs/import-programs';
import { rollBack } from '@/transfer/programs/snapshots';
import { macroPrompt } from '@/transfer/prompts';
import { readReplyFile } from '@/transfer/replies/reply-file';

import { addTemplate, entryOf, log, METRIC, run, set } from '../support/builders';
import { dumpOf, newDiary, pickedFile } from '../support/device';
import { importText } from '../support/full-diary';
import { programText } from '../support/program-file';

let diary;
beforeEach(async () => {
    diary = await newDiary();
});

const hasSledDrag = async () =>
    (await diary.read(listExercises)).some(({ name }) => name === 'Sled drag');

test('a refused import changes nothing', async () => {
    const before = await dumpOf(diary);
    await expect(
        importText(
            diary,
            programText((first) => (first.sets = 'x')),
        ),
    ).rejects.toThrow('.sets');
    expect(await dumpOf(diary)).toEqual(before);
});

test('a picked file is read as text, unless it is past the limit', async () => {
    expect(await readReplyFile(pickedFile('plan.json', programText()))).toBe(programText());
    await expect(
        readReplyFile({ ...pickedFile('big', ' '.repeat(2 ** 21 + 1)), size: 0 }),
    ).rejects.toThrow(/2 MB/);
});

describe('an update', () => {
    const updated = programText((first, { programs: [program] }) => {
        const [iron, laps] = program.days;
        Object.assign(first, { name: 'squat!', sets: 5 });
        iron.exercises = [first, { ...first, name: 'Deadlift' }];
        program.days = [{ ...laps, title: ' LAPS' }, iron];
    });

    test('is reviewed as added, changed and removed, by day', async () => {
        await importText(diary, programText());
        const [{ id }] = await diary.read(listPrograms);
        const [{ before, after }] = (await run(diary, planImport, updated, id, METRIC)).programs;
        const days = diffDays(before.days, after.days);
        expect(days.map(({ day, change, isMoved }) => [day.title, change, isMoved])).toEqual([
            ['LAPS', 'changed', true],
            ['Iron', 'changed', true],
        ]);
        expect(days[1].items.map(({ item, change }) => `${change} ${item.exercise.name}`)).toEqual([
            'changed Squat',
            'added Deadlift',
            'removed Sled drag',
        ]);
        expect(diffDays(before.days, before.days)).toEqual([]);
    });

    test('matches renamed days by position, keeps the pointer on its day and leaves other programs alone', async () => {
        await importText(diary, programText());
        await addTemplate(diary);
        const [target, other] = await diary.read(listPrograms);
        await run(diary, editProgram, target.id, (stored) => ({ ...stored, nextDayIndex: 1 }));

        await importText(diary, updated, target.id);
        await importText(diary, updated.replace('Iron', 'Steel'), target.id);
        const [changed, untouched] = await diary.read(listPrograms);
        expect(changed.days.map(({ id }) => id)).toEqual([target.days[1].id, target.days[0].id]);
        expect(changed.nextDayIndex).toBe(0);
        expect(untouched).toEqual(other);
    });
});

test('an update that names another stored program is refused', async () => {
    const { id } = await addTemplate(diary);
    await importText(diary, programText());
    await expect(importText(diary, programText(), id)).rejects.toThrow(/is for “Café triathlon”/);
});

describe('a rollback', () => {
    test('keeps the progress of a program that the import left alone', async () => {
        const { id } = await addTemplate(diary);
        await importText(diary, programText());
        await run(diary, editProgram, id, (stored) => ({ ...stored, nextDayIndex: 2 }));
        await rollBack(diary);
        expect(await diary.read(listPrograms)).toMatchObject([{ id, nextDayIndex: 2 }]);
    });

    test('undoes imports one by one, leaving no trace', async () => {
        const { id } = await addTemplate(diary);
        const before = await dumpOf(diary);
        await importText(diary, programText());
        await importText(diary, programText().replace('Café', 'Other'), id);
        await rollBack(diary);
        expect((await diary.read(listPrograms)).map(({ name }) => name)).toEqual([
            'Café triathlon',
            'Full body',
        ]);
        await rollBack(diary);
        expect(await dumpOf(diary)).toEqual(before);
        await expect(rollBack(diary)).rejects.toThrow(/no import/);
    });

    test('keeps a workout logged since, and the custom exercise that it uses', async () => {
        await importText(diary, programText());
        const [{ days }] = await diary.read(listPrograms);
        const sled = await run(diary, findOrCreateExercise, 'Sled drag', 'strength');
        const workout = await log(diary, [entryOf(sled, [set(60, 6)])], {
            programDayId: days[0].id,
        });
        await rollBack(diary);
        expect(await diary.read(listPrograms)).toEqual([]);
        expect((await run(diary, readWorkout, workout.id)).entries[0].sets).toEqual(
            workout.entries[0].sets,
        );
        expect(await hasSledDrag()).toBe(true);
    });
});

describe('macros', () => {
    const food = (id, kcal, proteinG, fatG) => ({
        id,
        date: '2027-01-06',
        name: `${id} "food"`,
        kcal,
        proteinG,
        fatG,
        carbsG: null,
    });
    const reply = (items) => `Here you go:\n${JSON.stringify({ version: 1, items })}`;
    beforeEach(async () => {
        await run(diary, saveFood, food('whole', 100, 0, 1));
        await run(diary, saveFood, food('partial', 300, null, null));
    });

    test('are asked only for entries that lack one, with an example that reads', async () => {
        const prompt = macroPrompt(await run(diary, listIncompleteFoods, 100));
        expect(prompt).toContain('partial');
        expect(prompt).not.toContain('whole \\"food');
        expect((await run(diary, planMacros, prompt)).fills).toHaveLength(1);
    });

    test('fill only what is still empty when they are applied', async () => {
        const items = ['whole', 'partial', 'unknown'].map((id) => ({
            id,
            kcal: 999.5,
            proteinG: '12 g',
            fatG: 7.25,
        }));
        const plan = await run(diary, planMacros, reply(items));
        expect(plan).toMatchObject({
            skipped: 2,
            fills: [{ values: { kcal: null, proteinG: 12, fatG: 7.3 } }],
        });

        await run(diary, saveFood, food('partial', 300, 20, null));
        await run(diary, fillMacros, plan.fills);
        expect(await run(diary, readFood, 'partial')).toEqual(food('partial', 300, 20, 7.3));
    });

    test.each([
        [[{ id: 'partial', kcal: 10_001 }], 'items[0].kcal'],
        [
            [
                { id: 'partial', fatG: 1 },
                { id: 'partial', fatG: 2 },
            ],
            'items[1].id',
        ],
    ])('in %j are refused at %s', (items, path) =>
        expect(run(diary, planMacros, reply(items))).rejects.toThrow(path),
    );
});
