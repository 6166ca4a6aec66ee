import dayjs from 'dayjs';

import {
    addDays,
    localDateOf,
    secondsBetween,
    toInstant,
    type Instant,
    type IsoDate,
} from './dates';
import { sumOf } from './lists';
import type { NumberRule } from './typing/numbers';
import { roundTo } from './units';

export const HEALTH_LIMITS = { kcal: 10_000, grams: 2000, sleepMinutes: 16 * 60 } as const;

export const NUTRIENTS = ['kcal', 'proteinG', 'fatG', 'carbsG'] as const;
export type Nutrient = (typeof NUTRIENTS)[number];

export const NUTRIENT_RULES = {
    kcal: { max: HEALTH_LIMITS.kcal, unit: 'kcal' },
    proteinG: { max: HEALTH_LIMITS.grams, decimals: 1, unit: 'g' },
    fatG: { max: HEALTH_LIMITS.grams, decimals: 1, unit: 'g' },
    carbsG: { max: HEALTH_LIMITS.grams, decimals: 1, unit: 'g' },
} as const satisfies Record<Nutrient, NumberRule>;

export interface Food extends Record<Nutrient, number | null> {
    id: string;
    date: IsoDate;
    name: string;
}

/** The values that a chatbot is asked to fill in. */
export const MACROS = ['kcal', 'proteinG', 'fatG'] as const;
export type Macros = Pick<Food, (typeof MACROS)[number]>;

export interface NutrientTotal {
    /** Null, never 0, when no entry has the value. */
    amount: number | null;
    /** Some entries lack the value, so the true total is higher. */
    isPartial: boolean;
}

export function nutrientTotal<N extends Nutrient>(
    foods: readonly Record<N, number | null>[],
    nutrient: N,
): NutrientTotal {
    const known = foods.filter((food) => food[nutrient] !== null);
    if (known.length === 0) return { amount: null, isPartial: false };
    return {
        amount: roundTo(
            sumOf(known, (food) => food[nutrient]),
            1,
        ),
        isPartial: known.length < foods.length,
    };
}

export const SLEEP_KINDS = ['night', 'nap'] as const;

export interface Sleep {
    id: string;
    kind: (typeof SLEEP_KINDS)[number];
    start: Instant;
    end: Instant;
    /** The local date on which it ended, which is the date it counts for. */
    date: IsoDate;
}

type Span = Pick<Sleep, 'start' | 'end'>;

export const sleepMinutes = ({ start, end }: Span) => secondsBetween(start, end) / 60;

/** Clock times on the day of waking. A start later than the end was on the evening before. */
export function sleepSpan(wakeDate: IsoDate, startTime: string, endTime: string) {
    const at = (date: IsoDate, time: string) => toInstant(dayjs(`${date}T${time}`).toDate());
    const end = at(wakeDate, endTime);
    const start = at(startTime > endTime ? addDays(wakeDate, -1) : wakeDate, startTime);
    return { start, end, date: localDateOf(end) };
}

export function sleepFault(sleep: Omit<Sleep, 'id'>): 'endBeforeStart' | 'tooLong' | null {
    const minutes = sleepMinutes(sleep);
    if (minutes <= 0) return 'endBeforeStart';
    if (minutes <= HEALTH_LIMITS.sleepMinutes) return null;
    // A nap from 14:00 to 13:00 is a slip of the clock, not 23 hours.
    const isBackwards = sleep.kind === 'nap' && localDateOf(sleep.start) !== sleep.date;
    return isBackwards ? 'endBeforeStart' : 'tooLong';
}

export interface Goals {
    kcal: number | null;
    proteinG: number | null;
    sleepMin: number | null;
}
