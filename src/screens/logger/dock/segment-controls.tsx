import { StyleSheet } from 'react-native';

import { Text } from '@/components/text';
import { findSegment, type RowPlace } from '@/domain/workout/edit';
import { isCompleted, rowsOf } from '@/domain/workout/model';
import { t } from '@/locale';

import { segmentTitle } from '../segment-title';
import { useLogger, useLoggerState } from '../state/context';
import type { LoggerState } from '../state/logger';
import { saveRows } from '../state/rows';
import { RpePicker } from './rpe-picker';
import { StartStopwatch } from './stopwatch';

/** The segment just done: the active one or, once the next is up, the one above. */
function segmentToRate({ workout, activeRowId }: LoggerState) {
    const active = findSegment(workout, activeRowId);
    if (!active || isCompleted(active.row)) return active;
    const rows = workout.entries.flatMap(rowsOf);
    const above = findSegment(workout, rows[rows.indexOf(active.row) - 1]?.id ?? null);
    return above && isCompleted(above.row) ? above : undefined;
}

function titleOf(place: RowPlace, { workout, activeRowId }: LoggerState): string {
    const isElsewhere = findSegment(workout, activeRowId)?.entry !== place.entry;
    return isElsewhere && place.entry.segments.length === 1
        ? place.entry.exercise.name
        : segmentTitle(place);
}

/** Between intervals: rate the last one, and start the next. */
export function SegmentControls() {
    const logger = useLogger();
    const { rated, title, isLive } = useLoggerState((state) => {
        const place = segmentToRate(state);
        return {
            rated: place?.row,
            title: place ? titleOf(place, state) : '',
            isLive: state.workout.state === 'in_progress',
        };
    });
    return (
        <>
            {rated && (
                <>
                    <Text variant="label" color="muted" style={styles.question}>
                        {t('logger:rpe.question', { title })}
                    </Text>
                    <RpePicker
                        value={rated.rpe}
                        onChange={(rpe) => saveRows(logger, [{ ...rated, rpe }])}
                    />
                </>
            )}
            {isLive && <StartStopwatch />}
        </>
    );
}

const styles = StyleSheet.create({ question: { paddingHorizontal: 8 } });
