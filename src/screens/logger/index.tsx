import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LoadedScreen } from '@/components/layout/states';
import { keepAwake } from '@/device/keep-awake';
import { useDiary, useReadOnce } from '@/hooks/use-diary';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { openWorkout, type OpenedWorkout } from '@/records/workouts/open';
import { themedStyles } from '@/theme';

import { Dock } from './dock';
import { LoggerHeader } from './header';
import { PoolPanel } from './keypad/pool-panel';
import { RepeatPanel } from './keypad/repeat-panel';
import { WorkoutList } from './list';
import { LoggerContext, useLoggerState } from './state/context';
import { createLogger } from './state/logger';

function LoggerLayout() {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const panel = useLoggerState((state) => state.panel);
    const leave = useLeaveGuard(useLoggerState((state) => state.saveError !== null));
    useFocusEffect(keepAwake);

    if (panel) {
        const Panel = panel.kind === 'repeat' ? RepeatPanel : PoolPanel;
        return <Panel entry={panel.entry} />;
    }
    return (
        <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
            <LoggerHeader leave={leave} />
            <WorkoutList />
            <Dock />
        </View>
    );
}

function OpenLogger({ opened }: { opened: OpenedWorkout }) {
    const diary = useDiary();
    const [logger] = useState(() => createLogger(diary, opened));
    return (
        <LoggerContext value={logger}>
            <LoggerLayout />
        </LoggerContext>
    );
}

export function LoggerScreen() {
    const { id } = useLocalSearchParams<{ id: string }>();
    const query = useReadOnce(openWorkout, id);
    return (
        <LoadedScreen query={query}>
            {(opened) => <OpenLogger key={id} opened={opened} />}
        </LoadedScreen>
    );
}

const useStyles = themedStyles((colors) => ({
    screen: { flex: 1, backgroundColor: colors.sheet },
}));
