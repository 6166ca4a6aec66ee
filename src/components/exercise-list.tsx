import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import type { ExerciseBrief } from '@/domain/exercise';
import { describeExercise } from '@/locale/workouts';

import { ListRow } from './layout/list-row';
import { listPadding } from './layout/screen';

interface ExerciseListProps {
    exercises: readonly ExerciseBrief[];
    onPress: (exercise: ExerciseBrief) => void;
    footer?: ReactElement | null;
}

export const ExerciseList = ({ exercises, onPress, footer }: ExerciseListProps) => (
    <FlashList
        data={exercises}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // New search results start at the top, not at whichever row was in view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={listPadding}
        ListFooterComponent={footer}
        renderItem={({ item }) => (
            <ListRow
                label={item.name}
                detail={describeExercise(item)}
                onPress={() => onPress(item)}
            />
        )}
    />
);
