import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import House from 'lucide-react-native/icons/house';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/buttons/touchable';
import { Text } from '@/components/text';
import { t } from '@/locale';
import { themedStyles, useColors } from '@/theme';

const TABS = [
    { route: 'index', name: 'today', Icon: House },
    { route: 'programs', name: 'programs', Icon: ClipboardList },
    { route: 'history', name: 'history', Icon: CalendarDays },
    { route: 'guide', name: 'guide', Icon: BookOpen },
    { route: 'more', name: 'more', Icon: Ellipsis },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
    const styles = useStyles();
    const colors = useColors();
    return (
        <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
            {TABS.map(({ route, name, Icon }) => {
                const isCurrent = state.routes[state.index]?.name === route;
                const ink = isCurrent ? 'accentText' : 'muted';
                return (
                    <Touchable
                        key={route}
                        role="tab"
                        aria-selected={isCurrent}
                        onPress={() => navigation.navigate(route)}
                        style={styles.tab}
                    >
                        <Icon size={22} color={colors[ink]} strokeWidth={isCurrent ? 2.5 : 1.75} />
                        <Text variant="label" color={ink} maxFontSizeMultiplier={1.1}>
                            {t(`tabs.${name}`)}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

export const TabsLayout = () => (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TABS.map(({ route }) => (
            <Tabs.Screen key={route} name={route} />
        ))}
    </Tabs>
);

const useStyles = themedStyles((colors) => ({
    bar: {
        flexDirection: 'row',
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopColor: colors.border,
        backgroundColor: colors.sheet,
    },
    tab: { flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: 4 },
}));
