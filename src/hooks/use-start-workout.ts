import { router } from 'expo-router';

import { localDateOf, toInstant, type IsoDate } from '@/domain/dates';
import { startWorkout, type WorkoutSource } from '@/records/workouts/start';
import { useSettings } from '@/stores/settings';

import { useAction } from './use-action';
import { useWrite } from './use-diary';

/** Starts a workout and opens the logger. Only a past date is taken; otherwise it is today's. */
export function useStartWorkout(navigation: 'push' | 'replace' = 'push') {
    const write = useWrite();
    const [start] = useAction(async (source: WorkoutSource, chosenDate?: IsoDate) => {
        const now = Date.now();
        const today = localDateOf(now);
        const date = chosenDate && chosenDate < today ? chosenDate : today;
        const moment = { date, startedAt: toInstant(now) };
        const id = await write(startWorkout, source, moment, useSettings.getState());
        router[navigation](`/workout/${id}`);
    });
    return start;
}
