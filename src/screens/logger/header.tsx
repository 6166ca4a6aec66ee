import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, IconButton } from '@/components/buttons/button';
import { OptionsButton } from '@/components/buttons/options-button';
import { Column, Row } from '@/components/layout/stacks';
import { Text } from '@/components/text';
import { formatClock } from '@/domain/format';
import { goBack } from '@/hooks/go-back';
import { useAction } from '@/hooks/use-action';
import { useBackButton } from '@/hooks/use-back-button';
import { useNow, useToday } from '@/hooks/use-clock';
import { useStartWorkout } from '@/hooks/use-start-workout';
import { t } from '@/locale';
import { formatNearDate } from '@/locale/dates';
import { workoutTitle } from '@/locale/workouts';
import { themedStyles } from '@/theme';

import { LiveTotals } from './live-totals';
import { WorkoutSheet } from './sheets/workout-sheet';
import { openLoggerSheet, useLogger, useLoggerState } from './state/context';
import { finish, type Leave } from './state/finish';

function Elapsed({ since }: { since: string }) {
    const now = useNow(1000);
    return formatClock(Math.max(0, Math.floor((now - Date.parse(since)) / 1000)));
}

export function LoggerHeader({ leave }: { leave: Leave }) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const logger = useLogger();
    const today = useToday();
    const { id, title, date, startedAt, isFinished } = useLoggerState(({ workout }) => ({
        id: workout.id,
        title: workoutTitle(workout),
        date: workout.date,
        startedAt: workout.startedAt,
        isFinished: workout.state === 'finished',
    }));
    const isFocused = useIsFocused();
    const start = useStartWorkout('replace');
    const [onFinish] = useAction(() => finish(logger, leave));
    // Leaving a workout from History settles its unticked rows, as Done does.
    const onBack = isFinished ? onFinish : goBack;
    useBackButton(onBack);
    const openOptions = () =>
        openLoggerSheet(
            logger,
            title,
            <WorkoutSheet
                leave={leave}
                onRepeat={() => start({ from: 'history', workoutId: id })}
            />,
        );

    return (
        <View style={[styles.header, { paddingTop: insets.top + 8 }]}>
            {isFocused && <StatusBar style="dark" />}
            <Row>
                <IconButton
                    icon={ChevronLeft}
                    kind="secondaryOnAccent"
                    label={t('back')}
                    onPress={onBack}
                />
                <Column gap={0} fills>
                    <Text
                        role="heading"
                        variant="strong"
                        color="onAccent"
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.3}
                    >
                        {title}
                    </Text>
                    <Text variant="label" color="onAccent" numberOfLines={1} style={styles.clock}>
                        {isFinished || date !== today ? (
                            formatNearDate(date, today)
                        ) : (
                            <Elapsed since={startedAt} />
                        )}
                    </Text>
                </Column>
                <OptionsButton
                    name={t('logger:thisWorkout')}
                    kind="secondaryOnAccent"
                    onPress={openOptions}
                />
                <Button
                    kind="primaryOnAccent"
                    isCompact
                    label={isFinished ? t('done') : t('logger:finish')}
                    onPress={onFinish}
                />
            </Row>
            <LiveTotals />
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    header: { gap: 6, paddingHorizontal: 12, paddingBottom: 8, backgroundColor: colors.accent },
    clock: { fontVariant: ['tabular-nums'] },
}));
