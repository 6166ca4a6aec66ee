import type { GuideExercise } from './guide-exercise';

/** What a free cardio or swim session opens with. */
export const FREE_SESSION_EXERCISE = { cardio: 'run', swim: 'swim' } as const;

export const GUIDE: readonly GuideExercise[] = [
    {
        id: 'squat',
        name: 'Squat',
        type: 'strength',
        muscleGroups: ['quads', 'glutes'],
        technique:
            'Rest the bar on your upper back and brace. Sit down between your heels until your hips reach knee height, then drive up.',
        mistakes: 'Heels lifting. Knees falling inwards. Hips rising before the chest.',
    },
    {
        id: 'bench-press',
        name: 'Bench press',
        type: 'strength',
        muscleGroups: ['chest', 'triceps'],
        technique:
            'Pull your shoulder blades together and plant your feet. Lower the bar to your breastbone, then press it back over your shoulders.',
        mistakes: 'Bouncing the bar. Elbows flared straight out. Hips leaving the bench.',
    },
    {
        id: 'plank',
        name: 'Plank',
        type: 'strength',
        isTimed: true,
        muscleGroups: ['core'],
        technique: 'On forearms and toes, hold one line from head to heels and keep breathing.',
        mistakes: 'Hips sagging. Holding the breath.',
    },
    {
        id: 'run',
        name: 'Run',
        type: 'cardio',
        isRun: true,
        muscleGroups: ['quads', 'calves'],
        technique: 'Run tall with loose shoulders and short, quick steps that land under you.',
        mistakes: 'Starting too fast. Reaching ahead with the heel.',
    },
    {
        id: 'swim',
        name: 'Swim',
        type: 'swim',
        defaultStroke: 'freestyle',
        muscleGroups: ['fullBody'],
        technique:
            'Lie long and level, breathe out under water and leave each wall in a streamline.',
        mistakes: 'Holding the breath. Lifting the head so that the legs sink.',
    },
];
