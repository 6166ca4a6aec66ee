import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';

import { Touchable } from '@/components/buttons/touchable';
import { Column } from '@/components/layout/stacks';
import { Text } from '@/components/text';
import type { Instant } from '@/domain/dates';
import { formatClock, formatGap } from '@/domain/format';
import { repeatSize } from '@/domain/workout/describe';
import { findSegment } from '@/domain/workout/edit';
import { parFor, parTime } from '@/domain/workout/par';
import { useNow } from '@/hooks/use-clock';
import { t } from '@/locale';
import { joinFacts } from '@/locale/workouts';
import { PRIMARY_HEIGHT, RADIUS, themedStyles, useColors } from '@/theme';

import { segmentTitle } from '../segment-title';
import { useLogger, useLoggerState } from '../state/context';
import { lastEntry } from '../state/rows';
import { segmentToTime, startTiming, stopTiming } from '../state/stopwatch';

export function StartStopwatch() {
    const styles = useStyles();
    const colors = useColors();
    const logger = useLogger();
    const next = useLoggerState((state) => {
        const place = segmentToTime(state);
        if (!place) return t('logger:anotherSegment');
        return joinFacts([segmentTitle(place), repeatSize(place.row)]);
    });
    return (
        <Touchable
            aria-label={t('logger:startStopwatch')}
            onPress={() => startTiming(logger)}
            style={[styles.button, styles.start]}
        >
            <Play size={28} color={colors.background} fill={colors.background} />
            <Column gap={0}>
                <Text variant="figure" color="background" style={styles.startLabel}>
                    {t('logger:start')}
                </Text>
                <Text variant="label" color="background">
                    {next}
                </Text>
            </Column>
        </Touchable>
    );
}

interface ReadoutProps {
    startedAt: Instant;
    par: { source: 'target' | 'last'; seconds: number } | null;
    isCompact: boolean;
}

function Readout({ startedAt, par, isCompact }: ReadoutProps) {
    const styles = useStyles();
    const tenths = Math.max(0, Math.floor((useNow(100) - Date.parse(startedAt)) / 100));
    const seconds = Math.floor(tenths / 10);
    const parSec = Math.round(par?.seconds ?? 0);
    return (
        <Column gap={0} style={styles.readout}>
            <Text
                variant="figure"
                color="onAccent"
                maxFontSizeMultiplier={1}
                style={!isCompact && styles.large}
            >
                {`${formatClock(seconds)}.${tenths % 10}`}
            </Text>
            {par && (
                <Text variant={isCompact ? 'label' : 'strong'} color="onAccent" style={styles.par}>
                    {joinFacts([
                        t(`logger:par.${par.source}`, { value: formatClock(parSec) }),
                        formatGap(seconds - parSec),
                    ])}
                </Text>
            )}
        </Column>
    );
}

/** The whole panel is the stop button, for a wet thumb at the wall. */
export function RunningStopwatch({ isCompact }: { isCompact: boolean }) {
    const styles = useStyles();
    const colors = useColors();
    const logger = useLogger();
    const startedAt = useLoggerState(({ workout }) => workout.stopwatchStartedAt);
    const par = useLoggerState((state) => {
        const place = findSegment(state.workout, state.workout.stopwatchSegmentId);
        if (!place) return null;
        const { entry, row, index } = place;
        return parTime(row, parFor(entry, index, lastEntry(state, entry)));
    });
    if (!startedAt) return null;
    return (
        <Touchable
            aria-label={t('logger:stopStopwatch')}
            onPress={() => stopTiming(logger)}
            style={[styles.button, styles.running, !isCompact && styles.tall]}
        >
            <Square size={28} color={colors.onAccent} fill={colors.onAccent} />
            <Readout startedAt={startedAt} par={par} isCompact={isCompact} />
        </Touchable>
    );
}

const useStyles = themedStyles((colors) => ({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 16,
        minHeight: PRIMARY_HEIGHT,
        borderRadius: RADIUS.card,
    },
    start: { minHeight: 72, backgroundColor: colors.text },
    startLabel: { fontSize: 22 },
    running: { backgroundColor: colors.accent },
    tall: { minHeight: 148 },
    readout: { alignItems: 'center' },
    large: { fontSize: 48 },
    par: { fontVariant: ['tabular-nums'] },
}));
