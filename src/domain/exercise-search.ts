import Fuse from 'fuse.js';

import { nameKey, type ExerciseBrief } from './exercise';

// Fuzzy matching slows with the length of the query, and no name needs more.
const LONGEST_QUERY = 32;

/** "running" finds Run, and "curls" finds the curls. */
const stemOf = (word: string) =>
    word.replace(/^(.{2,}?)(.)\2?ing$/, '$1$2').replace(/^(.{3,})s$/, '$1');

/** Builds a search over names and muscles that forgives typos, case, accents and punctuation. */
export function createExerciseSearch<T extends ExerciseBrief>(exercises: readonly T[]) {
    // Shortest first, so that among equal matches "Squat" comes before "Goblet squat".
    const keyed = exercises
        .map((exercise) => ({
            exercise,
            key: nameKey(exercise.name),
            muscles: exercise.muscleGroups.join(),
        }))
        .sort((a, b) => a.key.length - b.key.length);
    const fuzzy = new Fuse(keyed, { keys: ['key'], threshold: 0.4, ignoreLocation: true });

    function matches(words: string[]) {
        const withAll = (wanted: string[], inMuscles: boolean) =>
            keyed.filter(({ key, muscles }) =>
                wanted.every((word) => key.includes(word) || (inMuscles && muscles.includes(word))),
            );
        const stems = words.map(stemOf);
        const whole = [...withAll(words, false), ...withAll(stems, false), ...withAll(stems, true)];
        if (whole.length > 0) return whole;
        // In "barbell squat" the last word names the movement.
        const close = fuzzy.search(words.join('').slice(0, LONGEST_QUERY)).map(({ item }) => item);
        return [...withAll(stems.slice(-1), false), ...close];
    }

    return (query: string): readonly T[] => {
        const words = query.split(/\s+/).filter(Boolean).map(nameKey);
        return words.length === 0
            ? exercises
            : [...new Set(matches(words))].map(({ exercise }) => exercise);
    };
}
