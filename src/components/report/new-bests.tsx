import Trophy from 'lucide-react-native/icons/trophy';

import { formatClock, formatGap } from '@/domain/format';
import { roundTo } from '@/domain/units';
import { raceResults } from '@/domain/workout/bests';
import type { Workout } from '@/domain/workout/model';
import { useRead } from '@/hooks/use-diary';
import { t } from '@/locale';
import { joinFacts, raceName } from '@/locale/workouts';
import { readBests } from '@/records/bests';
import { useColors } from '@/theme';

import { Card } from '../layout/card';
import { Row } from '../layout/stacks';
import { Text } from '../text';

/** The standard distances at which this workout beat every workout before it. */
export function NewBests({ workout }: { workout: Workout }) {
    const colors = useColors();
    const { date, startedAt, entries } = workout;
    const results = raceResults(entries);
    const races = results.map(({ race }) => race);
    const { data: earlier, isPlaceholderData } = useRead(readBests, races, { date, startedAt });
    if (!earlier || isPlaceholderData) return null;

    const lines = results.flatMap(({ race, timeSec }, index) => {
        const best = earlier[index];
        if (best && best.timeSec <= timeSec) return [];
        const gain = best && formatGap(roundTo(timeSec - best.timeSec, 2));
        return [joinFacts([raceName(race), formatClock(timeSec), gain])];
    });
    if (lines.length === 0) return null;

    return (
        <Card isLive>
            <Row>
                <Trophy size={22} color={colors.onAccent} />
                <Text variant="section" color="onAccent">
                    {t('report.newBest')}
                </Text>
            </Row>
            {lines.map((line) => (
                <Text key={line} variant="strong" color="onAccent">
                    {line}
                </Text>
            ))}
        </Card>
    );
}
