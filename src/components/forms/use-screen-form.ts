import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, useFormState, type DefaultValues, type FieldValues } from 'react-hook-form';
import type * as z from 'zod/mini';

import { useAction } from '@/hooks/use-action';
import { useLeaveGuard } from '@/hooks/use-leave-guard';

interface ScreenForm<Values extends FieldValues, Output> {
    schema: z.ZodMiniType<Output, Values>;
    defaultValues: DefaultValues<Values>;
    /** When it rejects, the error is shown and the form keeps what was typed. */
    onSave: (values: Output) => unknown;
}

/** A form that fills a screen: it saves, then goes back, and asks before typing is lost. */
export function useScreenForm<Values extends FieldValues, Output>(
    options: ScreenForm<Values, Output>,
) {
    const { schema, defaultValues, onSave } = options;
    const form = useForm<Values, unknown, Output>({
        resolver: standardSchemaResolver(schema),
        defaultValues,
    });
    const { isDirty } = useFormState({ control: form.control });
    const leave = useLeaveGuard(isDirty);
    const [save, isSaving] = useAction(() =>
        form.handleSubmit(async (values) => {
            await onSave(values);
            leave();
        })(),
    );
    return { form, control: form.control, save, isSaving, leave };
}
