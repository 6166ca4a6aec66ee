import { StyleSheet } from 'react-native';

import { daysIn, weekOf, type IsoDate } from '@/domain/dates';
import { useToday } from '@/hooks/use-clock';
import { useRead } from '@/hooks/use-diary';
import { formatWeekday } from '@/locale/dates';
import { listTrainedDates } from '@/records/workouts/read';
import { useSettings } from '@/stores/settings';

import { Column, Row } from '../layout/stacks';
import { Text } from '../text';
import { DayCircle } from './day-circle';

export function WeekStrip({ date, onChange }: { date: IsoDate; onChange: (to: IsoDate) => void }) {
    const today = useToday();
    const weekStart = useSettings((settings) => settings.weekStart);
    const week = weekOf(date, weekStart);
    const { data: trained = [] } = useRead(listTrainedDates, week);
    return (
        <Row gap={0} style={styles.strip}>
            {daysIn(week).map((day) => (
                <Column key={day} gap={4} fills style={styles.day}>
                    <Text aria-hidden variant="label" color={day === date ? 'text' : 'muted'}>
                        {formatWeekday(day)}
                    </Text>
                    <DayCircle
                        date={day}
                        isTrained={trained.includes(day)}
                        isToday={day === today}
                        isChosen={day === date}
                        onPress={onChange}
                    />
                </Column>
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({
    // Reaches into the gutter, so that seven 44-point targets fit a 320-point screen.
    strip: { marginHorizontal: -10 },
    day: { alignItems: 'center' },
});
