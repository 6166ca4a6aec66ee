import { newId } from '@/device/id';
import type { ExerciseBrief } from '@/domain/exercise';
import { copyLast } from '@/domain/workout/copy-last';
import { findEntry } from '@/domain/workout/edit';
import { newEntry, swapExercise } from '@/domain/workout/entries';
import { isCompleted, rowsOf, type Entry, type Pool, type Workout } from '@/domain/workout/model';
import { withPool } from '@/domain/workout/segments';
import { t } from '@/locale';
import { readLastTime } from '@/records/workouts/last-time';
import { showError } from '@/stores/overlays';
import { changeSettings } from '@/stores/settings';

import { edit, editEntry, rowKit, typingIfEmpty, type Logger } from './logger';
import { lastEntry } from './rows';

/** Reads "last time" again: for a new exercise, or after the workout's date has changed. */
async function refreshLastTime(logger: Logger, added?: ExerciseBrief) {
    const { workout } = logger.getState();
    const ids = new Set(workout.entries.map(({ exercise }) => exercise.id));
    if (added) ids.add(added.id);
    try {
        const lastTime = await logger.diary.read((db) => readLastTime(db, [...ids], workout));
        logger.setState({ lastTime });
    } catch (error) {
        showError(error);
    }
}

export async function addExercise(logger: Logger, exercise: ExerciseBrief) {
    await refreshLastTime(logger, exercise);
    const last = logger.getState().lastTime[exercise.id]?.[0] ?? null;
    const entry = newEntry(exercise, null, last, rowKit(logger));
    const [firstRow] = rowsOf(entry);
    edit(logger, (workout) => ({ ...workout, entries: [...workout.entries, entry] }), {
        activeRowId: firstRow?.id ?? null,
        typing: typingIfEmpty(firstRow),
    });
}

/** The picker offers only exercises of the same type. */
export async function replaceExercise(logger: Logger, entryId: string, exercise: ExerciseBrief) {
    await refreshLastTime(logger, exercise);
    const swap = (entry: Entry) =>
        entry.id === entryId ? swapExercise(entry, exercise, newId) : entry;
    edit(logger, (workout) => ({ ...workout, entries: workout.entries.flatMap(swap) }), {
        undoable: t('logger:replacedWith', { name: exercise.name }),
    });
}

export function removeEntry(logger: Logger, { id, exercise }: Entry) {
    const without = (workout: Workout) => ({
        ...workout,
        entries: workout.entries.filter((entry) => entry.id !== id),
    });
    edit(logger, without, { undoable: t('logger:removed', { name: exercise.name }) });
}

export function copyLastTime(logger: Logger, entryId: string) {
    const state = logger.getState();
    const entry = findEntry(state.workout, entryId);
    const last = entry && lastEntry(state, entry);
    if (!entry || !last) return;
    const copied = copyLast(entry, last, newId, state.workout.programDayId !== null);
    editEntry(logger, entryId, () => copied, {
        activeRowId: rowsOf(copied).find((row) => !isCompleted(row))?.id ?? state.activeRowId,
        typing: null,
        undoable: t('logger:copied'),
    });
}

/** Swims that have not begun move to the pool too, and a live workout's is remembered. */
export function choosePool(logger: Logger, entryId: string, pool: Pool) {
    const follows = ({ id, exercise, segments }: Entry) =>
        id === entryId || (exercise.type === 'swim' && !segments.some(isCompleted));
    const move = (entry: Entry) => (follows(entry) ? withPool(entry, pool) : entry);
    edit(logger, (workout) => ({ ...workout, entries: workout.entries.map(move) }), {
        panel: null,
    });
    if (logger.getState().workout.state === 'in_progress') changeSettings(pool);
}

export async function changeDate(logger: Logger, date: string) {
    edit(logger, (workout) => ({ ...workout, date }));
    await refreshLastTime(logger);
}

export function openPanel(logger: Logger, kind: 'repeat' | 'pool', entryId: string) {
    const entry = findEntry(logger.getState().workout, entryId);
    if (entry) logger.setState({ panel: { kind, entry }, typing: null });
}
