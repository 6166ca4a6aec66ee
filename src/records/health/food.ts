import { between, desc, eq, inArray, isNull, or, sql } from 'drizzle-orm';

import type { Db } from '@/db/connection';
import { foodEntries } from '@/db/schema';
import { upsert } from '@/db/upsert';
import type { DateRange } from '@/domain/dates';
import { MACROS, type Food, type Macros } from '@/domain/health';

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

export const listFoodsById = (db: Db, ids: string[]): Promise<Food[]> =>
    db.select().from(foodEntries).where(inArray(foodEntries.id, ids)).orderBy(foodEntries.date);

/** The newest entries that lack calories, protein or fat. */
export const listIncompleteFoods = (db: Db, limit: number): Promise<Food[]> =>
    db
        .select()
        .from(foodEntries)
        .where(or(...MACROS.map((macro) => isNull(foodEntries[macro]))))
        .orderBy(desc(foodEntries.date))
        .limit(limit);

/** Fills only the fields that are still empty at this moment. */
export async function fillMacros(db: Db, fills: readonly { food: Food; values: Macros }[]) {
    for (const { food, values } of fills) {
        const filled = MACROS.map((macro) => [
            macro,
            sql`coalesce(${foodEntries[macro]}, ${values[macro]})`,
        ]);
        await db
            .update(foodEntries)
            .set(Object.fromEntries(filled))
            .where(eq(foodEntries.id, food.id));
    }
}
