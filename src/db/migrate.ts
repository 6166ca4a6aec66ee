import { Refusal } from '@/domain/refusal';
import { t } from '@/locale';

import { inTransaction, type Connection } from './connection';
import releasedMigrations from './migrations.json';

/** Migration n takes a database from schema version n - 1 to n. */
export const SCHEMA_VERSION = releasedMigrations.length;

/** 0 for a database without any table; throws for one that is not a diary. */
export async function readSchemaVersion(connection: Connection): Promise<number> {
    const tables = await connection.query('select 1 from sqlite_master limit 1');
    if (tables.length === 0) return 0;
    const [row] = await connection.query('select "schemaVersion" from "AppMeta"');
    if (typeof row?.[0] !== 'number') throw new Refusal(t('errors.noSchemaVersion'));
    return row[0];
}

/** Brings a database to the newest schema, wholly or not at all, and turns foreign keys on. */
export async function migrate(connection: Connection, migrations: string[][] = releasedMigrations) {
    const version = await readSchemaVersion(connection);
    if (version > migrations.length) throw new Refusal(t('errors.newerSchema', { version }));

    if (version < migrations.length) {
        // With keys on, rebuilding a table would cascade into its children. Only works before BEGIN.
        await connection.query('pragma foreign_keys = off');
        await inTransaction(connection, async () => {
            for (const statement of migrations.slice(version).flat()) {
                await connection.query(statement);
            }
            await connection.query(
                `insert into "AppMeta" ("id", "schemaVersion") values (1, ?)
                 on conflict ("id") do update set "schemaVersion" = excluded."schemaVersion"`,
                [migrations.length],
            );
            const broken = await connection.query('pragma foreign_key_check');
            if (broken.length > 0) throw new Refusal(t('errors.brokenLinks'));
        });
    }
    // Lays the schema out as a backup has it, so that rescue knows the root pages of either.
    if (version === 0) await connection.query('vacuum');
    await connection.query('pragma foreign_keys = on');
}
