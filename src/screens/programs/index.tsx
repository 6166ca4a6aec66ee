import Plus from 'lucide-react-native/icons/plus';

import { Button } from '@/components/buttons/button';
import { List } from '@/components/layout/list';
import { Screen } from '@/components/layout/screen';
import { EmptyState, Loaded } from '@/components/layout/states';
import { openNewProgramMenu } from '@/components/new-program-menu';
import { useRead } from '@/hooks/use-diary';
import { t } from '@/locale';
import { listPrograms } from '@/records/programs/read';

import { ProgramCard } from './program-card';

const NoPrograms = () => (
    <EmptyState
        title={t('programs:empty.title')}
        message={t('programs:empty.message')}
        action={{ label: t('today:noProgram.action'), onPress: openNewProgramMenu }}
    />
);

export function ProgramsScreen() {
    const query = useRead(listPrograms);
    return (
        <Screen
            isTab
            hasList
            title={t('tabs.programs')}
            actions={
                <Button
                    isCompact
                    icon={Plus}
                    label={t('programs:new.open')}
                    onPress={openNewProgramMenu}
                />
            }
        >
            <Loaded query={query}>
                {(programs) => (
                    <List
                        data={programs}
                        keyExtractor={({ id }) => id}
                        renderItem={({ item }) => <ProgramCard program={item} />}
                        ListEmptyComponent={NoPrograms}
                    />
                )}
            </Loaded>
        </Screen>
    );
}
