import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Segmented } from '@/components/buttons/chips';
import { Pager } from '@/components/calendar/pager';
import { WeekStrip } from '@/components/calendar/week-strip';
import { MomentInput } from '@/components/forms/moment-input';
import { List } from '@/components/layout/list';
import { Screen } from '@/components/layout/screen';
import { Column } from '@/components/layout/stacks';
import { EmptyState, Loaded } from '@/components/layout/states';
import { WorkoutCard } from '@/components/workout-card';
import { addDays, addMonths, monthOf, weekOf, type IsoDate } from '@/domain/dates';
import { useChosenDate } from '@/hooks/use-chosen-date';
import { useRead } from '@/hooks/use-diary';
import { t } from '@/locale';
import { formatDate, formatMonth, formatRange } from '@/locale/dates';
import { listWorkouts } from '@/records/workouts/read';
import { useSettings } from '@/stores/settings';

import { MonthCalendar } from './month-calendar';
import { PeriodTotals } from './period-totals';

const PERIODS = ['day', 'week', 'month'] as const;
type Period = (typeof PERIODS)[number];

const Gap = () => <View style={styles.gap} />;

export function HistoryScreen() {
    const { date, today, choose } = useChosenDate();
    const [period, setPeriod] = useState<Period>('day');
    const week = weekOf(
        date,
        useSettings((settings) => settings.weekStart),
    );
    const { range, label } = {
        day: { range: { from: date, to: date }, label: formatDate(date) },
        week: { range: week, label: formatRange(week) },
        month: { range: monthOf(date), label: formatMonth(date) },
    }[period];
    const query = useRead(listWorkouts, range);
    const workouts = query.data ?? [];

    const step = (by: number) =>
        choose(
            period === 'month'
                ? addMonths(date, by)
                : addDays(date, period === 'week' ? 7 * by : by),
        );

    function openDay(day: IsoDate) {
        choose(day);
        setPeriod('day');
    }

    const header = (
        <Column gap={12} style={styles.header}>
            <Segmented
                label={t('history:view')}
                options={PERIODS}
                labelOf={(option) => t(`history:period.${option}`)}
                value={period}
                onChange={setPeriod}
            />
            <Pager period={period} label={label} onStep={step} />
            {period === 'month' ? (
                <MonthCalendar
                    date={date}
                    today={today}
                    trainedDates={workouts.map((workout) => workout.date)}
                    onPick={openDay}
                />
            ) : (
                <WeekStrip date={date} onChange={openDay} />
            )}
            {period !== 'day' && workouts.length > 0 && <PeriodTotals workouts={workouts} />}
        </Column>
    );
    const empty = (
        <Loaded query={query}>
            {() => (
                <EmptyState
                    title={t(`history:empty.${period}`)}
                    message={t('history:emptyMessage')}
                    action={{ label: t('errors.goToToday'), onPress: () => router.navigate('/') }}
                />
            )}
        </Loaded>
    );

    return (
        <Screen
            isTab
            hasList
            title={t('tabs.history')}
            actions={
                <MomentInput
                    mode="date"
                    label={t('history:jumpTo')}
                    value={date}
                    onChange={choose}
                />
            }
        >
            <List
                data={[...workouts].reverse()}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => <WorkoutCard workout={item} />}
                ItemSeparatorComponent={Gap}
                ListHeaderComponent={header}
                ListEmptyComponent={empty}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({ header: { paddingBottom: 12 }, gap: { height: 12 } });
