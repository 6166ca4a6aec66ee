import type { ReactElement } from 'react';

import type { ExerciseBrief } from '@/domain/exercise';
import { describeExercise } from '@/locale/workouts';

import { List } from './layout/list';
import { ListRow } from './layout/list-row';

interface ExerciseListProps {
    exercises: readonly ExerciseBrief[];
    onPress: (exercise: ExerciseBrief) => void;
    footer?: ReactElement | null;
}

export const ExerciseList = ({ exercises, onPress, footer }: ExerciseListProps) => (
    <List
        data={exercises}
        keyExtractor={({ id }) => id}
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
