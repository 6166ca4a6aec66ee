import {
    fromKg,
    fromMetres,
    isRoadUnit,
    roundTo,
    type DistanceUnit,
    type WeightUnit,
} from './units';

export const NO_VALUE = '—';

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** 0:45, 25:00, 1:05:00 or 1:32.4: hundredths show only when there are some. */
export function formatClock(seconds: number): string {
    const hundredths = Math.round(seconds * 100);
    const whole = Math.floor(hundredths / 100);
    const hours = Math.floor(whole / 3600);
    const minutes = Math.floor(whole / 60) % 60;
    const head = hours > 0 ? `${hours}:${twoDigits(minutes)}` : String(minutes);
    const fraction = `.${twoDigits(hundredths % 100)}`.replace(/\.?0*$/, '');
    return `${head}:${twoDigits(whole % 60)}${fraction}`;
}

/** A time as its field holds it. */
export const clockText = (seconds: number | null) => (seconds === null ? '' : formatClock(seconds));

/** 45 min, 7 h or 7 h 30 min. */
export function formatMinutes(totalMinutes: number): string {
    const rounded = Math.round(totalMinutes);
    const hours = Math.floor(rounded / 60);
    const minutes = rounded % 60;
    if (hours === 0) return `${minutes} min`;
    return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** 450 minutes as 7:30. */
export const formatHours = (minutes: number) =>
    `${Math.floor(Math.round(minutes) / 60)}:${twoDigits(Math.round(minutes) % 60)}`;

export const formatWeight = (kg: number, unit: WeightUnit) => `${fromKg(kg, unit)} ${unit}`;

/** 412.5 kg or, once it runs to five digits, 18,943 kg. */
export function formatVolume(kg: number, unit: WeightUnit): string {
    const volume = roundTo(fromKg(kg, unit), 1);
    return `${volume < 10_000 ? volume : Math.round(volume).toLocaleString('en')} ${unit}`;
}

/** A row's distance, exactly as it was typed. */
export const formatDistance = (metres: number, unit: DistanceUnit) =>
    `${fromMetres(metres, unit)} ${unit}`;

/** Sums and derived distances need no more than this. */
export const roughDecimals = (unit: DistanceUnit) => (isRoadUnit(unit) ? 2 : 0);

export function formatTotalDistance(metres: number, unit: DistanceUnit): string {
    const shownUnit = unit === 'km' && metres > 0 && metres < 1000 ? 'm' : unit;
    return `${fromMetres(metres, shownUnit, roughDecimals(shownUnit))} ${shownUnit}`;
}

/** +3 s, −1:05 or ±0 s. */
export function formatGap(seconds: number): string {
    const size = Math.abs(seconds);
    const sign = seconds === 0 ? '±' : seconds > 0 ? '+' : '−';
    return `${sign}${size < 60 ? `${size} s` : formatClock(size)}`;
}
