import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';

import { OptionsButton } from '@/components/buttons/options-button';
import { Badge } from '@/components/layout/card';
import { Column, Row } from '@/components/layout/stacks';
import { openMenu } from '@/components/overlays/menu';
import { moveItems } from '@/components/overlays/move-items';
import { Caption, Text } from '@/components/text';
import { moveItem } from '@/domain/lists';
import type { Program, ProgramDay } from '@/domain/program';
import { withDays } from '@/domain/program-edit';
import { t } from '@/locale';
import { confirmDanger } from '@/stores/overlays';

import type { EditProgram } from './use-program';

export interface DayProps {
    program: Program;
    day: ProgramDay;
    edit: EditProgram;
}

export function DayHeading({ program, day, edit }: DayProps) {
    const index = program.days.findIndex(({ id }) => id === day.id);
    const isNext = index === program.nextDayIndex;

    async function remove() {
        const title = t('programs:day.confirmRemove.title', { name: day.title });
        if (!(await confirmDanger(title, t('programs:day.confirmRemove.message'), t('remove'))))
            return;
        await edit((stored) =>
            withDays(
                stored,
                stored.days.filter(({ id }) => id !== day.id),
            ),
        );
    }

    const openOptions = () =>
        openMenu(day.title, [
            {
                label: t('programs:day.edit'),
                icon: Pencil,
                onPress: () =>
                    router.navigate({
                        pathname: '/program/day',
                        params: { id: program.id, dayId: day.id },
                    }),
            },
            !isNext && {
                label: t('programs:day.makeNext'),
                icon: SkipForward,
                onPress: () => edit((stored) => ({ ...stored, nextDayIndex: index })),
            },
            ...moveItems(
                (step) => index + step in program.days,
                (step) =>
                    edit((stored) => withDays(stored, moveItem(stored.days, index, index + step))),
            ),
            { label: t('remove'), icon: Trash, isDanger: true, onPress: remove },
        ]);

    return (
        <Row style={styles.heading}>
            <Column gap={2} fills>
                <Text variant="section">{day.title}</Text>
                <Caption>{t(`location.${day.location}`)}</Caption>
            </Column>
            {isNext && <Badge label={t('programs:day.next')} />}
            <OptionsButton name={day.title} onPress={openOptions} />
        </Row>
    );
}

const styles = StyleSheet.create({ heading: { paddingBottom: 8 } });
