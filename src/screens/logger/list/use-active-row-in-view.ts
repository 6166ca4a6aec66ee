import { useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';

import { useLogger } from '../state/context';
import type { Logger } from '../state/logger';
import { itemsOf, type Item } from './items';

const RETRY_MS = 50;

function centreActiveRow(logger: Logger, list: FlatList<Item> | null) {
    const { workout, activeRowId } = logger.getState();
    const rendered = list?.props.data?.length ?? 0;
    const index = itemsOf(workout).findIndex(
        (item) => item === `set:${activeRowId}` || item === `segment:${activeRowId}`,
    );
    if (index >= 0 && index < rendered) {
        list?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    }
}

/** Props that keep the active row in view as it moves on, and as the keypad or a timer opens. */
export function useActiveRowInView() {
    const logger = useLogger();
    const ref = useRef<FlatList<Item>>(null);
    const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

    useEffect(() => {
        const unsubscribe = logger.subscribe((state, before) => {
            if (state.activeRowId === before.activeRowId) return;
            clearTimeout(timer.current);
            // A new row can be scrolled to only after it has been laid out.
            timer.current = setTimeout(() => centreActiveRow(logger, ref.current), RETRY_MS);
        });
        return () => {
            unsubscribe();
            clearTimeout(timer.current);
        };
    }, [logger]);

    function onScrollToIndexFailed(failure: { index: number; averageItemLength: number }) {
        const offset = failure.index * failure.averageItemLength;
        ref.current?.scrollToOffset({ offset, animated: false });
        clearTimeout(timer.current);
        timer.current = setTimeout(() => centreActiveRow(logger, ref.current), RETRY_MS);
    }

    return { ref, onScrollToIndexFailed, onLayout: () => centreActiveRow(logger, ref.current) };
}
