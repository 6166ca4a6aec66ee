import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Replace from 'lucide-react-native/icons/replace';
import Trash from 'lucide-react-native/icons/trash';

import { Menu } from '@/components/overlays/menu';
import { moveItems } from '@/components/overlays/move-items';
import { RestSteppers } from '@/components/rest-steppers';
import { moveEntry } from '@/domain/workout/edit';
import { t } from '@/locale';
import { pickExercise } from '@/stores/exercise-picker';

import { useLogger, useLoggerState } from '../state/context';
import { removeEntry, replaceExercise } from '../state/entries';
import { edit, editEntry } from '../state/logger';
import { EquipmentChoice } from './equipment-choice';

export function EntrySheet({ id }: { id: string }) {
    const logger = useLogger();
    const entries = useLoggerState(({ workout }) => workout.entries);
    const index = entries.findIndex((entry) => entry.id === id);
    const entry = entries[index];
    if (!entry) return null;
    const { exercise } = entry;

    return (
        <>
            {exercise.type === 'strength' && (
                <>
                    <RestSteppers
                        rests={entry}
                        onChange={(rests) => editEntry(logger, id, () => ({ ...entry, ...rests }))}
                    />
                    <EquipmentChoice entry={entry} />
                </>
            )}
            <Menu
                items={[
                    {
                        label: t('logger:openGuide'),
                        icon: BookOpen,
                        onPress: () => router.navigate(`/exercise/${exercise.id}`),
                    },
                    {
                        label: t('replace'),
                        icon: Replace,
                        onPress: () =>
                            pickExercise(
                                (other) => replaceExercise(logger, id, other),
                                exercise.type,
                            ),
                    },
                    ...moveItems(
                        (step) => index + step in entries,
                        (step) => edit(logger, (workout) => moveEntry(workout, id, step)),
                    ),
                    {
                        label: t('remove'),
                        icon: Trash,
                        isDanger: true,
                        onPress: () => removeEntry(logger, entry),
                    },
                ]}
            />
        </>
    );
}
