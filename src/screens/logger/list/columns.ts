import { TOUCH_TARGET } from '@/theme';

import { useScreenWidth } from '../keypad/use-screen-width';

export const ROW_PADDING = 4;

const SHARES = { set: [0.44, 0.34, 0.22], segment: [0.33, 0.34, 0.33] } as const;

/** The widths of a row's three fields, between its number and its tick. */
export function useColumns(kind: keyof typeof SHARES) {
    const room = useScreenWidth() - 2 * (TOUCH_TARGET + ROW_PADDING);
    const [first, second, third] = SHARES[kind];
    return [room * first, room * second, room * third] as const;
}
