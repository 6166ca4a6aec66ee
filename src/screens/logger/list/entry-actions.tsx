import { StyleSheet } from 'react-native';

import { Chip } from '@/components/buttons/chips';
import { Row } from '@/components/layout/stacks';
import { findEntry } from '@/domain/workout/edit';
import { t } from '@/locale';
import { GUTTER } from '@/theme';

import { useLogger, useLoggerState } from '../state/context';
import { copyLastTime, openPanel } from '../state/entries';
import { appendRow, lastEntry } from '../state/rows';

export function EntryActions({ id }: { id: string }) {
    const logger = useLogger();
    const { isStrength, hasLastTime } = useLoggerState((state) => {
        const entry = findEntry(state.workout, id);
        return {
            isStrength: entry?.exercise.type === 'strength',
            hasLastTime: Boolean(entry && lastEntry(state, entry)),
        };
    });
    const action = (label: string, onPress: () => void) => (
        <Chip label={label} onPress={onPress} style={styles.action} />
    );

    return (
        <Row wraps gap={6} style={styles.actions}>
            {action(t(isStrength ? 'logger:addSet' : 'logger:addSegment'), () =>
                appendRow(logger, id),
            )}
            {!isStrength && action(t('logger:repeat.open'), () => openPanel(logger, 'repeat', id))}
            {hasLastTime && action(t('logger:copyLast'), () => copyLastTime(logger, id))}
        </Row>
    );
}

const styles = StyleSheet.create({
    actions: { paddingHorizontal: GUTTER, paddingVertical: 8 },
    action: { flexGrow: 1, paddingHorizontal: 10 },
});
