import Fuse from 'fuse.js';

import { nameKey } from './exercise';

// Fuzzy matching slows with the length of the query, and no name needs more.
const LONGEST_QUERY = 32;

/** Builds a search over names that forgives typos, case, accents and punctuation. */
export function createExerciseSearch<T extends { name: string }>(exercises: readonly T[]) {
    // Shortest first, so that among equal matches "Squat" comes before "Goblet squat".
    const keyed = exercises
        .map((exercise) => ({ exercise, key: nameKey(exercise.name) }))
        .sort((a, b) => a.key.length - b.key.length);
    const fuzzy = new Fuse(keyed, { keys: ['key'], threshold: 0.4, ignoreLocation: true });

    return (query: string): readonly T[] => {
        const words = query.split(/\s+/).filter(Boolean).map(nameKey);
        if (words.length === 0) return exercises;
        const exact = keyed.filter(({ key }) => words.every((word) => key.includes(word)));
        const found =
            exact.length > 0
                ? exact
                : fuzzy.search(words.join('').slice(0, LONGEST_QUERY)).map(({ item }) => item);
        return found.map(({ exercise }) => exercise);
    };
}
