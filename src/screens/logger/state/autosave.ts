import type { Diary } from '@/db/diary';
import type { Workout } from '@/domain/workout/model';
import { saveWorkout } from '@/records/workouts/save';

/**
 * Gives a function that stores the latest workout. Edits made while a save waits its turn share
 * that save, and whatever a failed save missed goes out with the next one.
 */
export function createAutosave(
    diary: Diary,
    latest: () => Workout,
    report: (error: unknown) => void,
): () => void {
    let stored = latest();
    let waitingSave: object | null = null;

    return async () => {
        if (waitingSave) return;
        const thisSave = (waitingSave = {});
        try {
            stored = await diary.write(async (db) => {
                waitingSave = null;
                const workout = latest();
                await saveWorkout(db, stored, workout);
                return workout;
            });
            report(null);
        } catch (error) {
            // The transaction may have failed to begin.
            if (waitingSave === thisSave) waitingSave = null;
            report(error);
        }
    };
}
