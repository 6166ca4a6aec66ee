import type { Db } from '@/db/connection';
import { MACROS, NUTRIENT_RULES, type Food, type Macros } from '@/domain/health';
import { groupBy } from '@/domain/lists';
import { Refusal } from '@/domain/refusal';
import { readNumber } from '@/domain/typing/numbers';
import { accept, andThen } from '@/domain/typing/reading';
import { t } from '@/locale';
import { listFoodsById } from '@/records/health/food';

import { findJson } from './replies/find-json';
import {
    formatVersion,
    listOf,
    objectOf,
    optionalValue,
    parseReply,
    readName,
    requiredValue,
} from './replies/values';

const MOST_ITEMS = 1000;

/** Chatbots give calories with decimals; "1,200" is still twelve hundred. */
function readKcal(text: string) {
    const decimals = /^\d+\.(\d{1,2}|\d{4,})$/.test(text) ? 1 : 0;
    return andThen(readNumber(text, { ...NUTRIENT_RULES.kcal, decimals }), (kcal) =>
        accept(Math.round(kcal)),
    );
}

const replySchema = objectOf({
    version: formatVersion,
    items: listOf(
        objectOf({
            id: requiredValue(readName),
            kcal: optionalValue(readKcal),
            proteinG: optionalValue((text) => readNumber(text, NUTRIENT_RULES.proteinG)),
            fatG: optionalValue((text) => readNumber(text, NUTRIENT_RULES.fatG)),
        }),
        1,
        MOST_ITEMS,
    ),
});

export interface MacroPlan {
    /** Null marks a value that stays as it is. */
    fills: { food: Food; values: Macros }[];
    /** Items that match no entry, or would fill nothing. */
    skipped: number;
}

/** Works out which empty fields a reply would fill. It stores nothing. */
export async function planMacros(db: Db, text: string): Promise<MacroPlan> {
    const { items } = parseReply(replySchema, findJson(text, 'items'));
    const byId = groupBy(items, ({ id }) => id);
    const repeated = items.find(({ id }, index) => byId.get(id)?.[0] !== items[index]);
    if (repeated) {
        throw new Refusal(`items[${items.indexOf(repeated)}].id: ${t('ai:reply.repeatedId')}`);
    }

    const foods = await listFoodsById(db, [...byId.keys()]);
    const fills = foods
        .map((food) => {
            const offer = (macro: keyof Macros) =>
                food[macro] === null ? (byId.get(food.id)?.[0]?.[macro] ?? null) : null;
            return {
                food,
                values: { kcal: offer('kcal'), proteinG: offer('proteinG'), fatG: offer('fatG') },
            };
        })
        .filter(({ values }) => MACROS.some((macro) => values[macro] !== null));
    return { fills, skipped: items.length - fills.length };
}
