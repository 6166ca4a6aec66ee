import { now } from '@/device/clock';
import { findEntry, findRow, insertRows, nextPendingRow, replaceRows } from '@/domain/workout/edit';
import { lastTimeOf, rowToAppend } from '@/domain/workout/entries';
import { effortField, type Field } from '@/domain/workout/fields';
import { isCompleted, isSet, rowsOf, type Entry, type Row } from '@/domain/workout/model';
import { countIfMeasured, hasMeasure, stepDistance } from '@/domain/workout/segments';
import { completeSet, hintFor, stepEffort, stepWeight } from '@/domain/workout/sets';
import { NO_REST, restEarned, startRest } from '@/domain/workout/timers';
import { useSettings } from '@/stores/settings';

import { edit, editEntry, rowKit, typingInto, type Logger, type LoggerState } from './logger';
import { stopTiming } from './stopwatch';
import { focusField } from './typing';

export const lastEntry = ({ workout, lastTime }: LoggerState, entry: Entry) =>
    lastTimeOf(workout, entry, lastTime);

export const saveRows = (logger: Logger, rows: readonly Row[], undoable?: string) =>
    edit(logger, (workout) => replaceRows(workout, rows), { undoable });

/** Ticks a row, accepting its hints and starting its rest; or takes the tick back. */
export function toggleRow(logger: Logger, rowId: string) {
    const state = logger.getState();
    if (state.workout.stopwatchSegmentId === rowId) return stopTiming(logger);
    const place = findRow(state.workout, rowId);
    if (!place) return;
    const { entry, row, index } = place;
    // Ticking would accept the old value while the field shows a refused one.
    if (state.typing?.rowId === rowId && state.typing.draft && state.problems[rowId]) return;

    if (isCompleted(row)) {
        const rest = row.completedAt === state.workout.restStartedAt ? NO_REST : {};
        const pending = { ...row, completedAt: null };
        edit(logger, (workout) => ({ ...replaceRows(workout, [pending]), ...rest }), {
            activeRowId: rowId,
            typing: null,
        });
        return;
    }

    const moment = now();
    const completed = isSet(row)
        ? completeSet(row, hintFor(entry, index, lastEntry(state, entry)), moment)
        : hasMeasure(row) && { ...row, completedAt: moment };
    if (!completed) return focusField(logger, rowId, isSet(row) ? effortField(row) : 'distance');

    const workout = startRest(replaceRows(state.workout, [completed]), restEarned(place), moment);
    edit(logger, () => workout, {
        activeRowId: nextPendingRow(workout, rowId)?.id ?? rowId,
        typing: null,
        problems: { ...state.problems, [rowId]: undefined },
    });
}

/** Clones an entry's last row. A new segment is there to be typed into, so its keypad opens. */
export function appendRow(logger: Logger, entryId: string) {
    const entry = findEntry(logger.getState().workout, entryId);
    if (!entry) return;
    const row = rowToAppend(entry, rowKit(logger));
    editEntry(logger, entryId, () => insertRows(entry, rowsOf(entry).length, [row]), {
        activeRowId: row.id,
        typing: isSet(row) ? null : typingInto(row),
    });
}

/** − and + on the active row. A set steps from its hint while its field is empty. */
export function stepField(logger: Logger, field: Field, step: -1 | 1) {
    const state = logger.getState();
    const place = findRow(state.workout, state.activeRowId);
    if (!place) return;
    const { entry, row, index } = place;
    const hint = hintFor(entry, index, lastEntry(state, entry));

    const stepped = !isSet(row)
        ? countIfMeasured(stepDistance(entry, row, step), now())
        : field === 'weight'
          ? stepWeight(row, hint, useSettings.getState().weightUnit, step)
          : stepEffort(row, hint, step);
    edit(logger, (workout) => replaceRows(workout, [stepped]), {
        problems: { ...state.problems, [row.id]: undefined },
    });
}
