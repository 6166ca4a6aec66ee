import { Card, Stat } from '@/components/layout/card';
import { Row } from '@/components/layout/stacks';
import { formatTotalDistance, formatVolume, NO_VALUE } from '@/domain/format';
import { distanceUnitOf } from '@/domain/pace';
import type { Workout } from '@/domain/workout/model';
import { trainingTotals, type SegmentTotals } from '@/domain/workout/totals';
import { t } from '@/locale';
import { useSettings } from '@/stores/settings';

const distanceOf = ({ distanceM, paceUnit }: SegmentTotals) =>
    distanceM ? formatTotalDistance(distanceM, distanceUnitOf(paceUnit)) : NO_VALUE;

export function PeriodTotals({ workouts }: { workouts: Workout[] }) {
    const { weightUnit, distanceUnit } = useSettings();
    const { volumeKg, cardio, swim } = trainingTotals(
        workouts.flatMap(({ entries }) => entries),
        distanceUnit,
    );
    return (
        <Card>
            <Row wraps gap={4}>
                <Stat label={t('history:sessions')} value={String(workouts.length)} />
                <Stat
                    label={t('stat.volume')}
                    value={volumeKg ? formatVolume(volumeKg, weightUnit) : NO_VALUE}
                />
                <Stat label={t('history:cardioDistance')} value={distanceOf(cardio)} />
                <Stat label={t('history:swimDistance')} value={distanceOf(swim)} />
            </Row>
        </Card>
    );
}
