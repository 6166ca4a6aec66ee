import { useWrite } from '@/hooks/use-diary';
import { t } from '@/locale';
import { formatDate } from '@/locale/dates';
import { describeNutrients } from '@/locale/health';
import { fillMacros } from '@/records/health/food';
import { showToast } from '@/stores/overlays';
import { planMacros, type MacroPlan } from '@/transfer/macros';

import { ReplyFlow } from './reply-flow';
import { ReviewList, type ReviewLine } from './review-list';

const reviewLines = ({ fills, skipped }: MacroPlan): ReviewLine[] => [
    {
        level: 'group',
        title: t('ai:macros.title'),
        details: [
            t('ai:macros.onlyEmpty'),
            skipped > 0 && t('ai:macros.skipped', { count: skipped }),
        ],
    },
    ...fills.map(({ food, values }): ReviewLine => ({
        level: 'item',
        title: food.name,
        change: 'changed',
        details: [formatDate(food.date), describeNutrients(values)],
    })),
];

export function MacroImportScreen() {
    const write = useWrite();
    return (
        <ReplyFlow
            title={t('ai:import.replyTitle')}
            plan={planMacros}
            review={(plan) => <ReviewList lines={reviewLines(plan)} />}
            apply={async ({ fills }) => {
                await write(fillMacros, fills);
                showToast(t('ai:macros.applied', { count: fills.length }));
            }}
        />
    );
}
