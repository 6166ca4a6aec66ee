import { ChartCard } from '@/components/charts/chart-card';
import { LineChart } from '@/components/charts/line-chart';
import { formatWeight } from '@/domain/format';
import { seriesOf, trendOf } from '@/domain/series';
import { fromKg } from '@/domain/units';
import { useRead } from '@/hooks/use-diary';
import { t } from '@/locale';
import { formatDate } from '@/locale/dates';
import { listWeighings, type Weighing } from '@/records/health/weight';
import { useSettings } from '@/stores/settings';

import { EntryList, type TabProps } from './entry-list';
import { useSpan } from './use-span';

function WeightChart({ weighings }: { weighings: Weighing[] }) {
    const unit = useSettings((settings) => settings.weightUnit);
    const series = seriesOf(weighings, ({ kg }) => fromKg(kg, unit));
    const trend = trendOf(series);
    const latest = trend.at(-1);
    if (!latest) return null;
    const figure = `${latest.value.toFixed(1)} ${unit}`;
    return (
        <ChartCard title={t('health:weight.trend')} figure={figure}>
            <LineChart
                label={t('health:weight.chart', { trend: figure })}
                series={series}
                trend={trend}
                formatValue={(weight) => weight.toFixed(1)}
            />
        </ChartCard>
    );
}

export function WeightTab(props: TabProps) {
    const unit = useSettings((settings) => settings.weightUnit);
    const { range, spanSwitch } = useSpan(props.date);
    const query = useRead(listWeighings, range);
    return (
        <EntryList
            {...props}
            subject="weight"
            query={query}
            describe={({ kg, date }) => ({
                label: formatWeight(kg, unit),
                detail: formatDate(date),
            })}
        >
            <WeightChart weighings={query.data ?? []} />
            {spanSwitch}
        </EntryList>
    );
}
