import { getTableName } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/sqlite-core';

import * as schema from './schema';

const TABLES = Object.values(schema).map((table) => getTableConfig(table));

export const TABLE_NAMES: readonly string[] = TABLES.map((table) => table.name);

export const COLUMN_NAMES = new Map(
    TABLES.map(({ name, columns }) => [name, columns.map((column) => column.name)]),
);

/** The table and all that a delete from it can change through foreign keys. */
function withDependants(name: string): string[] {
    const children = TABLES.filter((table) =>
        table.foreignKeys.some(
            (key) => key.onDelete && getTableName(key.reference().foreignTable) === name,
        ),
    );
    return [name, ...children.flatMap((child) => withDependants(child.name))];
}

// Drizzle quotes every table name and binds every value, so a pattern is enough for both.
export const tablesReadBy = (sql: string) =>
    TABLE_NAMES.filter((name) => sql.includes(`"${name}"`));

export function tablesChangedBy(sql: string): string[] {
    const [, verb, name] = /\b(insert into|update|delete from) "(\w+)"/.exec(sql) ?? [];
    if (!name) return [];
    return verb === 'delete from' ? withDependants(name) : [name];
}
