import { router } from 'expo-router';

import type { ExerciseBrief, ExerciseType } from '@/domain/exercise';
import { goBack } from '@/hooks/go-back';

interface PickRequest {
    /** Lists only this type; null lists all. */
    type: ExerciseType | null;
    onPick: (exercise: ExerciseBrief) => void;
}

let request: PickRequest | null = null;

/** Opens the exercise picker; `onPick` is not called if the user goes back. */
export function pickExercise(onPick: PickRequest['onPick'], type: ExerciseType | null = null) {
    request = { type, onPick };
    router.navigate('/pick-exercise');
}

/** Null when the picker was reached by a link or a reload, with nobody waiting for its answer. */
export const currentPickRequest = () => request;

export function answerPickRequest(exercise: ExerciseBrief) {
    const answered = request;
    // A second tap while the picker slides away finds no request.
    request = null;
    if (!answered) return;
    goBack();
    answered.onPick(exercise);
}
