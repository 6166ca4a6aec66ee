import type { Connection, SqlValue } from '@/db/connection';

import { columnsOf } from './inspect';

const ROWS_PER_READ = 500;
const HIGHEST_ROWID = 2 ** 31;

export interface TableReport {
    table: string;
    saved: number;
    /** Some or all of it could not be read. */
    isDamaged: boolean;
}

type ReadRows = (fromRowid: number, limit: number) => Promise<SqlValue[][] | null>;

/** The first rowid after an unreadable one at which reading works again; null if there is none. */
async function skipDamage(read: ReadRows, badRowid: number): Promise<number | null> {
    let [bad, good] = [badRowid, badRowid];
    // Strides grow slowly, so that a sound page between two damaged ones is not jumped over.
    for (let stride = 4; ; stride *= 1.1) {
        good = bad + Math.ceil(stride);
        if (good > HIGHEST_ROWID) return null;
        if (await read(good, 1)) break;
        bad = good;
    }
    while (good - bad > 1) {
        const middle = Math.floor((bad + good) / 2);
        if (await read(middle, 1)) good = middle;
        else bad = middle;
    }
    return good;
}

/** Copies every row of a table that can be read, stepping past pages that cannot. */
export async function salvageTable(
    source: Connection,
    target: Connection,
    table: string,
): Promise<TableReport> {
    const wanted = await columnsOf(target, table);
    const present = await columnsOf(source, table).catch((): string[] => []);
    const columns = wanted.filter((column) => present.includes(column));
    if (columns.length === 0) return { table, saved: 0, isDamaged: true };

    const list = columns.map((column) => `"${column}"`).join();
    const placeholders = `(${columns.map(() => '?').join()})`;
    const read: ReadRows = (from, limit) =>
        source
            .query(
                `select rowid, ${list} from "${table}" not indexed where rowid >= ? order by rowid limit ?`,
                [from, limit],
            )
            .catch(() => null);

    const report = { table, saved: 0, isDamaged: false };
    let limit = ROWS_PER_READ;
    let from: number | null = 0;
    while (from !== null) {
        const rows = await read(from, limit);
        if (rows?.length === 0) break;
        const next: number = Number(rows?.at(-1)?.[0]) + 1;

        if (rows && next > from) {
            // "or ignore" drops a garbled row that breaks a constraint, and keeps the rest.
            await target.query(
                `insert or ignore into "${table}" (${list}) values ${rows.map(() => placeholders).join()}`,
                rows.flatMap((row) => row.slice(1)),
            );
            const kept = Number((await target.query('select changes()'))[0]?.[0]);
            report.saved += kept;
            report.isDamaged ||= kept < rows.length;
            from = next;
            limit = Math.min(limit * 2, ROWS_PER_READ);
        } else if (limit > 1) {
            limit = Math.ceil(limit / 4);
        } else {
            report.isDamaged = true;
            from = await skipDamage(read, from);
        }
    }
    return report;
}
