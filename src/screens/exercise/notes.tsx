import { useState } from 'react';

import { TextField } from '@/components/forms/text-field';
import { Section } from '@/components/layout/card';
import { useWrite } from '@/hooks/use-diary';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { t } from '@/locale';
import { describeError } from '@/locale/problems';
import { updateExercise, type Exercise } from '@/records/exercises';

/** Saved as it is typed. */
export function Notes({ exercise }: { exercise: Exercise }) {
    const write = useWrite();
    const [typed, setTyped] = useState<string | null>(null);
    const [error, setError] = useState<string>();
    useLeaveGuard(error !== undefined);

    function change(notes: string) {
        setTyped(notes);
        write(updateExercise, exercise.id, { notes }).then(
            () => setError(undefined),
            (failure) => setError(t('guide:notesNotSaved', { cause: describeError(failure) })),
        );
    }

    return (
        <Section title={t('guide:notes')}>
            <TextField
                hidesLabel
                multiline
                label={t('guide:notes')}
                placeholder={t('guide:notesHint')}
                value={typed ?? exercise.notes}
                onChangeText={change}
                error={error}
            />
        </Section>
    );
}
