import { sql } from 'drizzle-orm';

import type { Db } from '@/db/connection';
import type { IsoDate } from '@/domain/dates';
import { nutrientTotal, sleepMinutes, type Food, type Goals, type Sleep } from '@/domain/health';
import { sumOf } from '@/domain/lists';

/** One day's health in one statement, which leaves Today room for its workouts. */
export async function readDaySummary(db: Db, date: IsoDate) {
    const [weightKg, foodJson, sleepJson, goalJson] = await db.get<
        [number | null, string, string, string | null]
    >(sql`
        select
            (select "kg" from "WeightEntry" where "date" = ${date} order by rowid desc limit 1),
            (select json_group_array(json_object('kcal', "kcal", 'proteinG', "proteinG"))
                from "FoodEntry" where "date" = ${date}),
            (select json_group_array(json_object('start', "start", 'end', "end"))
                from "SleepEntry" where "date" = ${date}),
            (select json_object('kcal', "kcal", 'proteinG', "proteinG", 'sleepMin', "sleepMin")
                from "Goals")`);
    const foods: Pick<Food, 'kcal' | 'proteinG'>[] = JSON.parse(foodJson);
    const sleep: Pick<Sleep, 'start' | 'end'>[] = JSON.parse(sleepJson);
    const goals: Partial<Goals> = JSON.parse(goalJson ?? '{}');
    return {
        weightKg,
        kcal: nutrientTotal(foods, 'kcal'),
        proteinG: nutrientTotal(foods, 'proteinG'),
        sleepMin: sleep.length > 0 ? sumOf(sleep, sleepMinutes) : null,
        goals,
    };
}
