import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';

import { IconButton } from '@/components/buttons/button';
import { Card, Section } from '@/components/layout/card';
import { Screen } from '@/components/layout/screen';
import { fill, Row } from '@/components/layout/stacks';
import { LoadedScreen } from '@/components/layout/states';
import { Caption, Text } from '@/components/text';
import { useRead } from '@/hooks/use-diary';
import { t } from '@/locale';
import { describeExercise, joinFacts } from '@/locale/workouts';
import { readExercise, type Exercise } from '@/records/exercises';

import { BestTimes } from './best-times';
import { DistanceCharts, LiftCharts } from './charts';
import { RecentHistory, Recommendation } from './history';
import { Notes } from './notes';
import { VideoSection } from './video';

function HowTo({ exercise: { technique, mistakes, isCustom } }: { exercise: Exercise }) {
    const mistakeLines = mistakes.split('\n').filter((line) => line.trim() !== '');
    if (!technique && mistakeLines.length === 0) return null;
    return (
        <Card style={{ gap: 20 }}>
            {technique !== '' && (
                <Section title={t('guide:technique')}>
                    <Text>{technique}</Text>
                </Section>
            )}
            {mistakeLines.length > 0 && (
                <Section title={t('guide:mistakes')}>
                    {mistakeLines.map((line, index) => (
                        <Row key={index} style={{ alignItems: 'flex-start' }}>
                            <Text aria-hidden>•</Text>
                            <Text style={fill}>{line}</Text>
                        </Row>
                    ))}
                </Section>
            )}
            {!isCustom && <Caption>{t('guide:modelWritten')}</Caption>}
        </Card>
    );
}

function ExerciseCard({ exercise }: { exercise: Exercise }) {
    const { id, name, type, isCustom } = exercise;
    const edit = () => router.navigate({ pathname: '/exercise/edit', params: { id } });
    return (
        <Screen
            title={name}
            actions={
                isCustom && <IconButton icon={Pencil} label={t('guide:edit')} onPress={edit} />
            }
        >
            <Caption>
                {joinFacts([describeExercise(exercise), isCustom && t('guide:custom')])}
            </Caption>
            {type === 'strength' && <Recommendation exerciseId={id} />}
            <HowTo exercise={exercise} />
            {type === 'strength' ? (
                <LiftCharts exerciseId={id} />
            ) : (
                <>
                    <DistanceCharts exerciseId={id} sport={type} />
                    <BestTimes exercise={exercise} />
                </>
            )}
            <RecentHistory exerciseId={id} />
            <Notes key={id} exercise={exercise} />
            <VideoSection exercise={exercise} />
            <Caption>{t('notMedical')}</Caption>
        </Screen>
    );
}

export function ExerciseScreen() {
    const { id } = useLocalSearchParams<{ id: string }>();
    const query = useRead(readExercise, id);
    return (
        <LoadedScreen query={query}>
            {(exercise) => <ExerciseCard exercise={exercise} />}
        </LoadedScreen>
    );
}
