import { day, item, minutes, type Template } from './template';

const kilometres = (id: string, distance: number) => item(id, { distance, distanceUnit: 'km' });

const FIRST_5K_WEEKS = [
    { repeats: 8, runMinutes: 1, walkSec: 90 },
    { repeats: 6, runMinutes: 2, walkSec: 90 },
    { repeats: 5, runMinutes: 3, walkSec: 90 },
    { repeats: 4, runMinutes: 5, walkSec: 120 },
    { repeats: 3, runMinutes: 7, walkSec: 120 },
    { repeats: 2, runMinutes: 12, walkSec: 120 },
    { repeats: 1, runMinutes: 25, walkSec: 0 },
    { repeats: 1, runMinutes: 28, walkSec: 0 },
];

const first5kDays = FIRST_5K_WEEKS.flatMap(({ repeats, runMinutes, walkSec }, week) =>
    [1, 2, 3].map((run) =>
        day(`Week ${week + 1}, run ${run}`, 'outdoor', [
            minutes('warm-up-jog', 5),
            minutes(repeats > 1 ? 'run-walk' : 'easy-run', runMinutes, repeats, walkSec),
        ]),
    ),
);

const TEN_K_WEEKS = [
    { repeats: 6, metres: 400, restSec: 90, tempoMinutes: 15, longKm: 8 },
    { repeats: 8, metres: 400, restSec: 90, tempoMinutes: 18, longKm: 9 },
    { repeats: 5, metres: 800, restSec: 120, tempoMinutes: 20, longKm: 10 },
    { repeats: 6, metres: 400, restSec: 90, tempoMinutes: 15, longKm: 8 },
    { repeats: 5, metres: 1000, restSec: 150, tempoMinutes: 25, longKm: 12 },
    { repeats: 4, metres: 400, restSec: 120, tempoMinutes: 10, longKm: 5 },
];

const warmUp = kilometres('warm-up-jog', 2);
const coolDown = kilometres('cool-down-jog', 1);

const tenKDays = TEN_K_WEEKS.flatMap(({ repeats, metres, restSec, tempoMinutes, longKm }, week) => [
    day(`Week ${week + 1}, intervals`, 'outdoor', [
        warmUp,
        item('interval-run', {
            sets: repeats,
            distance: metres,
            distanceUnit: 'm',
            restSetSec: restSec,
        }),
        coolDown,
    ]),
    day(`Week ${week + 1}, tempo`, 'outdoor', [
        warmUp,
        minutes('tempo-run', tempoMinutes),
        coolDown,
    ]),
    day(`Week ${week + 1}, long run`, 'outdoor', [kilometres('long-run', longKm)]),
]);

export const RUNNING_TEMPLATES: Template[] = [
    {
        name: 'First 5 km',
        kind: 'running',
        summary:
            'Eight weeks of three runs, from one-minute jogs with walks to 5 km without a stop.',
        days: [
            ...first5kDays,
            day('Your 5 km', 'outdoor', [minutes('warm-up-jog', 5), kilometres('run', 5)]),
        ],
    },
    {
        name: 'Faster 10 km',
        kind: 'running',
        summary:
            'Six weeks of intervals, tempo and a long run, for those who can run 8 km already.',
        days: [...tenKDays, day('Your 10 km', 'outdoor', [warmUp, kilometres('run', 10)])],
    },
];
