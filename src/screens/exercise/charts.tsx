import { BarChart } from '@/components/charts/bar-chart';
import { ChartCard } from '@/components/charts/chart-card';
import { LineChart } from '@/components/charts/line-chart';
import { addDays, weekOf } from '@/domain/dates';
import type { Sport } from '@/domain/exercise';
import { formatClock, formatTotalDistance } from '@/domain/format';
import { sumOf } from '@/domain/lists';
import { distanceUnitOf, formatPace, paceClock, paceSeconds, paceUnitFor } from '@/domain/pace';
import { bucketsOf, extentOf, seriesOf, type DatedValue } from '@/domain/series';
import { fromKg, roundTo } from '@/domain/units';
import { useToday } from '@/hooks/use-clock';
import { useRead } from '@/hooks/use-diary';
import { t } from '@/locale';
import { formatShortDate } from '@/locale/dates';
import { listDistanceDays, listLiftDays } from '@/records/exercise-history';
import { useSettings } from '@/stores/settings';

const WEEKS_SHOWN = 16;

interface ProgressProps {
    title: string;
    series: DatedValue[];
    formatValue: (value: number) => string;
    /** For the best value beside the title, where there is room for a unit. */
    formatBest?: (value: number) => string;
    isLowerBetter?: boolean;
}

function Progress({ title, formatBest, ...chart }: ProgressProps) {
    const { series, formatValue, isLowerBetter } = chart;
    if (series.length === 0) return null;
    const { min, max } = extentOf(series.map(({ value }) => value));
    const best = (formatBest ?? formatValue)(isLowerBetter ? min : max);
    return (
        <ChartCard title={title} figure={best}>
            <LineChart {...chart} label={t('guide:chartLabel', { title, best })} />
        </ChartCard>
    );
}

export function LiftCharts({ exerciseId }: { exerciseId: string }) {
    const unit = useSettings((settings) => settings.weightUnit);
    const { data: days = [] } = useRead(listLiftDays, exerciseId);
    return (
        <>
            <Progress
                title={t('guide:bestWeight')}
                series={seriesOf(days, ({ loadKg }) => fromKg(loadKg, unit))}
                formatValue={(weight) => String(roundTo(weight, 1))}
                formatBest={(weight) => `${weight} ${unit}`}
            />
            <Progress
                title={t('guide:bestReps')}
                series={seriesOf(days, ({ reps }) => reps)}
                formatValue={(reps) => String(roundTo(reps, 1))}
            />
            <Progress
                title={t('guide:bestTime')}
                series={seriesOf(days, ({ timeSec }) => timeSec)}
                formatValue={(seconds) => formatClock(Math.round(seconds))}
            />
        </>
    );
}

export function DistanceCharts({ exerciseId, sport }: { exerciseId: string; sport: Sport }) {
    const { distanceUnit, poolUnit, weekStart } = useSettings();
    const today = useToday();
    const { data: days = [] } = useRead(listDistanceDays, exerciseId);
    const lastDay = days.at(-1);
    if (!lastDay) return null;

    const unit = paceUnitFor(sport, poolUnit, distanceUnit);
    const formatMetres = (metres: number) => formatTotalDistance(metres, distanceUnitOf(unit));
    // After a long break the chart shows the last weeks that had any, not an empty plot.
    const isCurrent = addDays(lastDay.date, 7 * (WEEKS_SHOWN - 1)) >= today;
    const lastWeek = weekOf(isCurrent ? today : lastDay.date, weekStart);
    const range = { from: addDays(lastWeek.from, -7 * (WEEKS_SHOWN - 1)), to: lastWeek.to };
    const weeks = bucketsOf(
        seriesOf(days, (day) => day.distanceM),
        range,
        7,
    ).map((week) => sumOf(week, Number));
    const most = t('guide:most', { value: formatMetres(extentOf(weeks).max) });

    return (
        <>
            <Progress
                title={t('guide:paceOverTime')}
                series={seriesOf(days, (day) => paceSeconds(day.pacedSec, day.pacedM, unit))}
                formatValue={paceClock}
                formatBest={(pace) => t('guide:best', { value: formatPace(pace, unit) })}
                isLowerBetter
            />
            {weeks.some(Boolean) && (
                <ChartCard title={t('guide:weeklyDistance')} figure={most}>
                    <BarChart
                        label={t('guide:chartLabel', {
                            title: t('guide:weeklyDistance'),
                            best: most,
                        })}
                        bars={weeks.map((value) => ({ value }))}
                        formatValue={formatMetres}
                        ends={[formatShortDate(range.from), formatShortDate(lastWeek.from)]}
                    />
                </ChartCard>
            )}
        </>
    );
}
