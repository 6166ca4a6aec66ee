import { between, eq, sql } from 'drizzle-orm';

import type { Db } from '@/db/connection';
import { foodEntries } from '@/db/schema';
import { upsert } from '@/db/upsert';
import type { DateRange } from '@/domain/dates';
import type { Food } from '@/domain/health';

/** Oldest first, and within a day in the order of entry. */
export const listFoods = (db: Db, { from, to }: DateRange): Promise<Food[]> =>
    db
        .select()
        .from(foodEntries)
        .where(between(foodEntries.date, from, to))
        .orderBy(foodEntries.date, sql`rowid`);

export async function readFood(db: Db, id: string): Promise<Food | null> {
    return (await db.select().from(foodEntries).where(eq(foodEntries.id, id)).get()) ?? null;
}

export const saveFood = (db: Db, food: Food) => upsert(db, foodEntries, [food]);

export async function deleteFood(db: Db, id: string): Promise<void> {
    await db.delete(foodEntries).where(eq(foodEntries.id, id));
}
