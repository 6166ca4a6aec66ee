import { drizzleOver, inTransaction } from '@/db/connection';
import { migrate, readSchemaVersion, SCHEMA_VERSION } from '@/db/migrate';
import { TABLE_NAMES } from '@/db/tables';
import type { Instant } from '@/domain/dates';
import { Refusal } from '@/domain/refusal';
import { t } from '@/locale';
import { isIntact } from '@/records/database/inspect';
import { salvageTable, type TableReport } from '@/records/database/salvage';
import { addStandInParents } from '@/records/database/stand-ins';
import { installGuide } from '@/records/guide';

import { installCopy, prepareCopy, type DeviceDiary } from '../working-copy';
import { copyLiveFile, keepDamagedFile } from './damaged-files';
import { openMended } from './mend-file';

const DIARY_TABLES = TABLE_NAMES.filter((table) => table !== 'AppMeta');

/** Copies every readable row into a new database. It reads a copy, and changes nothing yet. */
export function stageRescue(diary: DeviceDiary | null, now: Instant) {
    return prepareCopy(async (workspace) => {
        const database = await workspace.open(`${workspace.folder}/rescued.sqlite`);
        await migrate(database);
        const damagedPath = `${workspace.folder}/damaged.sqlite`;
        await copyLiveFile(diary, damagedPath);
        const source = await openMended(damagedPath, database, workspace);

        // Rescuing a newer diary into this schema would quietly drop what it does not know.
        const version = source ? await readSchemaVersion(source).catch(() => 0) : 0;
        if (version > SCHEMA_VERSION) throw new Refusal(t('errors.newerSchema', { version }));

        const tables: TableReport[] = [];
        await database.query('pragma foreign_keys = off');
        await inTransaction(database, async () => {
            for (const table of DIARY_TABLES) {
                tables.push(
                    source
                        ? await salvageTable(source, database, table)
                        : { table, saved: 0, isDamaged: true },
                );
            }
            await installGuide(drizzleOver(database.query));
            await addStandInParents(database, now);
        });
        return { database, tables, wasIntact: diary !== null && (await diary.borrow(isIntact)) };
    });
}

export type StagedRescue = Awaited<ReturnType<typeof stageRescue>>;

/** Sets the damaged file aside, then makes the rescued copy the diary. */
export async function installRescue(diary: DeviceDiary | null, staged: StagedRescue, now: Instant) {
    await keepDamagedFile(diary, now);
    await installCopy(diary, staged, null);
}
