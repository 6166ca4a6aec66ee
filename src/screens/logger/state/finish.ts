import { router } from 'expo-router';

import { now } from '@/device/clock';
import { Refusal } from '@/domain/refusal';
import { finishedVersion, untickedRows } from '@/domain/workout/finish';
import { stopStopwatch } from '@/domain/workout/timers';
import { goBack } from '@/hooks/go-back';
import { t } from '@/locale';
import { finishWorkout } from '@/records/workouts/finish';
import { deleteWorkout } from '@/records/workouts/save';
import { ask, confirmDanger } from '@/stores/overlays';

import { type Logger } from './logger';

/** Leaves the logger without its question about unsaved edits. */
export type Leave = (navigate?: () => void) => void;

const askToCount = (count: number) =>
    ask({
        title: t('logger:unticked.title', { count }),
        message: t('logger:unticked.message'),
        choices: [
            { label: t('logger:unticked.count', { count }), value: true },
            { label: t('logger:unticked.drop', { count }), value: false, kind: 'secondary' },
            { label: t('cancel'), value: null, kind: 'secondary' },
        ],
    });

/** Finish, and also Done for a workout from History. */
export async function finish(logger: Logger, leave: Leave) {
    const { lastTime, typing, problems } = logger.getState();
    // Stopped only in this copy, so that Cancel leaves it running.
    const workout = stopStopwatch(logger.getState().workout, now());
    const problem = typing?.draft && problems[typing.rowId];
    if (problem) throw new Refusal(problem.message);

    const unticked = untickedRows(workout, lastTime, now());
    const shouldCount = unticked.length > 0 && (await askToCount(unticked.length));
    if (shouldCount === null) return;

    const finished = finishedVersion(workout, shouldCount ? unticked : [], now());
    const isEmptied =
        workout.state === 'finished' && finished.entries.length === 0 && workout.entries.length > 0;
    if (isEmptied) return discard(logger, leave);
    const outcome = await logger.diary.write((db) => finishWorkout(db, finished));
    const showsSummary = outcome === 'saved' && workout.state === 'in_progress';
    leave(showsSummary ? () => router.replace(`/summary/${workout.id}`) : goBack);
}

export async function discard(logger: Logger, leave: Leave) {
    const { id, state } = logger.getState().workout;
    const verb = state === 'finished' ? 'delete' : 'discard';
    const isSure = await confirmDanger(
        t(`logger:${verb}.title`),
        t(`logger:${verb}.message`),
        t(`logger:${verb}.confirm`),
    );
    if (!isSure) return;
    await logger.diary.write((db) => deleteWorkout(db, id));
    leave();
}
