// The guide is model-written, and the app says so wherever it shows the text.
import { CARDIO } from './cardio';
import { CORE } from './core';
import type { GuideExercise } from './guide-exercise';
import { LEGS } from './legs';
import { PULL } from './pull';
import { PUSH } from './push';
import { SWIMS } from './swims';

/** A hash of the guide, which a test keeps current, so that existing diaries get new text. */
export const GUIDE_REVISION = '1cf8a24a';

export const GUIDE: readonly GuideExercise[] = [
    ...LEGS,
    ...PUSH,
    ...PULL,
    ...CORE,
    ...CARDIO,
    ...SWIMS,
];

/** What a free cardio or swim session opens with. */
export const FREE_SESSION_EXERCISE = { cardio: 'run', swim: 'swim' } as const;

export function guideExercise(id: string): GuideExercise {
    const exercise = GUIDE.find((known) => known.id === id);
    if (!exercise) throw new Error(`The guide has no exercise "${id}".`);
    return exercise;
}
