import { NUTRIENTS, type Nutrient } from '@/domain/health';

import { t } from '.';
import { joinFacts } from './workouts';

/** 350 kcal · protein 12 g, with whichever values there are. */
export const describeNutrients = (values: Partial<Record<Nutrient, number | null>>) =>
    joinFacts(
        NUTRIENTS.map((nutrient) => {
            const amount = values[nutrient] ?? null;
            return amount !== null && t(`health:food.short.${nutrient}`, { amount });
        }),
    );
