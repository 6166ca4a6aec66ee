import { convertPace, paceSeconds, type PaceUnit } from '../pace';
import type { Entry, SegmentRow } from './model';
import { segmentPace } from './segments';
import { hasPace } from './totals';

/** The pace that a segment is measured against. */
export interface Par {
    source: 'target' | 'last';
    secPerKm: number;
}

/** The target if there is one, else the matching segment of last time. */
export function parFor(entry: Entry, index: number, last: Entry | null): Par | null {
    const segment = entry.segments[index];
    if (!segment) return null;
    if (segment.targetPaceSecPerKm) {
        return { source: 'target', secPerKm: segment.targetPaceSecPerKm };
    }
    const match = lastTimeSegment(entry, segment, index, last);
    const secPerKm = paceSeconds(match?.timeSec, match?.distanceM, 'km');
    return secPerKm === null ? null : { source: 'last', secPerKm };
}

/** The same repeat of the same distance; or, for one steady effort, last time's one effort. */
function lastTimeSegment(entry: Entry, segment: SegmentRow, index: number, last: Entry | null) {
    const isSameEffort = (row: SegmentRow) =>
        row.kind === segment.kind && row.stroke === segment.stroke;
    const isAlike = (row: SegmentRow) => isSameEffort(row) && row.distanceM === segment.distanceM;

    const candidates = last?.segments.filter((row) => hasPace(row) && isSameEffort(row)) ?? [];
    const alike = candidates.filter(isAlike);
    if (alike.length === 0)
        return candidates.length === 1 && !segment.blockId ? candidates[0] : null;
    return alike[entry.segments.slice(0, index).filter(isAlike).length] ?? alike.at(-1);
}

/** Whole seconds per unit, slower being positive, between the two paces as they are shown. */
export function gapToPar(segment: SegmentRow, parSecPerKm: number, unit: PaceUnit): number | null {
    const pace = segmentPace(segment, unit);
    if (pace === null) return null;
    return Math.round(pace) - Math.round(convertPace(parSecPerKm, 'km', unit));
}

/** The time to beat on the stopwatch: par over the distance, or the planned duration. */
export function parTime(segment: SegmentRow, par: Par | null) {
    if (par && segment.distanceM) {
        return { source: par.source, seconds: (par.secPerKm * segment.distanceM) / 1000 };
    }
    return segment.timeSec ? { source: 'target' as const, seconds: segment.timeSec } : null;
}
