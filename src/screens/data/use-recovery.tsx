import { useState } from 'react';

import { now } from '@/device/clock';
import { useAction } from '@/hooks/use-action';
import { launch } from '@/hooks/use-launch';
import { t } from '@/locale';
import { ask, confirmDanger, showToast } from '@/stores/overlays';
import { replaceSettings } from '@/stores/settings';
import { installRescue, stageRescue, type StagedRescue } from '@/transfer/rescue/rescue';
import { resetDiary } from '@/transfer/reset';
import { takePendingSettings, type DeviceDiary } from '@/transfer/working-copy';

import { showStep, withProgress } from './jobs';
import { RescueReport } from './rescue-report';
import { useStaged } from './use-staged';

const askToRescueFirst = () =>
    ask({
        title: t('data:reset.rescueFirst.title'),
        message: t('data:reset.rescueFirst.message'),
        choices: [
            { label: t('data:reset.rescueFirst.yes'), value: true },
            { label: t('data:reset.rescueFirst.no'), value: false, kind: 'secondary' },
            { label: t('cancel'), value: null, kind: 'secondary' },
        ],
    });

/** Rescue and reset, for the Data screen and, with a null diary, for a failed launch. */
export function useRecovery(diary: DeviceDiary | null) {
    const [staged, setStaged] = useStaged<StagedRescue>();
    const [hasRescued, setHasRescued] = useState(false);

    async function replaceDiary(job: () => Promise<void>, message: string) {
        showStep('replacing');
        await withProgress(job);
        setStaged(null);
        await (diary ? takePendingSettings(diary, replaceSettings) : launch());
        showToast(message);
    }

    const [rescue] = useAction(async () => {
        showStep('rescuing');
        setStaged(await withProgress(() => stageRescue(diary, now())));
        setHasRescued(true);
    });
    const [install] = useAction((rescued: StagedRescue) =>
        replaceDiary(() => installRescue(diary, rescued, now()), t('data:rescue.done')),
    );
    const [reset] = useAction(async () => {
        const rescuesFirst = !hasRescued && (await askToRescueFirst());
        if (rescuesFirst) return rescue();
        if (rescuesFirst === null) return;
        if (
            await confirmDanger(
                t('data:reset.question'),
                t('data:reset.consequence'),
                t('data:reset.confirm'),
            )
        ) {
            await replaceDiary(() => resetDiary(diary, now()), t('data:reset.done'));
        }
    });

    const report = staged && (
        <RescueReport
            staged={staged}
            onUse={() => install(staged)}
            onClose={() => setStaged(null)}
        />
    );
    return { rescue, reset, report };
}
