import type { PlannedItem, ProgramDay } from '@/domain/program';

/** The editor is one list, so that an exercise can be dragged into another day too. */
export type Line =
    | { kind: 'day' | 'add'; key: string; day: ProgramDay }
    | { kind: 'item'; key: string; day: ProgramDay; item: PlannedItem };

export const linesOf = (days: ProgramDay[]): Line[] =>
    days.flatMap((day): Line[] => [
        { kind: 'day', key: day.id, day },
        ...day.exercises.map((item): Line => ({ kind: 'item', key: item.id, day, item })),
        { kind: 'add', key: `add-${day.id}`, day },
    ]);

/** Each exercise joins the day whose heading is above it; one dropped at the top joins the first. */
export function daysOf(lines: Line[]): ProgramDay[] {
    const days = lines.flatMap(({ kind, day }): ProgramDay[] =>
        kind === 'day' ? [{ ...day, exercises: [] }] : [],
    );
    let headings = 0;
    for (const line of lines) {
        if (line.kind === 'day') headings += 1;
        if (line.kind === 'item') days[Math.max(0, headings - 1)]?.exercises.push(line.item);
    }
    return days;
}
