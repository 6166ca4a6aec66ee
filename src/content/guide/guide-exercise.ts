import type { ExerciseBrief } from '@/domain/exercise';

type Traits = 'isRun' | 'isTimed' | 'defaultKind' | 'defaultStroke';

/** A built-in exercise. Its id is stored in diaries and backups, so it never changes. */
export interface GuideExercise
    extends Omit<ExerciseBrief, Traits>, Partial<Pick<ExerciseBrief, Traits>> {
    technique: string;
    mistakes: string;
}
