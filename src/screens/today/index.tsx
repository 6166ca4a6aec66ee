import { useState } from 'react';

import { WeekStrip } from '@/components/calendar/week-strip';
import { MomentInput } from '@/components/forms/moment-input';
import { Screen } from '@/components/layout/screen';
import { Loaded } from '@/components/layout/states';
import { WorkoutCard } from '@/components/workout-card';
import type { IsoDate } from '@/domain/dates';
import { useToday } from '@/hooks/use-clock';
import { useRead } from '@/hooks/use-diary';
import { t } from '@/locale';
import { formatShortDate } from '@/locale/dates';
import { listWorkouts } from '@/records/workouts/read';

import { Training } from './training';

export function TodayScreen() {
    const today = useToday();
    // Null follows the clock, so that the screen moves on at midnight.
    const [chosenDate, setChosenDate] = useState<IsoDate | null>(null);
    const date = chosenDate ?? today;
    const choose = (chosen: IsoDate) => setChosenDate(chosen === today ? null : chosen);
    const workouts = useRead(listWorkouts, { from: date, to: date });

    return (
        <Screen
            isTab
            title={date === today ? t('today') : formatShortDate(date)}
            actions={<MomentInput mode="date" label={t('date')} value={date} onChange={choose} />}
        >
            <WeekStrip date={date} onChange={choose} />
            <Training date={date} isPast={date < today} />
            <Loaded query={workouts}>
                {(list) =>
                    list.map((workout) => <WorkoutCard key={workout.id} workout={workout} />)
                }
            </Loaded>
        </Screen>
    );
}
