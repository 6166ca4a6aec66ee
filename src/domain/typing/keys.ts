import { formatClock } from '../format';
import { readPace, readTime } from './time';

export type Key = `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}` | '00' | '.' | ':' | 'backspace';

/** No value within the limits is longer, so a stuck key does no harm. */
export const LONGEST_TEXT = 24;

/** "3.1 mi" as its number and its unit. */
export function splitUnit(text: string): { number: string; unit: string } {
    const [, number = text, unit = ''] = /^([\d.,:]*)\s*([a-z]*)$/i.exec(text.trim()) ?? [];
    return { number, unit };
}

const joinUnit = (number: string, unit: string) => (unit ? `${number} ${unit}` : number);

/** Keys edit the number and leave a chosen unit after it. */
export function pressKey(text: string, key: Key): string {
    const { number, unit } = splitUnit(text);
    if (key === 'backspace') return number ? joinUnit(number.slice(0, -1), unit) : '';
    return text.length < LONGEST_TEXT ? joinUnit(number + key, unit) : text;
}

/** Keeps the number and gives it the next unit. `impliedUnit` is how a bare number is read. */
export function cycleUnit(text: string, units: readonly string[], impliedUnit: string): string {
    const { number, unit } = splitUnit(text);
    return joinUnit(number, units[(units.indexOf(unit || impliedUnit) + 1) % units.length] ?? '');
}

/** Bare digits appear as the time they mean; anything else appears as it was typed. */
export function showAsClock(text: string, isPace: boolean): string {
    const reading = (isPace ? readPace : readTime)(text);
    if (!reading.ok || reading.value === null) return text;
    const [, whole, fraction = ''] = /^(\d+)([.,]\d*)?$/.exec(text) ?? [];
    if (whole === undefined) return text;
    return isPace ? formatClock(reading.value) : formatClock(Math.floor(reading.value)) + fraction;
}
