import { optionalField } from '@/components/forms/rules';
import { NUTRIENT_RULES, type Nutrient } from '@/domain/health';
import { readNumber } from '@/domain/typing/numbers';
import { t } from '@/locale';

export const nutrientField = (nutrient: Nutrient) =>
    optionalField((text) => readNumber(text, NUTRIENT_RULES[nutrient]));

export const nutrientLabel = (nutrient: Nutrient) =>
    t('health:withUnit', {
        name: t(`health:nutrient.${nutrient}`),
        unit: NUTRIENT_RULES[nutrient].unit,
    });
