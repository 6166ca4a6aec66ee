import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Utensils from 'lucide-react-native/icons/utensils';

import { Card } from '@/components/layout/card';
import { ListRow } from '@/components/layout/list-row';
import { Screen } from '@/components/layout/screen';
import { Text } from '@/components/text';
import { t } from '@/locale';

const TOOLS = [
    { name: 'macros', icon: Utensils },
    { name: 'period', icon: FileSpreadsheet },
    { name: 'analysis', icon: ChartLine },
] as const;

export const AiToolsScreen = () => (
    <Screen title={t('more.ai')}>
        <Text color="muted">{t('ai:intro')}</Text>
        <Card>
            {TOOLS.map(({ name, icon }) => (
                <ListRow
                    key={name}
                    icon={icon}
                    label={t(`ai:${name}.title`)}
                    detail={t(`ai:${name}.detail`)}
                    onPress={() => router.navigate(`/ai/${name}`)}
                />
            ))}
        </Card>
    </Screen>
);
