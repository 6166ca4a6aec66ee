import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { localDateOf } from '@/domain/dates';

/** Re-renders the caller whenever what it reads off the clock changes. Keep `read` stable. */
export function useClock<T>(read: (now: number) => T, everyMs: number): T {
    const [value, setValue] = useState(() => read(Date.now()));
    useEffect(() => {
        const tick = () => setValue(read(Date.now()));
        const timer = setInterval(tick, everyMs);
        // Timers pause in the background, so catch up on return.
        const subscription = AppState.addEventListener('change', tick);
        return () => {
            clearInterval(timer);
            subscription.remove();
        };
    }, [read, everyMs]);
    return value;
}

/** The time in milliseconds. Use it in a leaf, so that only the clock's own text re-renders. */
export const useNow = (everyMs: number) => useClock(Number, everyMs);

/** Today's date, which moves on at midnight. */
export const useToday = () => useClock(localDateOf, 1000);
