import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Plus from 'lucide-react-native/icons/plus';
import Waves from 'lucide-react-native/icons/waves-ladder';

import { Button } from '@/components/buttons/button';
import { Card } from '@/components/layout/card';
import { Column } from '@/components/layout/stacks';
import { Loaded } from '@/components/layout/states';
import { openNewProgramMenu } from '@/components/new-program-menu';
import { openMenu } from '@/components/overlays/menu';
import { Caption, Text } from '@/components/text';
import type { IsoDate } from '@/domain/dates';
import { EXERCISE_TYPES } from '@/domain/exercise';
import { useRead } from '@/hooks/use-diary';
import { useStartWorkout } from '@/hooks/use-start-workout';
import { t } from '@/locale';
import { formatDate, formatMoment } from '@/locale/dates';
import { joinFacts, workoutTitle } from '@/locale/workouts';
import { readNextWorkout } from '@/records/programs/read';
import { readWorkoutInProgress } from '@/records/workouts/read';

import { StartCard } from './start-card';

const TYPE_ICONS = { strength: Dumbbell, cardio: Footprints, swim: Waves };

const NoProgram = () => (
    <Card>
        <Text variant="section">{t('today:noProgram.title')}</Text>
        <Text color="muted">{t('today:noProgram.message')}</Text>
        <Button label={t('today:noProgram.action')} onPress={openNewProgramMenu} />
    </Card>
);

function NextWorkout({ onStart }: { onStart: (dayId: string) => void }) {
    const query = useRead(readNextWorkout);
    return (
        <Loaded query={query}>
            {(next) => {
                if (!next) return <NoProgram />;
                const { programId, programName, day, exerciseCount } = next;
                return day ? (
                    <StartCard
                        title={day.title}
                        detail={joinFacts([
                            programName,
                            t(`location.${day.location}`),
                            t('today:exercises', { count: exerciseCount }),
                        ])}
                        action={t('today:nextWorkout')}
                        onPress={() => onStart(day.id)}
                    />
                ) : (
                    <StartCard
                        title={programName}
                        detail={t('today:noDays.message')}
                        action={t('today:noDays.action')}
                        onPress={() => router.navigate(`/program/${programId}`)}
                    />
                );
            }}
        </Loaded>
    );
}

/** Resume, or else the ways to start a workout on the chosen date. */
export function Training({ date, isPast }: { date: IsoDate; isPast: boolean }) {
    const start = useStartWorkout();
    const { data: inProgress } = useRead(readWorkoutInProgress);

    if (inProgress) {
        return (
            <StartCard
                title={workoutTitle(inProgress)}
                detail={t('today:inProgress', { time: formatMoment(inProgress.startedAt) })}
                action={t('today:resume')}
                onPress={() => router.navigate(`/workout/${inProgress.id}`)}
            />
        );
    }

    const chooseFreeSession = () =>
        openMenu(
            t('today:freeSession'),
            EXERCISE_TYPES.map((type) => ({
                label: t(`type.${type}`),
                detail: t(`today:freeDetail.${type}`),
                icon: TYPE_ICONS[type],
                onPress: () => start({ from: 'free', type }, date),
            })),
        );
    return (
        <Column>
            {isPast && <Caption>{t('today:loggingFor', { date: formatDate(date) })}</Caption>}
            <NextWorkout onStart={(dayId) => start({ from: 'program', dayId }, date)} />
            <Button
                kind="secondary"
                icon={Plus}
                label={t('today:freeSession')}
                onPress={chooseFreeSession}
            />
        </Column>
    );
}
