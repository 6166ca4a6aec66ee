import { Button } from '@/components/buttons/button';
import { Column } from '@/components/layout/stacks';
import { StepScreen } from '@/components/layout/step-screen';
import { Text } from '@/components/text';
import { useAction } from '@/hooks/use-action';
import { useDiary } from '@/hooks/use-diary';
import { t } from '@/locale';
import { formatMoment } from '@/locale/dates';
import { joinFacts } from '@/locale/workouts';
import { showToast } from '@/stores/overlays';
import { replaceSettings } from '@/stores/settings';
import { restoreBackup, type StagedRestore } from '@/transfer/backup/restore';
import { takePendingSettings } from '@/transfer/working-copy';

import { backupJob, withProgress } from './jobs';
import { TableCounts } from './table-counts';

export function Comparison({ staged, onClose }: { staged: StagedRestore; onClose: () => void }) {
    const diary = useDiary();
    const { manifest, videos, current, incoming } = staged;
    const [confirm] = useAction(async () => {
        await withProgress(() => restoreBackup(backupJob(diary), staged)).finally(onClose);
        await takePendingSettings(diary, replaceSettings);
        showToast(t('data:restore.done'));
    });

    return (
        <StepScreen
            title={t('data:restore.compare')}
            onBack={onClose}
            footer={<Button kind="danger" label={t('data:restore.confirm')} onPress={confirm} />}
        >
            <Column gap={4}>
                <Text variant="strong">
                    {joinFacts([
                        t('data:restore.madeAt', { moment: formatMoment(manifest.createdAt) }),
                        t('data:restore.videos', { count: videos.length }),
                    ])}
                </Text>
                <Text color="muted">{t('data:restore.warning')}</Text>
            </Column>
            <TableCounts
                heading={t('data:restore.columns')}
                cellFor={(table) => ({
                    text: `${current?.[table] ?? '?'} → ${incoming[table] ?? 0}`,
                    isAlarming: (incoming[table] ?? 0) < (current?.[table] ?? 0),
                })}
            />
        </StepScreen>
    );
}
