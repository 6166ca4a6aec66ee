import type { Instant } from '../dates';
import { withRows } from './edit';
import { lastTimeOf, type LastTime } from './entries';
import { isCompleted, rowsOf, type Entry, type Row, type Workout } from './model';
import { countIfMeasured, hasMeasure } from './segments';
import { completeSet, effortOf, hintFor, typedKg } from './sets';
import { NO_REST, NO_STOPWATCH } from './timers';

/** An entry's rows that hold values but have no tick, as they would be if ticked. */
function untickedIn(entry: Entry, last: Entry | null, now: Instant): Row[] {
    const sets = entry.sets.map((set, index) => {
        if (isCompleted(set) || (effortOf(set) ?? typedKg(set)) === null) return null;
        // A weight alone is still worth keeping.
        return completeSet(set, hintFor(entry, index, last), now) ?? { ...set, completedAt: now };
    });
    const segments = entry.segments
        .filter((segment) => !isCompleted(segment) && hasMeasure(segment))
        .map((segment) => countIfMeasured(segment, now));
    return [...sets.filter((set) => set !== null), ...segments];
}

export const untickedRows = (workout: Workout, lastTime: LastTime, now: Instant) =>
    workout.entries.flatMap((entry) =>
        untickedIn(entry, lastTimeOf(workout, entry, lastTime), now),
    );

/** Keeps what was completed, along with `counted`, and drops what was only planned. */
export function finishedVersion(workout: Workout, counted: readonly Row[], now: Instant): Workout {
    const countedById = new Map(counted.map((row) => [row.id, row]));
    const entries = workout.entries.map((entry) => {
        const rows = rowsOf(entry).map((row) => countedById.get(row.id) ?? row);
        return withRows(entry, rows.filter(isCompleted));
    });
    return {
        ...workout,
        ...NO_REST,
        ...NO_STOPWATCH,
        state: 'finished',
        finishedAt: workout.finishedAt ?? endOf(workout, now),
        entries: entries.filter((entry) => rowsOf(entry).length > 0),
    };
}

const FORGOTTEN_AFTER_MS = 4 * 3600_000;

/** A workout left open overnight ended with its last row, not when Finish was remembered. */
function endOf(workout: Workout, now: Instant): Instant {
    const lastActivity = workout.entries
        .flatMap(rowsOf)
        .map(({ completedAt }) => completedAt ?? '')
        .reduce((latest, moment) => (moment > latest ? moment : latest), workout.startedAt);
    return Date.parse(now) - Date.parse(lastActivity) > FORGOTTEN_AFTER_MS ? lastActivity : now;
}
