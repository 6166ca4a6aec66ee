import { router } from 'expo-router';
import Database from 'lucide-react-native/icons/database';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { Card } from '@/components/layout/card';
import { ListRow } from '@/components/layout/list-row';
import { Screen } from '@/components/layout/screen';
import { Caption } from '@/components/text';
import { t } from '@/locale';

const PLACES = [
    { name: 'health', icon: HeartPulse },
    { name: 'ai', icon: Sparkles },
    { name: 'data', icon: Database },
    { name: 'settings', icon: Settings },
] as const;

export const MoreScreen = () => (
    <Screen isTab title={t('tabs.more')}>
        <Card>
            {PLACES.map(({ name, icon }) => (
                <ListRow
                    key={name}
                    icon={icon}
                    label={t(`more.${name}`)}
                    detail={t(`more.${name}Detail`)}
                    onPress={() => router.navigate(`/${name}`)}
                />
            ))}
        </Card>
        <Caption>{t('more.privacy')}</Caption>
        <Caption>{t('notMedical')}</Caption>
    </Screen>
);
