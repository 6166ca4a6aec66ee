import { files } from '@/device/files';
import type { Instant } from '@/domain/dates';
import { isIntact } from '@/records/database/inspect';

import { SAFETY } from './backup/restore';
import { SNAPSHOTS } from './programs/snapshots';
import { keepDamagedFile } from './rescue/damaged-files';
import { ignoringFailure } from './tidy-folder';
import { VIDEOS } from './videos';
import { installCopy, prepareCopy, type DeviceDiary } from './working-copy';

const DEFAULT_SETTINGS = {};

/** Starts an empty diary. The latest ZIP stays, and so does the file of a diary that is damaged. */
export async function resetDiary(diary: DeviceDiary | null, now: Instant): Promise<void> {
    if (!(await diary?.borrow(isIntact))) await keepDamagedFile(diary, now);
    const empty = await prepareCopy(async ({ folder, open }) => ({
        database: await open(`${folder}/empty.sqlite`),
    }));
    try {
        await installCopy(diary, empty, DEFAULT_SETTINGS);
    } finally {
        await empty.workspace.discard();
    }
    for (const folder of [VIDEOS, SNAPSHOTS, SAFETY]) await ignoringFailure(files.remove(folder));
}
