import { router } from 'expo-router';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Replace from 'lucide-react-native/icons/replace';
import Trash from 'lucide-react-native/icons/trash';
import { Platform, type ViewStyle } from 'react-native';

import { IconButton } from '@/components/buttons/button';
import { OptionsButton } from '@/components/buttons/options-button';
import { ListRow } from '@/components/layout/list-row';
import { Column, Row } from '@/components/layout/stacks';
import { openMenu } from '@/components/overlays/menu';
import { moveItems } from '@/components/overlays/move-items';
import { moveItem } from '@/domain/lists';
import type { PlannedItem } from '@/domain/program';
import { changeExercises, changeItem, replaceExercise } from '@/domain/program-edit';
import { pickPlannedItem } from '@/hooks/pick-planned-item';
import { t } from '@/locale';
import { describePlanned } from '@/locale/programs';
import { showError } from '@/stores/overlays';
import { RADIUS, themedStyles } from '@/theme';

import type { DayProps } from './day-heading';

// A drag that starts after the finger has lifted stays armed, and the next scroll would reorder.
// So a browser starts it with no delay, and a phone only while the handle is held.
const dragHandle = (onDrag: () => void) =>
    Platform.OS === 'web'
        ? { onPressIn: onDrag, delayPressIn: 0, style: { touchAction: 'none' } as ViewStyle }
        : { onLongPress: onDrag, delayLongPress: 120 };

interface ItemRowProps extends DayProps {
    item: PlannedItem;
    isDragged: boolean;
    onDrag: () => void;
}

export function ItemRow({ program, day, item, edit, isDragged, onDrag }: ItemRowProps) {
    const styles = useStyles();
    const { name } = item.exercise;
    const index = day.exercises.findIndex(({ id }) => id === item.id);
    const editList = (change: (items: PlannedItem[]) => PlannedItem[]) =>
        edit((stored) => changeExercises(stored, day.id, change));
    const replace = (chosen: PlannedItem) =>
        edit((stored) => changeItem(stored, day.id, replaceExercise(item, chosen))).catch(
            showError,
        );

    const openOptions = () =>
        openMenu(name, [
            { label: t('replace'), icon: Replace, onPress: () => pickPlannedItem(replace) },
            ...moveItems(
                (step) => index + step in day.exercises,
                (step) => editList((items) => moveItem(items, index, index + step)),
            ),
            {
                label: t('remove'),
                icon: Trash,
                isDanger: true,
                onPress: () => editList((items) => items.filter(({ id }) => id !== item.id)),
            },
        ]);
    const params = { id: program.id, dayId: day.id, itemId: item.id };

    return (
        <Row gap={0} testID="planned" style={[styles.row, isDragged && styles.dragged]}>
            <IconButton
                kind="plain"
                icon={GripVertical}
                label={t('programs:item.drag', { name })}
                {...dragHandle(onDrag)}
            />
            <Column fills>
                <ListRow
                    label={name}
                    detail={describePlanned(item)}
                    trailing={null}
                    onPress={() => router.navigate({ pathname: '/program/exercise', params })}
                />
            </Column>
            <OptionsButton name={name} onPress={openOptions} />
        </Row>
    );
}

const useStyles = themedStyles((colors) => ({
    row: { marginBottom: 4, borderRadius: RADIUS.field, backgroundColor: colors.card },
    dragged: { backgroundColor: colors.control },
}));
