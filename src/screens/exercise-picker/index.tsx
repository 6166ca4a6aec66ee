import { Redirect } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ExerciseList } from '@/components/exercise-list';
import { SearchField } from '@/components/forms/text-field';
import { ListRow } from '@/components/layout/list-row';
import { Screen } from '@/components/layout/screen';
import { fill } from '@/components/layout/stacks';
import { Loaded } from '@/components/layout/states';
import { EXERCISE_TYPES, nameKey } from '@/domain/exercise';
import { createExerciseSearch } from '@/domain/exercise-search';
import { LIMITS } from '@/domain/limits';
import { useAction } from '@/hooks/use-action';
import { useRead, useWrite } from '@/hooks/use-diary';
import { t } from '@/locale';
import { findOrCreateExercise, listExercises } from '@/records/exercises';
import { answerPickRequest, currentPickRequest } from '@/stores/exercise-picker';
import { ask } from '@/stores/overlays';
import { GUTTER } from '@/theme';

export function ExercisePickerScreen() {
    const [request] = useState(currentPickRequest);
    const [query, setQuery] = useState('');
    const write = useWrite();
    const list = useRead(listExercises);
    const exercises = list.data ?? [];
    const type = request?.type ?? null;
    const search = createExerciseSearch(exercises.filter((one) => !type || one.type === type));

    const name = query.trim();
    const isNew = name !== '' && !exercises.some((one) => nameKey(one.name) === nameKey(name));

    const [create] = useAction(async () => {
        const choices = EXERCISE_TYPES.map((value) => ({
            label: t(`type.${value}`),
            value,
            kind: 'secondary' as const,
        }));
        const chosen = type ?? (await ask({ title: t('picker.createAs', { name }), choices }));
        if (chosen) answerPickRequest(await write(findOrCreateExercise, name, chosen));
    });

    if (!request) return <Redirect href="/" />;

    const createRow = (
        <ListRow
            icon={Plus}
            label={t('picker.create', { name })}
            trailing={null}
            onPress={create}
        />
    );
    return (
        <Screen title={t('picker.title')} hasList>
            <View style={styles.search}>
                <SearchField
                    label={t('picker.search')}
                    value={query}
                    onChangeText={setQuery}
                    maxLength={LIMITS.nameLength}
                    autoFocus
                />
            </View>
            <KeyboardAvoidingView behavior="padding" automaticOffset style={fill}>
                <Loaded query={list}>
                    {() => (
                        <ExerciseList
                            exercises={search(query)}
                            onPress={answerPickRequest}
                            footer={isNew ? createRow : null}
                        />
                    )}
                </Loaded>
            </KeyboardAvoidingView>
        </Screen>
    );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: GUTTER, paddingBottom: 8 } });
