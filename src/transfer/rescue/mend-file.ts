import { readSchemaVersion, SCHEMA_VERSION } from '@/db/migrate';
import { exportDatabase } from '@/device/database-files';
import { files } from '@/device/files';
import type { DeviceConnection } from '@/device/sqlite';
import { incompleteTables, rootPagesOf } from '@/records/database/inspect';

import type { Workspace } from '../working-copy';

// SQLite's file format.
const HEADER_BYTES = 100;
const PAGE_SIZE_AT = 16;
const PAGE_COUNT_AT = 28;

async function isSchemaReadable(database: DeviceConnection): Promise<boolean> {
    try {
        // Makes SQLite read on past a broken schema row.
        await database.query('pragma writable_schema = on');
        if ((await incompleteTables(database)).length === 0) return true;
        // Another version's tables differ by design, and start on other pages.
        return ![0, SCHEMA_VERSION].includes(await readSchemaVersion(database));
    } catch {
        return false;
    }
}

/**
 * Opens a copy of a damaged file. If SQLite cannot read its schema, the header, and failing that
 * the schema's pages, are replaced with an empty diary's, whose tables start on the same pages.
 */
export async function openMended(path: string, emptyDiary: DeviceConnection, workspace: Workspace) {
    const donorPath = `${workspace.folder}/donor.sqlite`;
    await exportDatabase(emptyDiary, donorPath);
    const donor = await files.readStart(donorPath, (await files.sizeOf(donorPath)) ?? 0);
    const pageSize = new DataView(donor.buffer).getUint16(PAGE_SIZE_AT);
    const rootPages = await rootPagesOf(emptyDiary);
    const start = new Uint8Array(donor.length);
    start.set(await files.readStart(path, donor.length));

    const borrow = (from: number, length: number) =>
        start.set(donor.subarray(from, from + length), from);
    const borrowSchema = () => {
        // In an empty diary, every page that is no table's or index's root holds the schema.
        for (let page = 1; page * pageSize <= donor.length; page += 1) {
            if (!rootPages.includes(page)) borrow((page - 1) * pageSize, pageSize);
        }
    };
    // Whole pages only: the page that a cut runs through would yield garbled rows.
    const pageCount = Math.floor(((await files.sizeOf(path)) ?? 0) / pageSize);

    for (const mend of [null, () => borrow(0, HEADER_BYTES), borrowSchema]) {
        mend?.();
        new DataView(start.buffer).setUint32(PAGE_COUNT_AT, pageCount);
        await files.overwriteStart(path, start);
        const database = await workspace.open(path);
        if (await isSchemaReadable(database)) return database;
        await database.close();
    }
    return null;
}
