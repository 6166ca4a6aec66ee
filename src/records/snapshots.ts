import { desc, eq, notInArray, sql } from 'drizzle-orm';

import type { Db } from '@/db/connection';
import { importSnapshots } from '@/db/schema';

export type Snapshot = typeof importSnapshots.$inferSelect;

const SNAPSHOTS_KEPT = 10;

// By order of entry, which a changed clock cannot upset.
const newestFirst = desc(sql`rowid`);

export const listSnapshots = (db: Db): Promise<Snapshot[]> =>
    db.select().from(importSnapshots).orderBy(newestFirst);

export async function addSnapshot(db: Db, snapshot: Snapshot): Promise<void> {
    await db.insert(importSnapshots).values(snapshot);
    const kept = db
        .select({ id: importSnapshots.id })
        .from(importSnapshots)
        .orderBy(newestFirst)
        .limit(SNAPSHOTS_KEPT);
    await db.delete(importSnapshots).where(notInArray(importSnapshots.id, kept));
}

export async function deleteSnapshot(db: Db, id: string): Promise<void> {
    await db.delete(importSnapshots).where(eq(importSnapshots.id, id));
}
