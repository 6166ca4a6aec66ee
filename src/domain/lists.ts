export const sumOf = <T>(items: readonly T[], amount: (item: T) => number | null) =>
    items.reduce((sum, item) => sum + (amount(item) ?? 0), 0);

/** A list with at least one item. */
export type Run<T> = [T, ...T[]];

/** Hermes has no `Map.groupBy`. */
export function groupBy<T, Key>(items: readonly T[], keyOf: (item: T) => Key): Map<Key, Run<T>> {
    const groups = new Map<Key, Run<T>>();
    for (const item of items) {
        const key = keyOf(item);
        const group = groups.get(key);
        if (group) group.push(item);
        else groups.set(key, [item]);
    }
    return groups;
}

/** Splits a list wherever two neighbours do not belong together. */
export function runsOf<T>(items: readonly T[], together: (a: T, b: T) => boolean): Run<T>[] {
    const runs: Run<T>[] = [];
    for (const item of items) {
        const run = runs.at(-1);
        if (run && together(run[0], item)) run.push(item);
        else runs.push([item]);
    }
    return runs;
}

export const insertAt = <T>(items: readonly T[], index: number, added: readonly T[]) => [
    ...items.slice(0, index),
    ...added,
    ...items.slice(index),
];

/** Moves one item to another index; a move past either end changes nothing. */
export function moveItem<T>(items: readonly T[], from: number, to: number): T[] {
    if (to < 0 || to >= items.length) return [...items];
    const others = items.filter((_, index) => index !== from);
    return insertAt(others, to, items.slice(from, from + 1));
}

export function chunksOf<T>(items: readonly T[], size: number): T[][] {
    return Array.from({ length: Math.ceil(items.length / size) }, (_, chunk) =>
        items.slice(chunk * size, (chunk + 1) * size),
    );
}
