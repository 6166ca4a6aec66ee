import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

export type SqlValue = string | number | null;

/** One open SQLite database: expo-sqlite in the app, a stand-in for it in tests and benchmarks. */
export interface Connection {
    /** Runs one statement and gives its rows as arrays. */
    query(sql: string, params?: SqlValue[]): Promise<SqlValue[][]>;
    close(): Promise<void>;
}

/** What the functions in `records` are handed. */
export type Db = SqliteRemoteDatabase;

// Drizzle's own Expo driver is synchronous and would commit before an async transaction ends.
export const drizzleOver = (query: Connection['query']): Db =>
    drizzle(async (sql, params: SqlValue[], method) => {
        const rows = await query(sql, params);
        return { rows: (method === 'get' ? rows[0] : rows) as unknown[] };
    });

export async function inTransaction<T>(connection: Connection, work: () => Promise<T>): Promise<T> {
    await connection.query('begin immediate');
    try {
        const result = await work();
        await connection.query('commit');
        return result;
    } catch (error) {
        // After a full disk SQLite has rolled back by itself, and that failure would hide the cause.
        await connection.query('rollback').catch(() => undefined);
        throw error;
    }
}
