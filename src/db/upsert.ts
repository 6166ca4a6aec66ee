import { getTableColumns, sql } from 'drizzle-orm';
import type {
    SQLiteColumn,
    SQLiteInsertValue,
    SQLiteTable,
    SQLiteUpdateSetSource,
} from 'drizzle-orm/sqlite-core';

import { chunksOf } from '@/domain/lists';

import type { Db } from './connection';

// Keeps a statement well under SQLite's limit of 32,766 bound values.
const ROWS_PER_STATEMENT = 500;

/** Inserts rows; where an id exists, overwrites just the columns that the rows give. */
export async function upsert<Table extends SQLiteTable & { id: SQLiteColumn }>(
    db: Db,
    table: Table,
    rows: readonly SQLiteInsertValue<Table>[],
): Promise<void> {
    const given = Object.keys(rows[0] ?? {});
    const set = Object.fromEntries(
        Object.keys(getTableColumns(table))
            .filter((column) => column !== 'id' && given.includes(column))
            .map((column) => [column, sql.raw(`excluded."${column}"`)]),
    ) as SQLiteUpdateSetSource<Table>;

    for (const chunk of chunksOf(rows, ROWS_PER_STATEMENT)) {
        await db.insert(table).values(chunk).onConflictDoUpdate({ target: table.id, set });
    }
}
