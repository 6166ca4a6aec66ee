import { now } from '@/device/clock';
import { t } from '@/locale';
import { useOverlays } from '@/stores/overlays';
import { useSettings } from '@/stores/settings';
import type { BackupJob } from '@/transfer/backup/create';
import type { Step } from '@/transfer/backup/format';
import type { DeviceDiary } from '@/transfer/working-copy';

export const showStep = (step: Step | 'rescuing') =>
    useOverlays.setState({ progress: t(`data:step.${step}`) });

/** Covers the app while a long job runs, so that nothing is edited halfway through it. */
export async function withProgress<T>(job: () => Promise<T>): Promise<T> {
    try {
        return await job();
    } finally {
        useOverlays.setState({ progress: null });
    }
}

export const backupJob = (diary: DeviceDiary): BackupJob => ({
    diary,
    settings: useSettings.getState(),
    now: now(),
    onStep: showStep,
});
