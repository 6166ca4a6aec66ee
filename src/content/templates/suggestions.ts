import type { DayLocation, PlannedItem, ProgramDay } from '@/domain/program';

import { guideExercise } from '../guide';
import { day, hold, item, lift, minutes } from './template';

export const GOALS = ['strength', 'muscle', 'running', 'fitness'] as const;
export type Goal = (typeof GOALS)[number];

const LIFTS: Record<DayLocation, Record<'upper' | 'lower', [string[], string[]]>> = {
    gym: {
        upper: [
            ['bench-press', 'barbell-row', 'lateral-raise', 'dumbbell-curl'],
            ['overhead-press', 'lat-pulldown', 'incline-dumbbell-press', 'face-pull'],
        ],
        lower: [
            ['squat', 'leg-curl', 'calf-raise', 'plank'],
            ['deadlift', 'leg-press', 'reverse-lunge', 'side-plank'],
        ],
    },
    home: {
        upper: [
            ['push-up', 'dumbbell-row', 'lateral-raise', 'hammer-curl'],
            ['dumbbell-shoulder-press', 'band-row', 'dumbbell-floor-press', 'reverse-fly'],
        ],
        lower: [
            ['goblet-squat', 'glute-bridge', 'calf-raise', 'plank'],
            ['romanian-deadlift', 'bulgarian-split-squat', 'dead-bug', 'side-plank'],
        ],
    },
    outdoor: {
        upper: [
            ['push-up', 'inverted-row', 'pike-push-up', 'dead-hang'],
            ['dip', 'chin-up', 'incline-push-up', 'hollow-hold'],
        ],
        lower: [
            ['bulgarian-split-squat', 'glute-bridge', 'calf-raise', 'plank'],
            ['step-up', 'single-leg-deadlift', 'hanging-leg-raise', 'side-plank'],
        ],
    },
};

/** Heavy, low reps need a barbell, and suit only a day's first lift of each half. */
const liftsFor = (goal: Goal, location: DayLocation, ids: string[]) =>
    ids.map((id, index) => {
        if (guideExercise(id).isTimed) return hold(id, 3, 30);
        if (goal === 'strength' && location === 'gym' && index === 0)
            return lift(id, 4, [4, 6], 180);
        return goal === 'fitness' ? lift(id, 2, [10, 15], 60) : lift(id, 3, [8, 12]);
    });

function strengthDay(goal: Goal, location: DayLocation, index: number, count: number): ProgramDay {
    const { upper, lower } = LIFTS[location];
    const variant = (turn: number) => (turn % 2 === 0 ? 0 : 1);
    const lifts = (ids: string[]) => liftsFor(goal, location, ids);
    const finisher = goal === 'fitness' ? [minutes('easy-run', 15)] : [];

    if (count <= 3) {
        const halves = [lower, upper].flatMap((half) => lifts(half[variant(index)].slice(0, 2)));
        return day(`Full body ${index + 1}`, location, [...halves, ...finisher]);
    }
    const round = Math.floor(index / 2);
    const [name, half] = index % 2 === 0 ? ['Upper', upper] : ['Lower', lower];
    return day(`${name} ${round + 1}`, location, [...lifts(half[variant(round)]), ...finisher]);
}

function runningDay(location: DayLocation, index: number, count: number): ProgramDay {
    const around = (main: PlannedItem) => [
        minutes('warm-up-jog', 10),
        main,
        minutes('cool-down-jog', 5),
    ];
    if (index === count - 1) return day('Long run', location, [minutes('long-run', 50)]);
    if (index === 1) {
        const repeats = item('interval-run', {
            sets: 6,
            distance: 400,
            distanceUnit: 'm',
            restSetSec: 90,
        });
        return day('Intervals', location, around(repeats));
    }
    if (index === 3) return day('Tempo', location, around(minutes('tempo-run', 15)));
    const easy = location === 'outdoor' ? 'easy-run' : 'treadmill-run';
    return day(`Easy run ${index / 2 + 1}`, location, [minutes(easy, 30)]);
}

/** The days that the builder guide offers as a start. */
export const suggestDays = (goal: Goal, count: number, location: DayLocation): ProgramDay[] =>
    Array.from({ length: count }, (_, index) =>
        goal === 'running'
            ? runningDay(location, index, count)
            : strengthDay(goal, location, index, count),
    );
