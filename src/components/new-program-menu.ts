import { router } from 'expo-router';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { t } from '@/locale';

import { openMenu } from './overlays/menu';

const WAYS = [
    { name: 'templates', icon: LayoutTemplate },
    { name: 'builder', icon: ListChecks },
    { name: 'questionnaire', icon: Sparkles },
] as const;

export const openNewProgramMenu = () =>
    openMenu(
        t('programs:new.title'),
        WAYS.map(({ name, icon }) => ({
            label: t(`programs:new.${name}`),
            detail: t(`programs:new.${name}Detail`),
            icon,
            onPress: () => router.navigate(`/new-program/${name}`),
        })),
    );
