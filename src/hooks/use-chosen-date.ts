import { useState } from 'react';

import type { IsoDate } from '@/domain/dates';

import { useToday } from './use-clock';

/** The date that a screen shows. While that is today, it moves on at midnight. */
export function useChosenDate(initial?: IsoDate) {
    const today = useToday();
    const unlessToday = (date?: IsoDate) => (date === today ? undefined : date);
    const [chosen, setChosen] = useState(unlessToday(initial));
    const choose = (date: IsoDate) => setChosen(unlessToday(date));
    return { date: chosen ?? today, today, choose };
}
