import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue } from 'react';
import { FlatList } from 'react-native';

import { Button } from '@/components/buttons/button';
import { Column } from '@/components/layout/stacks';
import { EmptyState } from '@/components/layout/states';
import { SegmentReports } from '@/components/report/segment-reports';
import { t } from '@/locale';
import { pickExercise } from '@/stores/exercise-picker';
import { GUTTER, themedStyles } from '@/theme';

import { useLogger, useLoggerState } from '../state/context';
import { addExercise } from '../state/entries';
import { BlockHeader } from './block-header';
import { EntryActions } from './entry-actions';
import { EntryHeader } from './entry-header';
import { itemsOf, parseItem, type Item } from './items';
import { SegmentRowView } from './segment-row';
import { SetRowView } from './set-row';
import { useActiveRowInView } from './use-active-row-in-view';

const VIEWS = {
    entry: EntryHeader,
    block: BlockHeader,
    set: SetRowView,
    segment: SegmentRowView,
    actions: EntryActions,
};

function renderItem({ item }: { item: Item }) {
    const { kind, id } = parseItem(item);
    const ItemView = VIEWS[kind];
    return <ItemView id={id} />;
}

/** A workout from History opens on how it went. Charts wait until the key has been shown. */
function Review() {
    const styles = useStyles();
    const workout = useDeferredValue(
        useLoggerState(({ workout }) =>
            workout.state === 'finished' && workout.entries.some(({ segments }) => segments.length)
                ? workout
                : null,
        ),
    );
    if (!workout) return null;
    return (
        <Column gap={12} style={styles.padded}>
            <SegmentReports workout={workout} />
        </Column>
    );
}

function AddExercise() {
    const styles = useStyles();
    const logger = useLogger();
    const isEmpty = useLoggerState(({ workout }) => workout.entries.length === 0);
    const action = {
        label: t('addExercise'),
        onPress: () => pickExercise((exercise) => addExercise(logger, exercise)),
    };
    return (
        <Column style={styles.padded}>
            {isEmpty ? (
                <EmptyState
                    title={t('logger:empty.title')}
                    message={t('logger:empty.message')}
                    action={action}
                />
            ) : (
                <Button kind="secondary" icon={Plus} {...action} />
            )}
        </Column>
    );
}

// A FlatList, because recycled cells would hand a focused input to another row.
export function WorkoutList() {
    const styles = useStyles();
    const items = useLoggerState(({ workout }) => itemsOf(workout));
    const scrolling = useActiveRowInView();
    return (
        <FlatList
            {...scrolling}
            data={items}
            renderItem={renderItem}
            keyExtractor={String}
            initialNumToRender={14}
            windowSize={11}
            // Android drops the focus of an input in a clipped cell.
            removeClippedSubviews={false}
            keyboardShouldPersistTaps="always"
            ListHeaderComponent={Review}
            ListFooterComponent={AddExercise}
            style={styles.list}
        />
    );
}

const useStyles = themedStyles((colors) => ({
    list: { flex: 1, backgroundColor: colors.background },
    padded: { padding: GUTTER },
}));
