import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useAction } from '@/hooks/use-action';
import { t } from '@/locale';
import { confirmDanger } from '@/stores/overlays';

import { Button, IconButton } from '../buttons/button';
import { Screen } from '../layout/screen';

export interface Deletion {
    question: string;
    consequence: string;
    run: () => Promise<unknown>;
    /** Where to go afterwards, if not back. */
    leave?: () => void;
}

interface FormScreenProps {
    title: string;
    /** From `useScreenForm`. */
    form: { save: () => void; isSaving: boolean; leave: (navigate?: () => void) => void };
    /** Given for a record that exists already. */
    deletion?: Deletion | null;
    children: ReactNode;
}

export function FormScreen({ title, form, deletion, children }: FormScreenProps) {
    const [remove] = useAction(async ({ question, consequence, run, leave }: Deletion) => {
        if (!(await confirmDanger(question, consequence, t('delete')))) return;
        await run();
        form.leave(leave);
    });
    return (
        <Screen
            title={title}
            actions={
                deletion && (
                    <IconButton icon={Trash} label={t('delete')} onPress={() => remove(deletion)} />
                )
            }
            footer={<Button label={t('save')} isBusy={form.isSaving} onPress={form.save} />}
        >
            {children}
        </Screen>
    );
}
