import type { Db } from '@/db/connection';
import type { LastTime } from '@/domain/workout/entries';
import type { EquipmentProfile, Workout } from '@/domain/workout/model';

import { listProfiles } from '../equipment';
import { readLastTime } from './last-time';
import { readWorkout } from './read';

export interface OpenedWorkout {
    workout: Workout;
    lastTime: LastTime;
    profiles: EquipmentProfile[];
}

/** All that the logger needs, in at most nine statements. */
export async function openWorkout(db: Db, id: string): Promise<OpenedWorkout | null> {
    const workout = await readWorkout(db, id);
    if (!workout) return null;
    const exerciseIds = workout.entries.map(({ exercise }) => exercise.id);
    return {
        workout,
        lastTime: await readLastTime(db, exerciseIds, workout),
        profiles: await listProfiles(db),
    };
}
