import { findRow } from '@/domain/workout/edit';
import type { Entry, Row } from '@/domain/workout/model';

import { useLoggerState } from '../state/context';
import type { LoggerState, Typing } from '../state/logger';
import { lastEntry } from '../state/rows';

export interface RowView<R extends Row = Row> {
    row: R;
    index: number;
    isActive: boolean;
    typing: Typing | null;
    problem: LoggerState['problems'][string];
}

export interface RowSource<R extends Row> {
    entry: Entry;
    row: R;
    index: number;
    last: Entry | null;
}

/**
 * Subscribes to one row. The entry is new after every key, so `derive` takes from it only plain
 * values or untouched rows; then a key re-renders no row but its own.
 */
export const useRow = <R extends Row, Derived extends object>(
    id: string,
    derive: (source: RowSource<R>) => Derived,
): (RowView<R> & Derived) | null =>
    useLoggerState((state) => {
        const place = findRow(state.workout, id);
        if (!place) return null;
        const { entry, index } = place;
        const row = place.row as R;
        return {
            row,
            index,
            isActive: state.activeRowId === id,
            typing: state.typing?.rowId === id ? state.typing : null,
            problem: state.problems[id],
            ...derive({ entry, row, index, last: lastEntry(state, entry) }),
        };
    });
