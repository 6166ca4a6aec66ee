import { readFileSync } from 'node:fs';

import { parse } from 'papaparse';

import { saveFood } from '@/records/health/food';
import { DATA_SETS, exportDataSets } from '@/transfer/exports/data-sets';
import { fileNamePart, shareTextFiles } from '@/transfer/exports/share-files';

import { METRIC, run } from '../support/builders';
import { fullDiary, unzipped } from '../support/full-diary';
import { phone } from '../support/stand-ins/phone';

const DAY = { from: '2027-01-06', to: '2027-01-06' };
const rowsOf = ({ text }) => parse(text, { header: true, skipEmptyLines: true }).data;

test('each data set is a CSV with its units and paces', async () => {
    const files = await run(await fullDiary(), exportDataSets, DAY, DATA_SETS, {
        ...METRIC,
        weightUnit: 'lb',
    });
    const [strength, cardio, swim, weight, food, sleep] = files.map(rowsOf);
    expect(files.every(({ text }) => text.startsWith('\ufeffdate,'))).toBe(true);
    expect(strength).toMatchObject([
        { workout: 'Päivä, "one"', total_load_lb: '176.37', reps: '5', rir: '2' },
        { total_load_lb: '99.21' },
    ]);
    expect(cardio).toMatchObject([
        {
            date: '2027-01-06',
            distance: '3.1',
            distance_unit: 'mi',
            time_s: '1650.47',
            pace: '8:52/mi',
        },
    ]);
    expect(swim).toMatchObject([{ pace: '1:32/100 yd', rest_s: '13', stroke: 'freestyle' }]);
    expect(weight).toEqual([{ date: '2027-01-06', weight_lb: '175.05' }]);
    expect(food).toMatchObject([{ kcal: '350', protein_g: '' }]);
    expect(sleep).toMatchObject([{ start: '2027-01-05 23:00', duration_min: '480' }]);
});

test('nothing outside the range is exported', async () => {
    const files = await run(
        await fullDiary(),
        exportDataSets,
        { from: '2026-01-01', to: '2027-01-05' },
        DATA_SETS,
        METRIC,
    );
    expect(files.flatMap(rowsOf)).toEqual([]);
});

test('a name never becomes a formula, a number or a date', async () => {
    const diary = await fullDiary();
    const names = ['+1', '-2', '@SUM(A1)', ' =A1', '=1\n+1', '1/2', '007'];
    for (const name of names) await run(diary, saveFood, { id: name, date: DAY.to, name });
    const [file] = await run(diary, exportDataSets, DAY, ['food'], METRIC);
    expect(rowsOf(file).map(({ food }) => food)).toEqual(
        ['=1+1', ...names].map((name) => `'${name}`),
    );
});

test('the ZIP holds the previewed bytes, and a deselected data set is absent from the next', async () => {
    const diary = await fullDiary();
    for (const chosen of [DATA_SETS, ['strength', 'swim']]) {
        const files = await run(diary, exportDataSets, DAY, chosen, METRIC);
        await shareTextFiles(files, 'same-name.zip');
        const entries = Object.entries(unzipped(readFileSync(phone.shared.at(-1).path)));
        expect(
            entries.map(([name, bytes]) => ({ name, text: Buffer.from(bytes).toString() })),
        ).toEqual([...files].sort((a, b) => a.name.localeCompare(b.name)));
    }
});

test('a program’s name is made safe for a file name', () => {
    expect(['../../db.sqlite', 'Сила: 5×5?', 'x'.repeat(500)].map(fileNamePart)).toEqual([
        'db-sqlite',
        'Сила-5-5',
        'x'.repeat(40),
    ]);
});
