import { Button } from '@/components/buttons/button';
import { WeekStrip } from '@/components/calendar/week-strip';
import { MomentInput } from '@/components/forms/moment-input';
import { Screen } from '@/components/layout/screen';
import { Loaded } from '@/components/layout/states';
import { WorkoutCard } from '@/components/workout-card';
import { useChosenDate } from '@/hooks/use-chosen-date';
import { useRead } from '@/hooks/use-diary';
import { t } from '@/locale';
import { formatShortDate } from '@/locale/dates';
import { listWorkouts } from '@/records/workouts/read';

import { DaySummary } from './day-summary';
import { Training } from './training';

export function TodayScreen() {
    const { date, today, choose } = useChosenDate();
    const workouts = useRead(listWorkouts, { from: date, to: date });
    return (
        <Screen
            isTab
            title={date === today ? t('today') : formatShortDate(date)}
            actions={<MomentInput mode="date" label={t('date')} value={date} onChange={choose} />}
        >
            <WeekStrip date={date} onChange={choose} />
            {date !== today && (
                <Button
                    kind="secondary"
                    isCompact
                    label={t('today:backToToday')}
                    onPress={() => choose(today)}
                />
            )}
            <Training date={date} isPast={date < today} />
            <Loaded query={workouts}>
                {(list) =>
                    list.map((workout) => <WorkoutCard key={workout.id} workout={workout} />)
                }
            </Loaded>
            <DaySummary date={date} />
        </Screen>
    );
}
