import type { PickedFile } from '@/device/file-store';
import { files } from '@/device/files';
import { Refusal } from '@/domain/refusal';
import { t } from '@/locale';
import { countRows, isIntact } from '@/records/database/inspect';
import { readWorkoutInProgress } from '@/records/workouts/read';

import { sweepSnapshots } from '../programs/snapshots';
import { keepDamagedFile } from '../rescue/damaged-files';
import { listStamped } from '../stamped-files';
import { ignoringFailure, tidyFolder } from '../tidy-folder';
import { sweepVideos } from '../videos';
import { installCopy, prepareCopy, type DeviceDiary } from '../working-copy';
import { checkBackup, unpack } from './check';
import { archiveDiary, type BackupJob } from './create';
import type { OnStep } from './format';

export const SAFETY = 'safety';

/** The diary as it was before the last restore, as a backup that can itself be restored. */
export const findSafetyCopy = async () => (await listStamped(SAFETY))[0] ?? null;

async function refuseDuringWorkout(diary: DeviceDiary) {
    // A diary too damaged to answer is the one most in need of a restore.
    const inProgress = await diary.read(readWorkoutInProgress).catch(() => null);
    if (inProgress) throw new Refusal(t('data:refused.workoutInProgress'));
}

/** Checks a picked ZIP, or one of the app's own, and readies it. The diary is not changed. */
export async function stageRestore(
    diary: DeviceDiary,
    source: PickedFile | string,
    onStep: OnStep,
) {
    await refuseDuringWorkout(diary);
    return prepareCopy(async (workspace) => {
        const zipPath = typeof source === 'string' ? source : `${workspace.folder}/picked.zip`;
        if (typeof source !== 'string') await files.adopt(source, zipPath);
        onStep('checking');
        const checked = await checkBackup(zipPath, workspace);
        onStep('unpacking');
        await unpack(zipPath, checked.folder, checked.videos);
        return {
            ...checked,
            incoming: await countRows(checked.database),
            current: await diary.borrow((live) => countRows(live)).catch(() => null),
        };
    });
}

export type StagedRestore = Awaited<ReturnType<typeof stageRestore>>;

/** Keeps a safety copy, then swaps the diary. Until that one step, the old diary is whole. */
export async function restoreBackup(job: BackupJob, staged: StagedRestore): Promise<void> {
    const { diary, now, onStep } = job;
    await refuseDuringWorkout(diary);

    onStep('keepingSafe');
    const isSound = await diary.borrow(isIntact);
    const safetyCopy = isSound
        ? await archiveDiary({ ...job, onStep: () => undefined }, SAFETY)
        : await keepDamagedFile(diary, now);

    onStep('replacing');
    try {
        // Video names are unique, so the two diaries' files can lie side by side.
        for (const { unpacked, name, size } of staged.videos) {
            if ((await files.sizeOf(name)) !== size)
                await files.move(`${staged.folder}/${unpacked}`, name);
        }
        await installCopy(diary, staged, staged.manifest.settings ?? null);
    } finally {
        // A damaged diary's videos are in no safety copy, so they stay.
        if (isSound) await ignoringFailure(sweepVideos(diary));
    }
    await ignoringFailure(tidyFolder(SAFETY, [safetyCopy]));
    await ignoringFailure(sweepSnapshots(diary));
}
