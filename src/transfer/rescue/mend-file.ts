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
        // Makes SQLite read on past a broken schema row.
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
    const pageSize = header.getUint16(PAGE_SIZE_AT);
    const firstPage = await files.readStart(donorPath, pageSize);
    const ownHeader = new Uint8Array(HEADER_BYTES);
    ownHeader.set(await files.readStart(path, HEADER_BYTES));
    // Whole pages only: the page that a cut runs through would yield garbled rows.
    const pageCount = Math.floor(((await files.sizeOf(path)) ?? 0) / pageSize);

    for (const start of [ownHeader, firstPage.slice(0, HEADER_BYTES), firstPage]) {
        new DataView(start.buffer).setUint32(PAGE_COUNT_AT, pageCount);
        await files.overwriteStart(path, start);
        const database = await workspace.open(path);
        if (await isSchemaReadable(database)) return database;
        await database.close();
    }
    return null;
}
