import { day, hold, lift, type Template } from './template';

export const STRENGTH_TEMPLATES: Template[] = [
    {
        name: 'Full body',
        kind: 'strength',
        summary: 'Three gym days a week on the big lifts. A good first program.',
        days: [
            day('Day 1: Squat and bench', 'gym', [
                lift('squat', 3, [5, 8]),
                lift('bench-press', 3, [5, 8]),
                lift('barbell-row', 3, [8, 10]),
                hold('plank', 3, 40),
            ]),
            day('Day 2: Deadlift and press', 'gym', [
                lift('deadlift', 3, [3, 5], 180),
                lift('overhead-press', 3, [5, 8]),
                lift('lat-pulldown', 3, [8, 12]),
                lift('reverse-lunge', 2, [8, 12]),
            ]),
            day('Day 3: Squat and incline', 'gym', [
                lift('squat', 3, [5, 8]),
                lift('incline-dumbbell-press', 3, [8, 12]),
                lift('seated-cable-row', 3, [8, 12]),
                lift('leg-curl', 3, [10, 15], 60),
            ]),
        ],
    },
    {
        name: 'Upper/lower',
        kind: 'strength',
        summary: 'Four gym days a week: each half of the body once heavy and once lighter.',
        days: [
            day('Upper, heavy', 'gym', [
                lift('bench-press', 4, [4, 6], 180),
                lift('barbell-row', 4, [6, 8], 120),
                lift('overhead-press', 3, [6, 8], 120),
                lift('chin-up', 3, [5, 10], 120),
                lift('triceps-pushdown', 2, [10, 15], 60),
            ]),
            day('Lower, heavy', 'gym', [
                lift('squat', 4, [4, 6], 180),
                lift('romanian-deadlift', 3, [6, 10], 120),
                lift('leg-extension', 2, [10, 15], 60),
                lift('calf-raise', 3, [10, 15], 60),
                lift('hanging-leg-raise', 3, [8, 12], 60),
            ]),
            day('Upper, light', 'gym', [
                lift('incline-dumbbell-press', 3, [8, 12]),
                lift('lat-pulldown', 3, [8, 12]),
                lift('seated-cable-row', 3, [10, 15]),
                lift('lateral-raise', 3, [12, 20], 60),
                lift('dumbbell-curl', 2, [10, 15], 60),
            ]),
            day('Lower, light', 'gym', [
                lift('deadlift', 2, [4, 6], 180),
                lift('leg-press', 3, [10, 15], 120),
                lift('bulgarian-split-squat', 2, [8, 12]),
                lift('leg-curl', 3, [10, 15], 60),
                hold('side-plank', 2, 30),
            ]),
        ],
    },
    {
        name: 'Home strength',
        kind: 'strength',
        summary: 'Two days to alternate, three times a week, with a pair of dumbbells.',
        days: [
            day('Home A', 'home', [
                lift('goblet-squat', 3, [10, 15]),
                lift('push-up', 3, [6, 15]),
                lift('dumbbell-row', 3, [8, 12], 60),
                lift('glute-bridge', 3, [12, 20], 60),
                hold('plank', 3, 30),
            ]),
            day('Home B', 'home', [
                lift('reverse-lunge', 3, [8, 12]),
                lift('dumbbell-shoulder-press', 3, [8, 12]),
                lift('romanian-deadlift', 3, [10, 15]),
                lift('reverse-fly', 3, [12, 20], 60),
                lift('dead-bug', 3, [8, 12], 60),
            ]),
        ],
    },
];
