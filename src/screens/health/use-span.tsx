import { useState } from 'react';

import { Segmented } from '@/components/buttons/chips';
import { addDays, type IsoDate } from '@/domain/dates';
import { t } from '@/locale';

const SPANS = ['month', 'year', 'all'] as const;
const BEFORE_ANY_DIARY = '0000';

/** The range of a chart, which ends on the chosen date, and the switch that sets its length. */
export function useSpan(to: IsoDate) {
    const [span, setSpan] = useState<(typeof SPANS)[number]>('month');
    const from = span === 'all' ? BEFORE_ANY_DIARY : addDays(to, span === 'month' ? -29 : -364);
    const spanSwitch = (
        <Segmented
            label={t('health:span')}
            options={SPANS}
            labelOf={(option) => t(`health:spans.${option}`)}
            value={span}
            onChange={setSpan}
        />
    );
    return { range: { from, to }, spanSwitch };
}
