import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';

import { Button, IconButton } from '@/components/buttons/button';
import { Card } from '@/components/layout/card';
import { Column, Row } from '@/components/layout/stacks';
import { Caption, Text } from '@/components/text';
import type { PlannedItem, ProgramDay } from '@/domain/program';
import { pickPlannedItem } from '@/hooks/pick-planned-item';
import { t } from '@/locale';
import { describePlanned } from '@/locale/programs';

interface BuilderDaysProps {
    days: ProgramDay[];
    onChange: (days: ProgramDay[]) => void;
}

export function BuilderDays({ days, onChange }: BuilderDaysProps) {
    const setExercises = (changed: ProgramDay, exercises: PlannedItem[]) =>
        onChange(days.map((day) => (day === changed ? { ...day, exercises } : day)));

    return days.map((day) => (
        <Card key={day.id}>
            <Text variant="section">{day.title}</Text>
            {day.exercises.map((item) => (
                <Row key={item.id}>
                    <Column gap={2} fills>
                        <Text variant="strong">{item.exercise.name}</Text>
                        <Caption>{describePlanned(item)}</Caption>
                    </Column>
                    <IconButton
                        kind="plain"
                        icon={X}
                        label={t('programs:builder.exercises.remove', { name: item.exercise.name })}
                        onPress={() =>
                            setExercises(
                                day,
                                day.exercises.filter((kept) => kept !== item),
                            )
                        }
                    />
                </Row>
            ))}
            <Button
                kind="secondary"
                isCompact
                icon={Plus}
                label={t('addExercise')}
                onPress={() =>
                    pickPlannedItem((item) => setExercises(day, [...day.exercises, item]))
                }
            />
        </Card>
    ));
}
