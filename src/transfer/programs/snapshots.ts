import type { Db } from '@/db/connection';
import type { Diary } from '@/db/diary';
import { files } from '@/device/files';
import { newId } from '@/device/id';
import { exercisesIn, type Program } from '@/domain/program';
import { Refusal } from '@/domain/refusal';
import { t } from '@/locale';
import { deleteUntouchedExercises, ensureExercises } from '@/records/exercises';
import { listPrograms } from '@/records/programs/read';
import { replacePrograms } from '@/records/programs/write';
import { addSnapshot, deleteSnapshot, listSnapshots, type Snapshot } from '@/records/snapshots';

import { ignoringFailure, tidyFolder } from '../tidy-folder';

export const SNAPSHOTS = 'snapshots';

interface SnapshotFile {
    version: 1;
    programs: Program[];
    addedExerciseIds: string[];
}

export async function sweepSnapshots(diary: Diary): Promise<void> {
    const snapshots = await diary.read(listSnapshots);
    await tidyFolder(
        SNAPSHOTS,
        snapshots.map(({ filePath }) => filePath),
    );
}

/** Saves every program to a file, then runs the change in the transaction that records the file. */
export async function withSnapshot(
    diary: Diary,
    note: Pick<Snapshot, 'createdAt' | 'reason'> & Pick<SnapshotFile, 'addedExerciseIds'>,
    change: (db: Db) => Promise<void>,
): Promise<void> {
    const { addedExerciseIds, createdAt, reason } = note;
    const id = newId();
    const filePath = `${SNAPSHOTS}/${id}.json`;
    try {
        await diary.write(async (db) => {
            const file: SnapshotFile = {
                version: 1,
                programs: await listPrograms(db),
                addedExerciseIds,
            };
            await files.write(filePath, JSON.stringify(file));
            await addSnapshot(db, { id, filePath, createdAt, reason });
            await change(db);
        });
    } finally {
        await ignoringFailure(sweepSnapshots(diary));
    }
}

/** Null without one. Snapshot files stay on their device, so a restored diary may list others. */
export async function readLatestSnapshot(db: Db): Promise<Snapshot | null> {
    const [latest] = await listSnapshots(db);
    const present = (await files.list(SNAPSHOTS)).map((name) => `${SNAPSHOTS}/${name}`);
    return latest && present.includes(latest.filePath) ? latest : null;
}

/** A program that still has the same days keeps the progress that its workouts have made. */
function withProgressOf(current: Program[], old: Program): Program {
    const dayIds = ({ days }: Program) => days.map(({ id }) => id).join();
    const same = current.find(
        (program) => program.id === old.id && dayIds(program) === dayIds(old),
    );
    return { ...old, nextDayIndex: (same ?? old).nextDayIndex };
}

/** Puts the programs back as they were. Workouts, and the exercises that they use, stay. */
export async function rollBack(diary: Diary): Promise<void> {
    await diary.write(async (db) => {
        const snapshot = await readLatestSnapshot(db);
        if (!snapshot) throw new Refusal(t('data:rollBack.none'));
        const file: SnapshotFile = JSON.parse(await files.readText(snapshot.filePath));
        await ensureExercises(db, exercisesIn(file.programs));
        const current = await listPrograms(db);
        await replacePrograms(
            db,
            file.programs.map((old) => withProgressOf(current, old)),
        );
        await deleteUntouchedExercises(db, file.addedExerciseIds);
        await deleteSnapshot(db, snapshot.id);
    });
    await ignoringFailure(sweepSnapshots(diary));
}
