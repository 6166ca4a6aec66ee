export const getLocales = () => [{ languageTag: 'en', regionCode: null }];

export const getCalendars = () => [{ firstWeekday: null }];
