import type { Instant } from '../dates';
import type { Sport } from '../exercise';
import { LIMITS } from '../limits';
import { convertPace, distanceUnitOf, paceSeconds, paceUnitFor, type PaceUnit } from '../pace';
import type { Distance } from '../typing/numbers';
import { isRoadUnit, roundTo, toMetres, type DistanceUnit, type RoadUnit } from '../units';
import { isCompleted, type Entry, type Pool, type SegmentRow } from './model';

export const sportOf = (entry: Entry): Sport =>
    entry.exercise.type === 'swim' ? 'swim' : 'cardio';

export const usualUnitOf = (entry: Entry, road: RoadUnit): DistanceUnit =>
    sportOf(entry) === 'swim' ? entry.poolUnit : road;

export const rowPaceUnit = (entry: Entry, segment: SegmentRow, road: RoadUnit) =>
    paceUnitFor(sportOf(entry), segment.distanceUnit, road);

export const blankSegment = (id: string, entry: Entry, road: RoadUnit): SegmentRow => ({
    id,
    blockId: null,
    kind: entry.exercise.defaultKind,
    stroke: sportOf(entry) === 'swim' ? (entry.exercise.defaultStroke ?? 'freestyle') : null,
    distanceM: null,
    distanceUnit: usualUnitOf(entry, road),
    timeSec: null,
    typedPaceSecPerKm: null,
    derived: null,
    targetPaceSecPerKm: null,
    rpe: null,
    restSec: null,
    sendOffSec: null,
    completedAt: null,
});

export const hasMeasure = (segment: SegmentRow) => Boolean(segment.distanceM || segment.timeSec);

/** A segment counts once something is typed into it, and stops counting when it is emptied. */
export const countIfMeasured = (segment: SegmentRow, now: Instant): SegmentRow => ({
    ...segment,
    completedAt: hasMeasure(segment) ? (segment.completedAt ?? now) : null,
});

/** Works out the value that follows from a typed pace. */
function derive(segment: SegmentRow): SegmentRow {
    const { typedPaceSecPerKm: pace, derived, distanceM, timeSec } = segment;
    if (!pace) return segment;
    if (derived === 'time') {
        return { ...segment, timeSec: distanceM ? roundTo((distanceM * pace) / 1000, 2) : null };
    }
    return { ...segment, distanceM: timeSec ? roundTo((timeSec * 1000) / pace, 6) : null };
}

/** Typing over a derived value makes the pace the derived one again, if both others are known. */
function afterTyping(segment: SegmentRow, typed: 'distance' | 'time'): SegmentRow {
    if (segment.derived !== typed) return derive(segment);
    const other = typed === 'distance' ? 'time' : 'distance';
    const hasOther = Boolean(other === 'time' ? segment.timeSec : segment.distanceM);
    return hasOther
        ? { ...segment, derived: null, typedPaceSecPerKm: null }
        : derive({ ...segment, derived: other });
}

export function withDistance(segment: SegmentRow, distance: Distance | null): SegmentRow {
    const distanceM = distance?.metres ?? null;
    // A prefilled time was for the prefilled distance, and would give another a false pace.
    const isStale =
        !isCompleted(segment) &&
        !segment.derived &&
        segment.distanceM !== null &&
        segment.distanceM !== distanceM;
    const changes = {
        distanceM,
        distanceUnit: distance?.unit ?? segment.distanceUnit,
        timeSec: isStale ? null : segment.timeSec,
    };
    return afterTyping({ ...segment, ...changes }, 'distance');
}

export const withTime = (segment: SegmentRow, timeSec: number | null) =>
    afterTyping({ ...segment, timeSec }, 'time');

