import type { Diary } from '@/db/diary';
import { copyDiaryFile } from '@/device/database-files';
import type { Instant } from '@/domain/dates';

import { listStamped, stampedName } from '../stamped-files';

const DAMAGED = 'damaged';

/** Sets an exact copy of the diary's file aside. Only the user deletes it. */
export async function keepDamagedFile(diary: Diary | null, now: Instant): Promise<string> {
    const path = `${DAMAGED}/${stampedName('diary', now, 'sqlite')}`;
    await copyLiveFile(diary, path);
    return path;
}

/** Waits its turn in the queue, so that it never copies half a write. */
export const copyLiveFile = (diary: Diary | null, path: string) =>
    diary ? diary.borrow(() => copyDiaryFile(path)) : copyDiaryFile(path);

export const listDamagedFiles = () => listStamped(DAMAGED);
