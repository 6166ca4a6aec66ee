import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Segmented } from '@/components/buttons/chips';
import { isIsoDate } from '@/domain/dates';
import { useChosenDate } from '@/hooks/use-chosen-date';
import { t } from '@/locale';

import { FoodTab } from './food-tab';
import { GoalsTab } from './goals-tab';
import { SleepTab } from './sleep-tab';
import { WeightTab } from './weight-tab';

const TABS = { weight: WeightTab, food: FoodTab, sleep: SleepTab, goals: GoalsTab };
const TAB_NAMES = Object.keys(TABS) as (keyof typeof TABS)[];

export function HealthScreen() {
    const params = useLocalSearchParams<{ tab?: string; date?: string }>();
    const [tab, setTab] = useState(TAB_NAMES.find((name) => name === params.tab) ?? 'weight');
    const { date, choose } = useChosenDate(isIsoDate(params.date ?? '') ? params.date : undefined);
    const Tab = TABS[tab];
    return (
        <Tab
            date={date}
            onDateChange={choose}
            tabs={(beforeSwitch) => (
                <Segmented
                    label={t('health:section')}
                    options={TAB_NAMES}
                    labelOf={(name) => t(`health:tabs.${name}`)}
                    value={tab}
                    onChange={async (name) => (await beforeSwitch?.()) !== false && setTab(name)}
                />
            )}
        />
    );
}
