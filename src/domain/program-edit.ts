import type { PlannedItem, Program, ProgramDay, ProgramKind } from './program';

/** Gives a program other days. The pointer stays on its day or, if that is gone, the one after. */
export function withDays(program: Program, days: ProgramDay[]): Program {
    const { days: before, nextDayIndex } = program;
    const upcoming = [...before.slice(nextDayIndex), ...before.slice(0, nextDayIndex)];
    const newIndexes = upcoming.map((day) => days.findIndex(({ id }) => id === day.id));
    return { ...program, days, nextDayIndex: newIndexes.find((index) => index >= 0) ?? 0 };
}

export const changeDay = (program: Program, id: string, change: (day: ProgramDay) => ProgramDay) =>
    withDays(
        program,
        program.days.map((day) => (day.id === id ? change(day) : day)),
    );

/** A program's kind follows from its exercises; an empty one keeps the kind that it had. */
export function kindOf({ days, kind }: Pick<Program, 'days' | 'kind'>): ProgramKind {
    const types = new Set(days.flatMap((day) => day.exercises.map((item) => item.exercise.type)));
    if (types.size === 0) return kind;
    if (types.size > 1 || types.has('swim')) return 'mixed';
    return types.has('cardio') ? 'running' : 'strength';
}

export function changeExercises(
    program: Program,
    dayId: string,
    change: (exercises: PlannedItem[]) => PlannedItem[],
): Program {
    const changed = changeDay(program, dayId, (day) => ({
        ...day,
        exercises: change(day.exercises),
    }));
    return { ...changed, kind: kindOf(changed) };
}

export const changeItem = (program: Program, dayId: string, item: PlannedItem) =>
    changeExercises(program, dayId, (items) =>
        items.map((old) => (old.id === item.id ? item : old)),
    );

/** Swaps the exercise, and keeps the targets where they still make sense. */
export function replaceExercise(old: PlannedItem, chosen: PlannedItem): PlannedItem {
    const [from, to] = [old.exercise, chosen.exercise];
    const fits = from.type === to.type && from.isTimed === to.isTimed;
    return { ...chosen, id: old.id, prescription: (fits ? old : chosen).prescription };
}
