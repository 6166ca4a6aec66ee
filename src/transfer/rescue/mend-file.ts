import { readSchemaVersion } from '@/db/migrate';
import { exportDatabase } from '@/device/database-files';
import { files } from '@/device/files';
import type { DeviceConnection } from '@/device/sqlite';
import { incompleteTables } from '@/records/database/inspect';

import type { Workspace } from '../working-copy';

// SQLite's file format.
const HEADER_BYTES = 100;
const PAGE_SIZE_AT = 16;
const PAGE_COUNT_AT = 28;

async function isSchemaReadable(database: DeviceConnection): Promise<boolean> {
    try {
        // Makes SQLite read on past a broken schema row or a page count that is too high.
        await database.query('pragma writable_schema = on');
        return (
            (await incompleteTables(database)).length === 0 ||
            (await readSchemaVersion(database)) > 0
        );
    } catch {
        return false;
    }
}

/**
 * Opens a copy of a damaged file. If SQLite cannot read its schema, the header, and failing that
 * the whole first page, is replaced with an empty diary's, whose tables start on the same pages.
 */
export async function openMended(path: string, emptyDiary: DeviceConnection, workspace: Workspace) {
    const donorPath = `${workspace.folder}/donor.sqlite`;
    await exportDatabase(emptyDiary, donorPath);
    const header = new DataView((await files.readStart(donorPath, HEADER_BYTES)).buffer);
    const firstPage = await files.readStart(donorPath, header.getUint16(PAGE_SIZE_AT));
    // With no page count in the header, SQLite goes by the file's length.
    firstPage.fill(0, PAGE_COUNT_AT, PAGE_COUNT_AT + 4);

    for (const patchLength of [0, HEADER_BYTES, firstPage.length]) {
        if (patchLength > 0) await files.overwriteStart(path, firstPage.slice(0, patchLength));
        const database = await workspace.open(path);
        if (await isSchemaReadable(database)) return database;
        await database.close();
    }
    return null;
}