/** A pace gives the distance, as on a treadmill; with only a distance known, it gives the time. */
export function withPace(segment: SegmentRow, seconds: number | null, unit: PaceUnit): SegmentRow {
    if (!seconds) {
        const { derived, distanceM, timeSec } = segment;
        return {
            ...segment,
            distanceM: derived === 'distance' ? null : distanceM,
            timeSec: derived === 'time' ? null : timeSec,
            derived: null,
            typedPaceSecPerKm: null,
        };
    }
    const derived =
        segment.derived ?? (segment.distanceM && !segment.timeSec ? 'time' : 'distance');
    return derive({
        ...segment,
        derived,
        distanceUnit: derived === 'distance' ? distanceUnitOf(unit) : segment.distanceUnit,
        typedPaceSecPerKm: convertPace(seconds, unit, 'km'),
    });
}

export const isWithinLimits = ({ distanceM, timeSec }: SegmentRow) =>
    (distanceM ?? 0) <= LIMITS.segmentMetres && (timeSec ?? 0) <= LIMITS.segmentSec;

export const segmentPace = (segment: SegmentRow, unit: PaceUnit) =>
    segment.typedPaceSecPerKm
        ? convertPace(segment.typedPaceSecPerKm, 'km', unit)
        : paceSeconds(segment.timeSec, segment.distanceM, unit);

const poolMetres = ({ poolLength, poolUnit }: Entry) =>
    poolLength === null ? null : toMetres(poolLength, poolUnit);

/** Null on land and in open water. */
export function lengthsOf(entry: Entry, distanceM: number | null): number | null {
    const length = poolMetres(entry);
    return length && distanceM ? roundTo(distanceM / length, 1) : null;
}

/** One length in a pool; elsewhere a tenth of a km or mile, or 100 m. */
export function stepDistance(entry: Entry, segment: SegmentRow, direction: -1 | 1): SegmentRow {
    const length = poolMetres(entry);
    const unit = length ? entry.poolUnit : segment.distanceUnit;
    const step = length ?? toMetres(isRoadUnit(unit) ? 0.1 : 100, unit);
    // From between two steps, the first tap goes to the nearer one in its direction.
    const place = roundTo((segment.distanceM ?? 0) / step, 3);
    const metres = roundTo(
        ((direction > 0 ? Math.floor(place) : Math.ceil(place)) + direction) * step,
        6,
    );
    const stepped = withDistance(segment, metres > 0 ? { metres, unit } : null);
    return isWithinLimits(stepped) ? stepped : segment;
}

/** Moves an entry to another pool. Rows still to swim keep their numbers in the new unit. */
export function withPool(entry: Entry, pool: Pool): Entry {
    const inNewUnit = (segment: SegmentRow): SegmentRow => {
        const { distanceM, distanceUnit } = segment;
        const distance = distanceM && roundTo(distanceM / toMetres(1, distanceUnit), 2);
        return {
            ...segment,
            distanceM: distance && toMetres(distance, pool.poolUnit),
            distanceUnit: pool.poolUnit,
        };
    };
    const segments = entry.segments.map((row) => (isCompleted(row) ? row : inNewUnit(row)));
    return { ...entry, ...pool, segments };
}

/** A fixed rest or, with a send-off, what remains of the interval. */
export function restAfter({ sendOffSec, restSec, timeSec }: SegmentRow): number | null {
    if (sendOffSec === null) return restSec;
    return timeSec ? Math.max(0, roundTo(sendOffSec - timeSec, 2)) : null;
}

// Seconds per km, just outside the sprint world records and a very slow walk or paddle.
export const HUMAN_PACES = {
    cardio: { fastest: 90, slowest: 2400 },
    swim: { fastest: 350, slowest: 6000 },
};

export function paceDoubt(entry: Entry, segment: SegmentRow): 'tooFast' | 'tooSlow' | null {
    const pace = segmentPace(segment, 'km');
    const sport = sportOf(entry);
    if (pace === null || (sport === 'cardio' && !entry.exercise.isRun)) return null;
    const { fastest, slowest } = HUMAN_PACES[sport];
    return pace < fastest ? 'tooFast' : pace > slowest ? 'tooSlow' : null;
}
