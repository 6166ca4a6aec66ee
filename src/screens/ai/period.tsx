import { t } from '@/locale';
import { progressPrompt } from '@/transfer/prompts';

import { ExportForm } from './export-form';

export const PeriodExportScreen = () => (
    <ExportForm
        title={t('ai:period.title')}
        assemble={(range, files) => ({
            prompt: progressPrompt(range),
            files,
            zipName: `diary-${range.from}-to-${range.to}.zip`,
        })}
    />
);
