import type { Diary } from '@/db/diary';
import { secondsBetween, type Instant } from '@/domain/dates';
import { readDeviceState, saveDeviceState } from '@/records/app-meta';

import { listStamped } from '../stamped-files';
import { tidyFolder } from '../tidy-folder';

export const BACKUPS = 'backup';

const KEPT_FOR_SEC = 24 * 3600;

/** Deletes the latest ZIP once it is a day old. Its date stays, for the Data screen. */
export async function expireLatestZip(diary: Diary, now: Instant): Promise<void> {
    const { lastZipPath, lastZipAt } = await diary.read(readDeviceState);
    const isExpired = lastZipAt !== null && secondsBetween(lastZipAt, now) > KEPT_FOR_SEC;
    if (isExpired && lastZipPath)
        await diary.write((db) => saveDeviceState(db, { lastZipPath: null }));
    await tidyFolder(BACKUPS, isExpired ? [] : [lastZipPath]);
}

/** The latest ZIP as its folder has it, for when the diary's own record cannot be read. */
export async function findLatestZip() {
    const [latest] = await listStamped(BACKUPS);
    return { lastZipPath: latest?.path ?? null, lastZipAt: latest?.madeAt ?? null };
}
