import Waves from 'lucide-react-native/icons/waves-ladder';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/buttons/button';
import { OptionsButton } from '@/components/buttons/options-button';
import { Column, fill, Row } from '@/components/layout/stacks';
import { Caption, Text } from '@/components/text';
import { findEntry } from '@/domain/workout/edit';
import { recommend } from '@/domain/workout/recommendation';
import { t } from '@/locale';
import { describeAdvice, describeEffort } from '@/locale/workouts';
import { useSettings } from '@/stores/settings';
import { GUTTER, TOUCH_TARGET } from '@/theme';

import { EntrySheet } from '../sheets/entry-sheet';
import { openPoolMenu, poolName } from '../sheets/pool-menu';
import { openLoggerSheet, useLogger, useLoggerState } from '../state/context';
import { lastEntry } from '../state/rows';
import { ROW_PADDING, useColumns } from './columns';

function ColumnTitles({ kind, isTimed }: { kind: 'set' | 'segment'; isTimed: boolean }) {
    const widths = useColumns(kind);
    const fields =
        kind === 'set'
            ? (['weight', isTimed ? 'time' : 'reps', 'rir'] as const)
            : (['distance', 'time', 'pace'] as const);
    return (
        <Row aria-hidden gap={0} style={styles.titles}>
            {fields.map((field, column) => (
                <Text
                    key={field}
                    variant="label"
                    color="muted"
                    style={[styles.title, { width: widths[column] }]}
                >
                    {t(`logger:field.${field}`)}
                </Text>
            ))}
        </Row>
    );
}

export function EntryHeader({ id }: { id: string }) {
    const logger = useLogger();
    const weightUnit = useSettings((settings) => settings.weightUnit);
    const shown = useLoggerState((state) => {
        const entry = findEntry(state.workout, id);
        if (!entry) return null;
        const { name, type } = entry.exercise;
        const last = state.workout.state === 'finished' ? null : lastEntry(state, entry);
        return {
            name,
            type,
            isTimed: entry.sets[0]?.isTimed ?? false,
            pool: type === 'swim' && poolName(entry),
            target: describeEffort(entry, type === 'strength' ? entry.targetTimeSec : null),
            advice: last && recommend(last.sets, entry),
        };
    });
    if (!shown) return null;
    const { name, type, isTimed, pool, target, advice } = shown;

    return (
        <Column gap={4} style={styles.header}>
            <Row gap={4} style={styles.heading}>
                <Text variant="section" style={fill}>
                    {name}
                </Text>
                {target && <Caption>{t('logger:target', { target })}</Caption>}
                {pool && (
                    <Button
                        kind="secondary"
                        isCompact
                        icon={Waves}
                        label={pool}
                        onPress={() => openPoolMenu(logger, id)}
                    />
                )}
                <OptionsButton
                    name={name}
                    onPress={() => openLoggerSheet(logger, name, <EntrySheet id={id} />)}
                />
            </Row>
            {advice && (
                <Caption color="accentText" style={styles.advice}>
                    {describeAdvice(advice, weightUnit)}
                </Caption>
            )}
            <ColumnTitles kind={type === 'strength' ? 'set' : 'segment'} isTimed={isTimed} />
        </Column>
    );
}

const styles = StyleSheet.create({
    header: { paddingTop: 8, paddingBottom: 4 },
    heading: { paddingLeft: GUTTER, paddingRight: ROW_PADDING },
    advice: { paddingHorizontal: GUTTER, paddingBottom: 4 },
    titles: { paddingLeft: ROW_PADDING + TOUCH_TARGET },
    title: { textAlign: 'center' },
});
