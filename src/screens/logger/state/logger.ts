import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Diary } from '@/db/diary';
import { newId } from '@/device/id';
import { LIMITS } from '@/domain/limits';
import { changeEntry, countRows, findRow, nextPendingRow } from '@/domain/workout/edit';
import type { RowKit } from '@/domain/workout/entries';
import { firstField, type Field } from '@/domain/workout/fields';
import { isSet, rowsOf, type Entry, type Row, type Workout } from '@/domain/workout/model';
import { hasMeasure } from '@/domain/workout/segments';
import { NO_STOPWATCH } from '@/domain/workout/timers';
import { t } from '@/locale';
import type { OpenedWorkout } from '@/records/workouts/open';
import { tell } from '@/stores/overlays';
import { useSettings } from '@/stores/settings';

import { createAutosave } from './autosave';

export interface Typing {
    rowId: string;
    field: Field;
    /** Null until the first key, which replaces the whole value. `base` is the row before it. */
    draft: { text: string; base: Row } | null;
}

export interface LoggerState extends OpenedWorkout {
    /** The tinted row that the dock acts on. */
    activeRowId: string | null;
    typing: Typing | null;
    /** By row id. A message stays until its row is typed into again. */
    problems: Record<string, { field: Field; message: string } | undefined>;
    undo: { message: string; workout: Workout; activeRowId: string | null } | null;
    /** A form that takes the list's place and shares its keypad. */
    panel: { kind: 'repeat' | 'pool'; entry: Entry } | null;
    saveError: unknown;
}

/** One open workout. It is edited in memory, so a key shows at once, and saved right behind. */
export type Logger = StoreApi<LoggerState> & { diary: Diary; save: () => void };

const startingRow = (workout: Workout) =>
    findRow(workout, workout.stopwatchSegmentId)?.row ??
    nextPendingRow(workout, null) ??
    (workout.state === 'finished' ? undefined : workout.entries.flatMap(rowsOf).at(-1));

export const typingInto = (row: Row): Typing => ({
    rowId: row.id,
    field: firstField(row),
    draft: null,
});

/** An empty segment has one use, so its keypad opens unasked. */
export function typingIfEmpty(row: Row | undefined): Typing | null {
    if (!row || isSet(row) || hasMeasure(row)) return null;
    return typingInto(row);
}

export function createLogger(diary: Diary, opened: OpenedWorkout): Logger {
    const row = startingRow(opened.workout);
    const store = createStore<LoggerState>(() => ({
        ...opened,
        activeRowId: row?.id ?? null,
        typing: opened.workout.stopwatchSegmentId ? null : typingIfEmpty(row),
        problems: {},
        undo: null,
        panel: null,
        saveError: null,
    }));
    const save = createAutosave(
        diary,
        () => store.getState().workout,
        // Returning the same state spares every row a second look after each key's save.
        (saveError) =>
            store.setState((state) => (state.saveError === saveError ? state : { saveError })),
    );
    return { ...store, diary, save };
}

export const rowKit = (logger: Logger): RowKit => ({
    newId,
    settings: useSettings.getState(),
    profiles: logger.getState().profiles,
});

interface EditOptions extends Partial<Omit<LoggerState, 'workout'>> {
    /** Offers to undo the edit, under this message. */
    undoable?: string;
}

/** The one way in which the workout changes. */
export function edit(logger: Logger, change: (workout: Workout) => Workout, options?: EditOptions) {
    const { undoable, ...changes } = options ?? {};
    const before = logger.getState();
    let workout = change(before.workout);
    if (countRows(workout) > Math.max(LIMITS.rowsPerSession, countRows(before.workout))) {
        tell(t('errors.notDone'), t('logger:tooManyRows', { limit: LIMITS.rowsPerSession }));
        return;
    }
    const isGone = (rowId: string | null) => !findRow(workout, rowId);
    if (isGone(workout.stopwatchSegmentId)) workout = { ...workout, ...NO_STOPWATCH };

    const after = {
        ...before,
        typing: before.typing && { ...before.typing, draft: null },
        ...changes,
    };
    logger.setState({
        ...after,
        workout,
        activeRowId: isGone(after.activeRowId)
            ? (startingRow(workout)?.id ?? null)
            : after.activeRowId,
        typing: isGone(after.typing?.rowId ?? null) ? null : after.typing,
        undo: undoable
            ? { message: undoable, workout: before.workout, activeRowId: before.activeRowId }
            : (changes.undo ?? null),
    });
    logger.save();
}

export const editEntry = (
    logger: Logger,
    entryId: string,
    change: (entry: Entry) => Entry,
    options?: EditOptions,
) => edit(logger, (workout) => changeEntry(workout, entryId, change), options);

export function undoLastEdit(logger: Logger) {
    const { undo } = logger.getState();
    if (undo) edit(logger, () => undo.workout, { activeRowId: undo.activeRowId, typing: null });
}
