import { useLocalSearchParams } from 'expo-router';

import { LoadedScreen } from '@/components/layout/states';
import { goBack } from '@/hooks/go-back';
import { useRead } from '@/hooks/use-diary';
import { t } from '@/locale';
import { readProgram } from '@/records/programs/read';
import { fileNamePart } from '@/transfer/exports/share-files';
import { programsJson } from '@/transfer/programs/write-programs';

import { SharePreview } from './share-preview';

export function ProgramExportScreen() {
    const { id } = useLocalSearchParams<{ id: string }>();
    const query = useRead(readProgram, id);
    return (
        <LoadedScreen query={query}>
            {(program) => (
                <SharePreview
                    title={t('programs:export')}
                    files={[
                        {
                            name: `program-${fileNamePart(program.name)}.json`,
                            text: programsJson([program]),
                        },
                    ]}
                    onBack={goBack}
                />
            )}
        </LoadedScreen>
    );
}
