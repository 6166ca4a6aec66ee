import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';

import { Button, IconButton } from '@/components/buttons/button';
import { listPadding, Screen } from '@/components/layout/screen';
import { fill } from '@/components/layout/stacks';
import { EmptyState, LoadedScreen } from '@/components/layout/states';
import type { Program } from '@/domain/program';
import { changeExercises, withDays } from '@/domain/program-edit';
import { pickPlannedItem } from '@/hooks/pick-planned-item';
import { t } from '@/locale';
import { showError } from '@/stores/overlays';

import { DayHeading } from './day-heading';
import { ItemRow } from './item-row';
import { daysOf, linesOf, type Line } from './lines';
import { useProgram, type EditProgram } from './use-program';

// On a phone the list's pan must leave the swipe back alone; a browser needs it at once.
const DRAG_AFTER_POINTS = Platform.OS === 'web' ? 1 : 10;

const NoDays = () => (
    <EmptyState title={t('programs:day.none.title')} message={t('programs:day.none.message')} />
);

function Editor({ program, edit }: { program: Program; edit: EditProgram }) {
    const { id } = program;
    // The list needs the new order at the drop, a moment before the database has it.
    const [dropped, setDropped] = useState<{ over: Program; lines: Line[] } | null>(null);
    const lines = dropped?.over === program ? dropped.lines : linesOf(program.days);

    function drop(reordered: Line[]) {
        const days = daysOf(reordered);
        setDropped({ over: program, lines: linesOf(days) });
        edit((stored) => withDays(stored, days)).catch((error) => {
            setDropped(null);
            showError(error);
        });
    }

    const addExercise = (dayId: string) =>
        pickPlannedItem((item) =>
            edit((stored) => changeExercises(stored, dayId, (items) => [...items, item])).catch(
                showError,
            ),
        );

    function renderLine({ item: line, drag, isActive }: RenderItemParams<Line>) {
        const shared = { program, day: line.day, edit };
        if (line.kind === 'item') {
            return <ItemRow {...shared} item={line.item} isDragged={isActive} onDrag={drag} />;
        }
        if (line.kind === 'day') return <DayHeading {...shared} />;
        return (
            <Button
                kind="secondary"
                isCompact
                icon={Plus}
                label={t('addExercise')}
                onPress={() => addExercise(line.day.id)}
                style={styles.add}
            />
        );
    }

    return (
        <Screen
            hasList
            title={program.name}
            actions={
                <IconButton
                    icon={Pencil}
                    label={t('programs:rename')}
                    onPress={() => router.navigate({ pathname: '/program/name', params: { id } })}
                />
            }
            footer={
                <Button
                    icon={Plus}
                    label={t('programs:day.add')}
                    onPress={() => router.navigate({ pathname: '/program/day', params: { id } })}
                />
            }
        >
            <DraggableFlatList
                data={lines}
                keyExtractor={({ key }) => key}
                renderItem={renderLine}
                onDragEnd={({ data }) => drop(data)}
                activationDistance={DRAG_AFTER_POINTS}
                initialNumToRender={16}
                ListEmptyComponent={NoDays}
                containerStyle={fill}
                style={fill}
                contentContainerStyle={listPadding}
            />
        </Screen>
    );
}

export function ProgramEditorScreen() {
    const { query, edit } = useProgram();
    return (
        <LoadedScreen query={query}>
            {(program) => <Editor program={program} edit={edit} />}
        </LoadedScreen>
    );
}

const styles = StyleSheet.create({ add: { marginTop: 4, marginBottom: 20 } });
