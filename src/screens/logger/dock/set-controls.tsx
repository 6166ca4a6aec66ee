import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/buttons/button';
import { Chip } from '@/components/buttons/chips';
import { Stepper } from '@/components/buttons/stepper';
import { Row } from '@/components/layout/stacks';
import { Text } from '@/components/text';
import { formatClock, formatWeight } from '@/domain/format';
import { effortField } from '@/domain/workout/fields';
import { totalLoadKg } from '@/domain/workout/load';
import type { SetRow } from '@/domain/workout/model';
import { acceptHint, effortOf, hintFor, typedKg } from '@/domain/workout/sets';
import { t } from '@/locale';
import { useSettings } from '@/stores/settings';

import { useRow, type RowSource } from '../list/use-row';
import { useLogger, useLoggerState } from '../state/context';
import { appendRow, saveRows, stepField, toggleRow } from '../state/rows';

const QUICK_RIR = [0, 1, 2, 3, 4];

const derive = ({ entry, index, last }: RowSource<SetRow>) => ({
    ...hintFor(entry, index, last),
    entryId: entry.id,
});

function describeEffort(set: SetRow): string {
    const effort = effortOf(set);
    if (effort === null) return t(`logger:field.${effortField(set)}`);
    return set.isTimed ? formatClock(effort) : t('workout.reps', { count: effort });
}

/** The active set's steppers, its RIR and its tick, always in the same place. */
export function SetControls() {
    const logger = useLogger();
    const weightUnit = useSettings((settings) => settings.weightUnit);
    const activeRowId = useLoggerState((state) => state.activeRowId);
    const view = useRow(activeRowId ?? '', derive);
    if (!view) return null;

    const { row: set, entryId } = view;
    const shown = acceptHint(set, view);
    const kg = typedKg(shown);
    const effort = effortField(set);
    return (
        <>
            <Row>
                <Stepper
                    fills
                    name={t('logger:field.weight').toLowerCase()}
                    value={
                        totalLoadKg(shown) > 0
                            ? formatWeight(kg ?? 0, weightUnit)
                            : t('logger:noLoad')
                    }
                    onStep={(step) => stepField(logger, 'weight', step)}
                />
                <Stepper
                    fills
                    name={t(`logger:field.${effort}`).toLowerCase()}
                    value={describeEffort(shown)}
                    onStep={(step) => stepField(logger, effort, step)}
                />
            </Row>
            <Row gap={4}>
                <Text aria-hidden variant="label" color="muted" style={styles.rirLabel}>
                    {t('logger:field.rir')}
                </Text>
                {QUICK_RIR.map((rir) => (
                    <Chip
                        key={rir}
                        label={String(rir)}
                        aria-label={t('logger:inReserve', { count: rir })}
                        isOn={set.rir === rir}
                        onPress={() =>
                            saveRows(logger, [{ ...set, rir: set.rir === rir ? null : rir }])
                        }
                        style={styles.rir}
                    />
                ))}
            </Row>
            {set.completedAt ? (
                <Button
                    kind="secondary"
                    icon={Plus}
                    label={t('logger:oneMoreSet')}
                    onPress={() => appendRow(logger, entryId)}
                />
            ) : (
                <Button
                    icon={Check}
                    label={t('logger:logSet')}
                    onPress={() => toggleRow(logger, set.id)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    rirLabel: { width: 44, textAlign: 'center' },
    rir: { flex: 1, paddingHorizontal: 0 },
});
