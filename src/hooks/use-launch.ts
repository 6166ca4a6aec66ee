import { create } from 'zustand';

import { claimInstanceLock } from '@/device/instance-lock';
import { DIARY_FILE, openConnection } from '@/device/sqlite';
import { openDiary } from '@/records/open-diary';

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

let instanceLock: Promise<void> | undefined;

/** Tries to open the diary once. After a failure, only the user asks for another try. */
export async function launch(): Promise<void> {
    try {
        await (instanceLock ??= claimInstanceLock(() => report({ status: 'waitingForOtherTab' })));
        report({ status: 'open', open: await connect() });
    } catch (error) {
        report({ status: 'failed', error });
    }
}
