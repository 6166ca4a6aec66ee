import { Card } from '@/components/layout/card';
import { Column, Row } from '@/components/layout/stacks';
import { Caption, Text } from '@/components/text';
import type { ExerciseBrief } from '@/domain/exercise';
import { formatClock } from '@/domain/format';
import { racesFor } from '@/domain/workout/bests';
import { useRead } from '@/hooks/use-diary';
import { t } from '@/locale';
import { formatDate } from '@/locale/dates';
import { raceName } from '@/locale/workouts';
import { readBests } from '@/records/bests';

export function BestTimes({ exercise }: { exercise: ExerciseBrief }) {
    const bests = useRead(readBests, racesFor(exercise)).data?.filter((best) => best !== null);
    if (!bests?.length) return null;
    const field = exercise.type === 'swim' ? 'pool' : exercise.isRun ? 'runs' : 'own';
    return (
        <Card>
            <Text role="heading" variant="strong">
                {t(`guide:bests.${field}`)}
            </Text>
            {bests.map(({ race, timeSec, date }) => (
                <Row key={raceName(race)} accessible>
                    <Column gap={0} fills>
                        <Text>{raceName(race)}</Text>
                        <Caption>{formatDate(date)}</Caption>
                    </Column>
                    <Text variant="strong">{formatClock(timeSec)}</Text>
                </Row>
            ))}
        </Card>
    );
}
