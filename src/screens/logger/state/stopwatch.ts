import { now } from '@/device/clock';
import { secondsBetween } from '@/domain/dates';
import { changeEntry, findSegment, insertRows, nextPendingRow } from '@/domain/workout/edit';
import { rowToAppend } from '@/domain/workout/entries';
import { isCompleted, type SegmentRow } from '@/domain/workout/model';
import { startStopwatch, stopStopwatch } from '@/domain/workout/timers';
import { t } from '@/locale';

import { edit, rowKit, type Logger, type LoggerState } from './logger';

// Start turns into Stop under the thumb, and no segment is this short.
const DOUBLE_TAP_SEC = 0.35;

const needsTime = (segment: SegmentRow) => !isCompleted(segment) || segment.timeSec === null;

/** The active segment or, as a time is never overwritten, the next one still to do. */
export function segmentToTime({ workout, activeRowId }: LoggerState) {
    const active = findSegment(workout, activeRowId);
    if (!active || needsTime(active.row)) return active;
    const next = active.entry.segments.slice(active.index).find((row) => !isCompleted(row));
    return findSegment(workout, next?.id ?? null);
}

/** With no segment left to time, it adds one like the last. */
export function startTiming(logger: Logger) {
    const state = logger.getState();
    const entry = findSegment(state.workout, state.activeRowId)?.entry;
    if (!entry) return;
    const waiting = segmentToTime(state)?.row;
    const row = waiting ?? rowToAppend(entry, rowKit(logger));
    const workout = waiting
        ? state.workout
        : changeEntry(state.workout, entry.id, () =>
              insertRows(entry, entry.segments.length, [row]),
          );

    edit(logger, () => startStopwatch(workout, row.id, now()), {
        activeRowId: row.id,
        typing: null,
        undoable: t('logger:stopwatchStarted'),
    });
}

export function stopTiming(logger: Logger) {
    const before = logger.getState().workout;
    const timedId = before.stopwatchSegmentId;
    if (Math.abs(secondsBetween(before.stopwatchStartedAt ?? '', now())) < DOUBLE_TAP_SEC) return;
    const workout = stopStopwatch(before, now());
    edit(logger, () => workout, {
        activeRowId: nextPendingRow(workout, timedId)?.id ?? timedId,
        typing: null,
        undoable: t('logger:stopwatchStopped'),
    });
}
