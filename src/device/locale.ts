import { getCalendars, getLocales } from 'expo-localization';

import { WEEK_STARTS } from '@/domain/dates';
import type { DeviceLocale } from '@/domain/settings';

export function deviceLocale(): DeviceLocale {
    const region = getLocales()[0].regionCode;
    // Expo counts weekdays from 1, with Sunday first.
    const firstWeekday = region ? getCalendars()[0].firstWeekday : null;
    return { region, weekStart: WEEK_STARTS.find((day) => day + 1 === firstWeekday) ?? null };
}
