import { create } from 'zustand';

import type { Diary } from '@/db/diary';
import { now } from '@/device/clock';
import { claimInstanceLock } from '@/device/instance-lock';
import { DIARY_FILE, openConnection } from '@/device/sqlite';
import { openDiary } from '@/records/open-diary';
import { replaceSettings } from '@/stores/settings';
import { expireLatestZip } from '@/transfer/backup/latest-zip';
import { SCRATCH } from '@/transfer/scratch';
import { ignoringFailure, tidyFolder } from '@/transfer/tidy-folder';
import { takePendingSettings } from '@/transfer/working-copy';

import { createReadCache } from './read-cache';
import type { OpenDiary } from './use-diary';

export type Launch =
    | { status: 'opening' | 'waitingForOtherTab' }
    | { status: 'failed'; error: unknown }
    | { status: 'open'; open: OpenDiary };

export const useLaunch = create<Launch>(() => ({ status: 'opening' }));

const report = (launch: Launch) => useLaunch.setState(launch, true);

async function connect(): Promise<OpenDiary> {
    const connection = await openConnection(DIARY_FILE);
    try {
        const diary = await openDiary(connection);
        return { diary, cache: createReadCache(diary) };
    } catch (error) {
        await connection.close().catch(() => undefined);
        throw error;
    }
}

/** Finishes what an interrupted job left behind. What fails here is tried at the next launch. */
async function tidyUp(diary: Diary) {
    await ignoringFailure(takePendingSettings(diary, replaceSettings));
    await ignoringFailure(tidyFolder(SCRATCH));
    await ignoringFailure(expireLatestZip(diary, now()));
}

let instanceLock: Promise<void> | undefined;

/** Tries to open the diary once. After a failure, only the user asks for another try. */
export async function launch(): Promise<void> {
    try {
        await (instanceLock ??= claimInstanceLock(() => report({ status: 'waitingForOtherTab' })));
        const open = await connect();
        report({ status: 'open', open });
        tidyUp(open.diary);
    } catch (error) {
        report({ status: 'failed', error });
    }
}
