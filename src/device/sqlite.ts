import { backupDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Connection, SqlValue } from '@/db/connection';

export const DIARY_FILE = 'db.sqlite';

export interface DeviceConnection extends Connection {
    handle: SQLiteDatabase;
}

export function connectionOver(handle: SQLiteDatabase): DeviceConnection {
    let closing: Promise<void> | undefined;
    return {
        handle,
        async query(sql, params = []) {
            const statement = await handle.prepareAsync(sql);
            try {
                const result = await statement.executeForRawResultAsync(params);
                return (await result.getAllAsync()) as SqlValue[][];
            } finally {
                // A failed statement fails again here, which would hide the first error.
                await statement.finalizeAsync().catch(() => undefined);
            }
        },
        close: () => (closing ??= handle.closeAsync()),
    };
}

export async function openConnection(name: string, directory?: string): Promise<DeviceConnection> {
    // On Android a shared handle dies with whichever wrapper is collected first.
    return connectionOver(await openDatabaseAsync(name, { useNewConnection: true }, directory));
}

/** Replaces a database's contents in one transaction: interrupted, it is wholly old or wholly new. */
export const copyDatabase = (from: DeviceConnection, to: DeviceConnection) =>
    backupDatabaseAsync({ sourceDatabase: from.handle, destDatabase: to.handle });
