import { now } from '@/device/clock';
import { cycleUnit, pressKey, type Key } from '@/domain/typing/keys';
import { SPORT_UNITS, WEIGHT_UNITS } from '@/domain/units';
import { findRow, nextPendingRow, replaceRows } from '@/domain/workout/edit';
import {
    distanceText,
    fieldAfter,
    typeInto,
    weightText,
    type Field,
} from '@/domain/workout/fields';
import { isCompleted, isSet, type Row } from '@/domain/workout/model';
import { sportOf } from '@/domain/workout/segments';
import { typedKg } from '@/domain/workout/sets';
import { NO_STOPWATCH } from '@/domain/workout/timers';
import { t } from '@/locale';
import { describeProblem } from '@/locale/problems';
import { useSettings } from '@/stores/settings';

import { edit, type Logger } from './logger';

function typingPlace(logger: Logger) {
    const { typing, workout } = logger.getState();
    const place = findRow(workout, typing?.rowId ?? null);
    return typing && place ? { typing, place } : null;
}

export function focusField(logger: Logger, rowId: string, field: Field) {
    const { typing } = logger.getState();
    if (typing?.rowId === rowId && typing.field === field) return;
    logger.setState({ activeRowId: rowId, typing: { rowId, field, draft: null } });
}

const replacesMeasuredDistance = (before: Row, after: Row) =>
    !isSet(before) &&
    !isSet(after) &&
    Boolean(before.distanceM) &&
    !before.derived &&
    after.derived === 'distance';

/** Saves what the text means. A wrong value puts the row back as it was before the first key. */
export function typeText(logger: Logger, text: string) {
    const current = typingPlace(logger);
    if (!current) return;
    const { typing, place } = current;
    const { rowId, field } = typing;
    const base = typing.draft?.base ?? place.row;
    const typed = typeInto({ ...place, row: base }, field, text, useSettings.getState(), now());
    const problem = typed.ok ? undefined : { field, message: describeProblem(typed.problem) };

    const { workout, problems } = logger.getState();
    const row = typed.ok ? typed.row : base;
    const takesOverTiming = typed.ok && field === 'time' && workout.stopwatchSegmentId === rowId;
    const undo = replacesMeasuredDistance(base, row)
        ? {
              message: t('logger:derived.distance'),
              workout: replaceRows(workout, [base]),
              activeRowId: rowId,
          }
        : null;

    edit(logger, () => ({ ...replaceRows(workout, [row]), ...(takesOverTiming && NO_STOPWATCH) }), {
        typing: { rowId, field, draft: { text, base } },
        problems: { ...problems, [rowId]: problem },
        undo,
    });
}

export const typeKey = (logger: Logger, key: Key) =>
    typeText(logger, pressKey(logger.getState().typing?.draft?.text ?? '', key));

export function switchUnit(logger: Logger) {
    const current = typingPlace(logger);
    if (!current) return;
    const { typing, place } = current;
    const settings = useSettings.getState();
    const { row, entry } = place;
    const { saved, units, unit } = isSet(row)
        ? {
              saved: weightText(typedKg(row), settings),
              units: WEIGHT_UNITS,
              unit: settings.weightUnit,
          }
        : { saved: distanceText(row), units: SPORT_UNITS[sportOf(entry)], unit: row.distanceUnit };
    typeText(logger, cycleUnit(typing.draft?.text ?? saved, units, unit));
}

/** Leaving a field shows its value in the saved form, but keeps the keypad where it is. */
export function settleField(logger: Logger, rowId: string, field: Field) {
    const { typing, problems } = logger.getState();
    if (typing?.rowId !== rowId || typing.field !== field || problems[rowId]) return;
    logger.setState({ typing: { ...typing, draft: null } });
}

/** Hides the keypad and makes the next row still to do the active one. */
export function moveOn(logger: Logger) {
    const { workout, activeRowId } = logger.getState();
    logger.setState({
        typing: null,
        activeRowId: nextPendingRow(workout, activeRowId)?.id ?? activeRowId,
    });
}

/** Hides the keypad, and moves on only from a segment that has its time. */
export function stopTyping(logger: Logger) {
    const { workout, activeRowId } = logger.getState();
    const row = findRow(workout, activeRowId)?.row;
    if (row && isCompleted(row) && !isSet(row) && row.timeSec !== null) moveOn(logger);
    else logger.setState({ typing: null });
}

export function focusNextField(logger: Logger) {
    const current = typingPlace(logger);
    if (!current) return;
    const { typing, place } = current;
    if (typing.draft && logger.getState().problems[typing.rowId]) return;
    const next = fieldAfter(logger.getState().workout, place, typing.field);
    if (next) focusField(logger, next.rowId, next.field);
    else stopTyping(logger);
}
