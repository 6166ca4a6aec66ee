import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LoadedScreen } from '@/components/layout/states';
import { keepAwake } from '@/device/keep-awake';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { themedStyles } from '@/theme';

import { Dock } from './dock';
import { LoggerHeader } from './header';
import { PoolPanel } from './keypad/pool-panel';
import { RepeatPanel } from './keypad/repeat-panel';
import { WorkoutList } from './list';
import { LoggerContext, useLoggerState } from './state/context';
import { useOpenLogger } from './state/use-open-logger';

function OpenLogger() {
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

export function LoggerScreen() {
    const { id } = useLocalSearchParams<{ id: string }>();
    const query = useOpenLogger(id);
    return (
        <LoadedScreen query={query}>
            {(logger) => (
                <LoggerContext value={logger}>
                    <OpenLogger />
                </LoggerContext>
            )}
        </LoadedScreen>
    );
}

const useStyles = themedStyles((colors) => ({
    screen: { flex: 1, backgroundColor: colors.sheet },
}));
