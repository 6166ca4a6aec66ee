import type { ErrorBoundaryProps } from 'expo-router';

import { Button } from '@/components/buttons/button';
import { Card } from '@/components/layout/card';
import { Screen } from '@/components/layout/screen';
import { EmptyState, LoadFailure } from '@/components/layout/states';
import { ErrorText, Text } from '@/components/text';
import { useAction } from '@/hooks/use-action';
import { launch } from '@/hooks/use-launch';
import { t } from '@/locale';
import { describeError } from '@/locale/problems';

import { RecoveryRows } from '../data/recovery-rows';
import { useRecovery } from '../data/use-recovery';
import { AppFrame } from './app-frame';

export function LaunchFailedScreen({ error }: { error: unknown }) {
    const [retry, isRetrying] = useAction(launch);
    const recovery = useRecovery(null);
    if (recovery.report) return recovery.report;
    return (
        <Screen
            title={t('launch.failed')}
            onBack={null}
            footer={<Button label={t('retry')} isBusy={isRetrying} onPress={retry} />}
        >
            <Text>{t('launch.failedDetail')}</Text>
            <ErrorText>{describeError(error)}</ErrorText>
            <Card>
                <RecoveryRows {...recovery} />
            </Card>
        </Screen>
    );
}

export const OtherTabScreen = () => (
    <Screen title="" onBack={null}>
        <EmptyState title={t('launch.otherTab')} message={t('launch.otherTabDetail')} />
    </Screen>
);

export const CrashScreen = ({ error, retry }: ErrorBoundaryProps) => (
    <AppFrame>
        <Screen title={t('errors.crashed')} onBack={null}>
            <LoadFailure error={error} onRetry={retry} />
        </Screen>
    </AppFrame>
);
