import * as z from 'zod/mini';

import { FormField } from '@/components/forms/form-field';
import { FormScreen } from '@/components/forms/form-screen';
import { nameField } from '@/components/forms/rules';
import { useScreenForm } from '@/components/forms/use-screen-form';
import { LoadedScreen } from '@/components/layout/states';
import { t } from '@/locale';

import { useProgramOnce, type EditProgram } from './use-program';

const schema = z.object({ name: nameField });

function NameForm({ name, edit }: { name: string; edit: EditProgram }) {
    const form = useScreenForm({
        schema,
        defaultValues: { name },
        onSave: (values) => edit((stored) => ({ ...stored, ...values })),
    });
    return (
        <FormScreen title={t('programs:rename')} form={form}>
            <FormField control={form.control} name="name" label={t('programs:name')} autoFocus />
        </FormScreen>
    );
}

export function ProgramNameScreen() {
    const { query, edit } = useProgramOnce();
    return (
        <LoadedScreen query={query}>
            {({ name }) => <NameForm name={name} edit={edit} />}
        </LoadedScreen>
    );
}
