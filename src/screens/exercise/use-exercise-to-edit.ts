import { useLocalSearchParams } from 'expo-router';

import { useReadOnce } from '@/hooks/use-diary';
import { readExercise } from '@/records/exercises';

/** The exercise that a form's route names; null where it names none. */
export function useExerciseToEdit() {
    const { id = '' } = useLocalSearchParams<{ id?: string }>();
    return useReadOnce(readExercise, id);
}
