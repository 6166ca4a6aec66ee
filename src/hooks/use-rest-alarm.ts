import { useEffect } from 'react';
import { AppState } from 'react-native';

import { vibrate } from '@/device/vibrate';
import { readWorkoutInProgress } from '@/records/workouts/read';

import { useRead } from './use-diary';

// A timer that was paused in the background fires on return, long after the rest ended.
const STILL_ON_TIME_MS = 2000;

/** Vibrates when a rest reaches zero, on whichever screen, if the app is in the foreground. */
export function useRestAlarm() {
    const restEndsAt = useRead(readWorkoutInProgress).data?.restEndsAt;
    useEffect(() => {
        if (!restEndsAt) return;
        const endsAt = Date.parse(restEndsAt);
        if (endsAt <= Date.now()) return;

        const ring = () => {
            const isOnTime = Date.now() - endsAt < STILL_ON_TIME_MS;
            if (isOnTime && AppState.currentState === 'active') vibrate();
        };
        const timer = setTimeout(ring, endsAt - Date.now());
        return () => clearTimeout(timer);
    }, [restEndsAt]);
}
