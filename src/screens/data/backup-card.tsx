import { Button } from '@/components/buttons/button';
import { Card } from '@/components/layout/card';
import { Caption, Text } from '@/components/text';
import { shareFile } from '@/device/share-file';
import { useAction } from '@/hooks/use-action';
import { useDiary } from '@/hooks/use-diary';
import { t } from '@/locale';
import { formatMoment } from '@/locale/dates';
import { createBackup } from '@/transfer/backup/create';

import { backupJob, withProgress } from './jobs';

interface BackupCardProps {
    lastZipPath?: string | null;
    lastZipAt?: string | null;
}

export function BackupCard({ lastZipPath, lastZipAt }: BackupCardProps) {
    const diary = useDiary();
    const [share] = useAction(shareFile);
    const [backUp] = useAction(async () =>
        share(await withProgress(() => createBackup(backupJob(diary)))),
    );
    return (
        <Card>
            <Text variant="strong">
                {lastZipAt
                    ? t('data:backup.last', { moment: formatMoment(lastZipAt) })
                    : t('data:backup.never')}
            </Text>
            <Caption>{t('data:backup.why')}</Caption>
            <Button label={t('data:backup.create')} onPress={backUp} />
            {lastZipPath && (
                <Button
                    kind="secondary"
                    isCompact
                    label={t('data:backup.shareLatest')}
                    onPress={() => share(lastZipPath)}
                />
            )}
        </Card>
    );
}
