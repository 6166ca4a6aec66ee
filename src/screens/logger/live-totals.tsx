import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/layout/stacks';
import { Text } from '@/components/text';
import { formatClock, formatTotalDistance, formatVolume } from '@/domain/format';
import { distanceUnitOf, formatPace } from '@/domain/pace';
import type { Units } from '@/domain/units';
import { findRow } from '@/domain/workout/edit';
import type { Entry } from '@/domain/workout/model';
import { disciplinesOf, segmentTotals, trainingTotals } from '@/domain/workout/totals';
import { t } from '@/locale';
import { useSettings } from '@/stores/settings';

import { useLoggerState } from './state/context';

function figuresFor(shown: Entry | undefined, entries: Entry[], units: Units): [string, string][] {
    const discipline = disciplinesOf(entries).find((one) => shown && one.entries.includes(shown));
    if (!discipline) {
        const totals = trainingTotals(entries, units.distanceUnit);
        return [
            [t('stat.sets'), String(totals.setCount)],
            [t('stat.volume'), formatVolume(totals.volumeKg, units.weightUnit)],
        ];
    }
    const { distanceM, movingSec, overallPace, workPace, paceUnit } = segmentTotals(
        discipline.sport,
        discipline.segments,
        units.distanceUnit,
    );
    const figures: [string, string][] = [
        [t('stat.distance'), formatTotalDistance(distanceM, distanceUnitOf(paceUnit))],
        [t('logger:moving'), formatClock(Math.round(movingSec))],
        [t('stat.overallPace'), formatPace(overallPace, paceUnit)],
    ];
    const isAllWork = discipline.segments.every(({ kind }) => kind === 'work');
    return isAllWork ? figures : [...figures, [t('stat.workPace'), formatPace(workPace, paceUnit)]];
}

/** The workout's totals in the sport of the active row, recomputed on every key. */
export function LiveTotals() {
    const settings = useSettings();
    const { entries, shown } = useLoggerState(({ workout, activeRowId }) => ({
        entries: workout.entries,
        shown: findRow(workout, activeRowId)?.entry ?? workout.entries[0],
    }));
    const figures = figuresFor(shown, entries, settings);
    return (
        <Row gap={4} testID="totals" style={styles.row}>
            {figures.map(([label, value]) => (
                <View key={label} accessible style={styles.figure}>
                    <Text variant="label" color="onAccent" style={styles.label}>
                        {label}
                    </Text>
                    <Text
                        color="onAccent"
                        maxFontSizeMultiplier={1.1}
                        style={[styles.value, figures.length > 3 && styles.crowded]}
                    >
                        {value}
                    </Text>
                </View>
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { paddingLeft: 4 },
    figure: { flexGrow: 1 },
    label: { fontWeight: '500' },
    value: { fontSize: 20, lineHeight: 24, fontWeight: '700', fontVariant: ['tabular-nums'] },
    crowded: { fontSize: 14 },
});
