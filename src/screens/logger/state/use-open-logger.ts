import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { useOpenDiary } from '@/hooks/use-diary';
import { openWorkout } from '@/records/workouts/open';

import { createLogger } from './logger';

/** Reads the workout once per visit. From then on the logger's copy is the newer one. */
export function useOpenLogger(workoutId: string) {
    const { diary, cache } = useOpenDiary();
    const visit = useId();
    return useQuery(
        {
            queryKey: ['logger', workoutId, visit],
            queryFn: async () => {
                const opened = await diary.read((db) => openWorkout(db, workoutId));
                return opened && createLogger(diary, opened);
            },
            gcTime: 0,
            structuralSharing: false,
        },
        cache.client,
    );
}
