import { secondsBetween, toInstant, type Instant } from '../dates';
import { LIMITS } from '../limits';
import { roundTo } from '../units';
import { findSegment, replaceRows, type RowPlace } from './edit';
import { isCompleted, isSet, type Workout } from './model';
import { countIfMeasured, restAfter, withTime } from './segments';

export const REST_STEP_SEC = 15;

export const NO_REST = { restStartedAt: null, restEndsAt: null } as const;
export const NO_STOPWATCH = { stopwatchSegmentId: null, stopwatchStartedAt: null } as const;

const later = (moment: Instant, seconds: number) => toInstant(Date.parse(moment) + seconds * 1000);

/** The rest that a row earns: between sets, after the exercise's last one, or a segment's own. */
export function restEarned({ entry, row }: RowPlace): number {
    if (!isSet(row)) return restAfter(row) ?? 0;
    const isLast = entry.sets.every((set) => set.id === row.id || isCompleted(set));
    return isLast ? entry.restAfterSec : entry.restSetSec;
}

export function startRest(workout: Workout, seconds: number, now: Instant): Workout {
    if (workout.state === 'finished' || seconds <= 0) return { ...workout, ...NO_REST };
    return { ...workout, restStartedAt: now, restEndsAt: later(now, seconds) };
}

export function adjustRest(workout: Workout, seconds: number, now: Instant): Workout {
    if (!workout.restEndsAt) return workout;
    const restEndsAt = later(workout.restEndsAt, seconds);
    return restEndsAt > now ? { ...workout, restEndsAt } : { ...workout, ...NO_REST };
}

export const restSecondsLeft = (restEndsAt: Instant, nowMs: number) =>
    Math.max(0, Math.ceil((Date.parse(restEndsAt) - nowMs) / 1000));

export const startStopwatch = (workout: Workout, segmentId: string, now: Instant): Workout => ({
    ...workout,
    ...NO_REST,
    stopwatchSegmentId: segmentId,
    stopwatchStartedAt: now,
});

/** Fills the timed segment's time, completes it and starts its rest. */
export function stopStopwatch(workout: Workout, now: Instant): Workout {
    const place = findSegment(workout, workout.stopwatchSegmentId);
    const stopped = { ...workout, ...NO_STOPWATCH };
    if (!place || !workout.stopwatchStartedAt) return stopped;

    const elapsed = secondsBetween(workout.stopwatchStartedAt, now);
    const timeSec = roundTo(Math.min(Math.max(elapsed, 0.01), LIMITS.segmentSec), 2);
    const row = countIfMeasured(withTime(place.row, timeSec), now);
    return startRest(replaceRows(stopped, [row]), restEarned({ ...place, row }), now);
}
