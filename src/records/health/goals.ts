import type { Db } from '@/db/connection';
import { goals } from '@/db/schema';
import { upsert } from '@/db/upsert';
import type { Goals } from '@/domain/health';

export async function readGoals(db: Db): Promise<Goals> {
    const {
        kcal = null,
        proteinG = null,
        sleepMin = null,
    } = (await db.select().from(goals).get()) ?? {};
    return { kcal, proteinG, sleepMin };
}

export const saveGoals = (db: Db, values: Goals) => upsert(db, goals, [{ id: 1, ...values }]);
