import type { ExerciseBrief, Stroke } from '../exercise';
import { toMetres, type DistanceUnit } from '../units';
import { isCompleted, type Entry } from './model';
import { HUMAN_PACES } from './segments';
import { hasPace } from './totals';

interface StandardDistance {
    /** 5 km, or a key of `raceName` in the locale. */
    name: string;
    /** Every distance that counts as this one, such as 3.1 mi for 5 km. */
    metres: number[];
}

const standard = (distance: number, unit: DistanceUnit, ...alsoMetres: number[]) => ({
    name: `${distance} ${unit}`,
    metres: [toMetres(distance, unit), ...alsoMetres],
});

const ON_LAND: StandardDistance[] = [
    standard(400, 'm'),
    standard(800, 'm'),
    standard(1, 'km'),
    standard(1500, 'm'),
    standard(1, 'mi', 1609),
    standard(2, 'km'),
    standard(3, 'km'),
    standard(5, 'km', toMetres(3.1, 'mi')),
    standard(10, 'km', toMetres(6.2, 'mi')),
    standard(15, 'km'),
    standard(10, 'mi'),
    { name: 'halfMarathon', metres: [21_097.5, 21_097, 21_100, toMetres(13.1, 'mi')] },
    { name: 'marathon', metres: [42_195, 42_200, toMetres(26.2, 'mi')] },
];

const IN_THE_POOL: StandardDistance[] = [
    ...[50, 100, 200, 400, 800, 1500].map((metres) => standard(metres, 'm')),
    ...[50, 100, 200, 400, 500, 800, 1000, 1500, 1650].map((yards) => standard(yards, 'yd')),
];

const RACE_STROKES = ['freestyle', 'backstroke', 'breaststroke', 'butterfly', 'medley'] as const;

/** Something that has a best time. */
export interface Race extends StandardDistance {
    /** All runs compete with each other, as do all pool swims; other cardio only with itself. */
    field: 'runs' | 'pool' | (string & {});
    stroke: Stroke | null;
    /** Anything quicker is a slip of the thumb, and would hide every real best. */
    fastestSecPerKm: number;
}

export function racesFor(exercise: ExerciseBrief): Race[] {
    if (exercise.type === 'strength') return [];
    if (exercise.type === 'cardio') {
        const field = exercise.isRun ? 'runs' : exercise.id;
        const fastestSecPerKm = exercise.isRun ? HUMAN_PACES.cardio.fastest : 0;
        return ON_LAND.map((distance) => ({ ...distance, field, stroke: null, fastestSecPerKm }));
    }
    return RACE_STROKES.flatMap((stroke) =>
        IN_THE_POOL.map((distance) => ({
            ...distance,
            field: 'pool',
            stroke,
            fastestSecPerKm: HUMAN_PACES.swim.fastest,
        })),
    );
}

export const timeFloor = (race: Race, distanceM: number) =>
    (race.fastestSecPerKm * distanceM) / 1000;

export interface RaceResult {
    race: Race;
    timeSec: number;
}

/** A workout's fastest whole segment in each race. Derived and open-water rows are no results. */
export function raceResults(entries: readonly Entry[]): RaceResult[] {
    const fastest = new Map<string, RaceResult>();
    for (const { exercise, segments, poolLength } of entries) {
        if (exercise.type === 'swim' && poolLength === null) continue;
        const races = racesFor(exercise);
        for (const row of segments.filter(isCompleted).filter(hasPace)) {
            const race = races.find(
                ({ stroke, metres }) => stroke === row.stroke && metres.includes(row.distanceM),
            );
            if (!race || row.derived || row.timeSec <= timeFloor(race, row.distanceM)) continue;
            const key = [race.field, race.stroke, race.name].join();
            if (row.timeSec < (fastest.get(key)?.timeSec ?? Infinity)) {
                fastest.set(key, { race, timeSec: row.timeSec });
            }
        }
    }
    return [...fastest.values()];
}
