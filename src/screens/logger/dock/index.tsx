import { StyleSheet, View } from 'react-native';

import { findRow } from '@/domain/workout/edit';
import { isSet } from '@/domain/workout/model';
import { themedStyles } from '@/theme';

import { useLoggerState } from '../state/context';
import { SaveFailure, UndoBar } from './notices';
import { RestBar } from './rest-bar';
import { RowKeypad } from './row-keypad';
import { SegmentControls } from './segment-controls';
import { SetControls } from './set-controls';
import { RunningStopwatch } from './stopwatch';

/** Everything under the thumb: notices, the rest timer, and the keypad or the row's controls. */
export function Dock() {
    const styles = useStyles();
    const { mode, isTiming } = useLoggerState(({ workout, typing, activeRowId }) => {
        const row = findRow(workout, activeRowId)?.row;
        const controls = row && (isSet(row) ? 'set' : 'segment');
        return {
            mode: typing ? 'keypad' : controls,
            isTiming: workout.stopwatchSegmentId !== null,
        };
    });

    return (
        <View style={mode && styles.dock}>
            <SaveFailure />
            <UndoBar />
            <RestBar />
            {isTiming && <RunningStopwatch isCompact={mode === 'keypad'} />}
            {mode === 'keypad' && <RowKeypad />}
            {mode === 'set' && !isTiming && <SetControls />}
            {mode === 'segment' && !isTiming && <SegmentControls />}
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    dock: {
        gap: 6,
        padding: 8,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopColor: colors.border,
    },
}));
