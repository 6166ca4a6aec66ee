import { readFileSync, writeFileSync } from 'node:fs';

import { sumOf } from '@/domain/lists';
import { hasBrokenLinks, isIntact } from '@/records/database/inspect';
import { listPrograms } from '@/records/programs/read';
import { listWorkouts } from '@/records/workouts/read';
import { listDamagedFiles } from '@/transfer/rescue/damaged-files';
import { installRescue, stageRescue } from '@/transfer/rescue/rescue';
import { resetDiary } from '@/transfer/reset';

import { cutOff, leafPagesOf, zeroBytes, zeroPage } from '../../bench/damage';
import { generateDiary } from '../../bench/diary-generator';
import { NOW, run } from '../support/builders';
import { dumpOf, killApp, launchDiary, newDiary, onPhone } from '../support/device';
import { backupBytes, fullDiary, restore } from '../support/full-diary';

const path = () => onPhone('SQLite/db.sqlite');
const rowCount = (dump) => sumOf(Object.values(dump), (rows) => rows.length);

async function yearOfTraining() {
    const diary = await newDiary();
    await generateDiary(diary, 200, 1, '2027-01-06');
    return diary;
}

/** Damages the closed file, launches as the app would, rescues, and launches again. */
async function rescueAfter(damage) {
    killApp();
    damage(path());
    const damaged = readFileSync(path());
    const opened = await launchDiary().catch(() => null);
    if (!opened) killApp();

    const staged = await stageRescue(opened, NOW);
    expect(readFileSync(path()).equals(damaged)).toBe(true);
    await installRescue(opened, staged, NOW);
    await staged.workspace.discard();

    const diary = opened ?? (await launchDiary());
    expect([await diary.borrow(isIntact), await diary.borrow(hasBrokenLinks)]).toEqual([
        true,
        false,
    ]);
    expect(readFileSync(onPhone((await listDamagedFiles())[0].path)).equals(damaged)).toBe(true);
    const failed = staged.tables.filter(({ isDamaged }) => isDamaged).map(({ table }) => table);
    return {
        diary,
        failed,
        dump: await dumpOf(diary),
        saved: sumOf(staged.tables, ({ saved }) => saved),
    };
}

const middlePage = async (diary, table) => {
    const pages = await diary.borrow((db) => leafPagesOf(db, table));
    return pages[Math.floor(pages.length / 2)];
};

test('a sound diary is reported as sound, with every row', async () => {
    const diary = await fullDiary();
    const staged = await stageRescue(diary, NOW);
    expect(staged.wasIntact).toBe(true);
    expect(sumOf(staged.tables, ({ saved }) => saved)).toBe(rowCount(await dumpOf(diary)));
});

test('one zeroed page of sets loses only that page', async () => {
    const original = await yearOfTraining();
    const [before, page] = [await dumpOf(original), await middlePage(original, 'SetEntry')];
    const { dump, failed, saved } = await rescueAfter((file) => zeroPage(file, page));
    expect(failed).toEqual(['SetEntry']);
    expect(saved / rowCount(before)).toBeGreaterThan(0.99);
    expect(before.SetEntry.length - dump.SetEntry.length).toBeLessThan(30);
    expect({ ...dump, SetEntry: [] }).toEqual({ ...before, SetEntry: [] });
});

test.each(['Session', 'SessionExercise', 'Exercise', 'Program', 'ProgramDay'])(
    'a zeroed page of %s orphans nothing: its children get stand-in parents',
    async (table) => {
        const original = await yearOfTraining();
        const [before, page] = [await dumpOf(original), await middlePage(original, table)];
        const { diary, dump, failed } = await rescueAfter((file) => zeroPage(file, page));
        expect(failed).toEqual([table]);
        for (const child of ['SetEntry', 'Segment', 'PlannedExercise'])
            expect(dump[child]).toEqual(before[child]);

        const workouts = await run(diary, listWorkouts, { from: '2025-01-01', to: '2027-01-06' });
        expect(
            sumOf(
                workouts.flatMap(({ entries }) => entries),
                ({ sets, segments }) => sets.length + segments.length,
            ),
        ).toBe(200 * 25);
        expect((await diary.read(listPrograms)).length).toBeGreaterThan(0);
    },
);

test.each([
    ['header', 100],
    ['first page', 4096],
])('a zeroed %s loses nothing, also in a restored diary', async (_part, length) => {
    const original = await yearOfTraining();
    const before = await dumpOf(original);
    const { diary, dump } = await rescueAfter((file) => zeroBytes(file, 0, length));
    expect(dump).toEqual(before);

    await restore(diary, await backupBytes(diary));
    expect((await rescueAfter((file) => zeroBytes(file, 0, length))).dump).toEqual(before);
});

test.each([0.03, 0.1, 0.11, 0.12])(
    'a file with %p cut off keeps most rows, none garbled',
    async (share) => {
        const before = await dumpOf(await yearOfTraining());
        const { saved, dump } = await rescueAfter((file) => cutOff(file, share));
        const sound = new Set([...before.SetEntry, ...before.Segment].map(String));
        expect(
            [...dump.SetEntry, ...dump.Segment].filter((row) => !sound.has(String(row))),
        ).toEqual([]);
        expect(saved / rowCount(before)).toBeGreaterThan(0.75);
    },
);

test('zeroed pages of the schema lose nothing', async () => {
    const original = await yearOfTraining();
    const before = await dumpOf(original);
    const pages = await original.borrow((db) => leafPagesOf(db, 'sqlite_schema'));
    expect(pages.length).toBeGreaterThan(1);
    const { dump } = await rescueAfter((file) => pages.forEach((page) => zeroPage(file, page)));
    expect(dump).toEqual(before);
});

test('junk fails to open, rescues nothing, and is kept through a reset', async () => {
    await newDiary();
    killApp();
    writeFileSync(path(), 'junk'.repeat(5000));
    await expect(launchDiary()).rejects.toThrow(/not a database/);
    killApp();
    expect(
        (await stageRescue(null, NOW)).tables.every(
            ({ saved, isDamaged }) => saved === 0 && isDamaged,
        ),
    ).toBe(true);

    await resetDiary(null, NOW);
    expect(await (await launchDiary()).read(listPrograms)).toEqual([]);
    expect(readFileSync(onPhone((await listDamagedFiles())[0].path), 'utf8')).toMatch(/^junk/);
});

test('a backup restores over a damaged diary, whose file is kept', async () => {
    const original = await yearOfTraining();
    const [before, bytes, page] = [
        await dumpOf(original),
        await backupBytes(original),
        await middlePage(original, 'SetEntry'),
    ];
    killApp();
    zeroPage(path(), page);
    const diary = await launchDiary();
    await restore(diary, bytes);
    expect(await dumpOf(diary)).toEqual(before);
    expect(await listDamagedFiles()).toHaveLength(1);
});
