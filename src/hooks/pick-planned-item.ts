import { newId } from '@/device/id';
import { defaultPrescription, type PlannedItem } from '@/domain/program';
import { pickExercise } from '@/stores/exercise-picker';
import { useSettings } from '@/stores/settings';

/** Opens the exercise picker, and hands over the choice with sets and rests to start from. */
export const pickPlannedItem = (onPick: (item: PlannedItem) => void) =>
    pickExercise((exercise) =>
        onPick({
            id: newId(),
            exercise,
            prescription: defaultPrescription(exercise, useSettings.getState()),
        }),
    );
