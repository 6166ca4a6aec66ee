import { View } from 'react-native';

import { Button } from '@/components/buttons/button';
import { Text } from '@/components/text';
import { now } from '@/device/clock';
import type { Instant } from '@/domain/dates';
import { formatClock } from '@/domain/format';
import type { Workout } from '@/domain/workout/model';
import { adjustRest, NO_REST, REST_STEP_SEC, restSecondsLeft } from '@/domain/workout/timers';
import { useClock } from '@/hooks/use-clock';
import { t } from '@/locale';
import { RADIUS, themedStyles } from '@/theme';

import { useLogger, useLoggerState } from '../state/context';
import { edit } from '../state/logger';

function Countdown({ endsAt }: { endsAt: Instant }) {
    const styles = useStyles();
    const logger = useLogger();
    const secondsLeft = useClock((nowMs) => restSecondsLeft(endsAt, nowMs), 200);
    if (secondsLeft === 0) return null;

    const button = (label: string, onPress: () => void) => (
        <Button
            kind="secondaryOnAccent"
            isCompact
            label={label}
            onPress={onPress}
            style={styles.button}
        />
    );
    // The timer's buttons leave an offer to undo standing.
    const changeRest = (change: (workout: Workout) => Workout) =>
        edit(logger, change, { undo: logger.getState().undo });
    const adjust = (seconds: number) =>
        changeRest((workout) => adjustRest(workout, seconds, now()));
    return (
        <View style={styles.bar}>
            <Text
                role="timer"
                aria-label={t('logger:restLeft', { time: formatClock(secondsLeft) })}
                variant="figure"
                color="onAccent"
                maxFontSizeMultiplier={1}
                style={styles.time}
            >
                {formatClock(secondsLeft)}
            </Text>
            {button(`−${REST_STEP_SEC} s`, () => adjust(-REST_STEP_SEC))}
            {button(`+${REST_STEP_SEC} s`, () => adjust(REST_STEP_SEC))}
            {button(t('logger:skip'), () => changeRest((workout) => ({ ...workout, ...NO_REST })))}
        </View>
    );
}

/** The rest timer lies over the dock and never over a row, so it blocks no editing. */
export function RestBar() {
    const endsAt = useLoggerState(({ workout }) => workout.restEndsAt);
    return endsAt && <Countdown key={endsAt} endsAt={endsAt} />;
}

const useStyles = themedStyles((colors) => ({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        padding: 4,
        paddingLeft: 20,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.accent,
    },
    time: { flexGrow: 1 },
    button: { flexShrink: 1, paddingHorizontal: 10 },
}));
