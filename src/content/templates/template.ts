import {
    NO_TARGETS,
    type DayLocation,
    type PlannedItem,
    type Prescription,
    type ProgramDay,
    type ProgramKind,
} from '@/domain/program';

import { guideExercise } from '../guide';

export interface Template {
    name: string;
    kind: ProgramKind;
    summary: string;
    /** Their ids are placeholders; storing a program gives it fresh ones. */
    days: ProgramDay[];
}

export const day = (
    title: string,
    location: DayLocation,
    exercises: PlannedItem[],
): ProgramDay => ({
    id: title,
    title,
    location,
    exercises,
});

export const item = (id: string, prescription: Partial<Prescription>): PlannedItem => ({
    id,
    exercise: guideExercise(id),
    prescription: { ...NO_TARGETS, sets: 1, restSetSec: 0, restAfterSec: 0, ...prescription },
});

export const lift = (
    id: string,
    sets: number,
    [repsMin, repsMax]: [number, number],
    restSetSec = 90,
) => item(id, { sets, repsMin, repsMax, restSetSec, restAfterSec: restSetSec < 90 ? 90 : 180 });

export const hold = (id: string, sets: number, durationSec: number) =>
    item(id, { sets, durationSec, restSetSec: 60, restAfterSec: 60 });

export const minutes = (id: string, length: number, sets = 1, restSetSec = 0) =>
    item(id, { sets, durationSec: length * 60, restSetSec });
