import { groupsOf } from '@/domain/workout/blocks';
import type { Entry, Workout } from '@/domain/workout/model';

export type ItemKind = 'entry' | 'block' | 'set' | 'segment' | 'actions';

/** Items are strings, so that the list re-renders only when the workout's structure changes. */
export type Item = `${ItemKind}:${string}`;

const entryItems = ({ id, sets, segments }: Entry): Item[] => [
    `entry:${id}`,
    ...sets.map((set): Item => `set:${set.id}`),
    ...groupsOf(segments).flatMap((group): Item[] => {
        const rows = group.map((segment): Item => `segment:${segment.id}`);
        return group.length > 1 ? [`block:${group[0].id}`, ...rows] : rows;
    }),
    `actions:${id}`,
];

export const itemsOf = (workout: Workout) => workout.entries.flatMap(entryItems);

export function parseItem(item: Item) {
    const colon = item.indexOf(':');
    return { kind: item.slice(0, colon) as ItemKind, id: item.slice(colon + 1) };
}
