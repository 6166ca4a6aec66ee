import type { Instant, IsoDate } from '../dates';
import type { ExerciseBrief, ExerciseType, SegmentKind, Stroke } from '../exercise';
import type { DistanceUnit, PoolUnit } from '../units';

export interface Load {
    /** The bar or plate; with no implements, the whole load. */
    weightKg: number | null;
    implements: number;
    implementKg: number | null;
}

export interface SetRow extends Load {
    id: string;
    equipmentProfileId: string | null;
    reps: number | null;
    timeSec: number | null;
    rir: number | null;
    isWarmUp: boolean;
    isTimed: boolean;
    completedAt: Instant | null;
}

export interface SegmentRow {
    id: string;
    /** Neighbours with the same block id are the repeats of one block. */
    blockId: string | null;
    kind: SegmentKind;
    stroke: Stroke | null;
    distanceM: number | null;
    distanceUnit: DistanceUnit;
    timeSec: number | null;
    /** Set while the user gives the pace, and `derived` names the value that follows from it. */
    typedPaceSecPerKm: number | null;
    derived: 'distance' | 'time' | null;
    targetPaceSecPerKm: number | null;
    rpe: number | null;
    restSec: number | null;
    sendOffSec: number | null;
    completedAt: Instant | null;
}

export type Row = SetRow | SegmentRow;

/** One exercise within a workout. Strength entries hold sets; the others hold segments. */
export interface Entry {
    id: string;
    exercise: ExerciseBrief;
    repsMin: number | null;
    repsMax: number | null;
    targetTimeSec: number | null;
    restSetSec: number;
    restAfterSec: number;
    /** In `poolUnit`; null on land and in open water. */
    poolLength: number | null;
    poolUnit: PoolUnit;
    sets: SetRow[];
    segments: SegmentRow[];
}

export type Pool = Pick<Entry, 'poolLength' | 'poolUnit'>;

export interface Workout {
    id: string;
    date: IsoDate;
    startedAt: Instant;
    finishedAt: Instant | null;
    programDayId: string | null;
    title: string | null;
    type: ExerciseType;
    state: 'in_progress' | 'finished';
    restStartedAt: Instant | null;
    restEndsAt: Instant | null;
    stopwatchSegmentId: string | null;
    stopwatchStartedAt: Instant | null;
    entries: Entry[];
}

export interface EquipmentProfile {
    id: string;
    name: string;
    implements: number;
    implementKg: number | null;
    barKg: number | null;
}

export const isCompleted = (row: Row) => row.completedAt !== null;

export const isSet = (row: Row): row is SetRow => 'reps' in row;

export const rowsOf = (entry: Entry): readonly Row[] =>
    entry.exercise.type === 'strength' ? entry.sets : entry.segments;

/** A planned row is not a result. */
export const completedPart = (entry: Entry): Entry => ({
    ...entry,
    sets: entry.sets.filter(isCompleted),
    segments: entry.segments.filter(isCompleted),
});
