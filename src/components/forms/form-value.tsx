import type { ReactElement } from 'react';
import {
    useController,
    type Control,
    type FieldPath,
    type FieldPathValue,
    type FieldValues,
} from 'react-hook-form';

interface FormValueProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
    control: Control<Values, unknown, Output>;
    name: Name;
    children: (field: {
        value: FieldPathValue<Values, Name>;
        onChange: (value: FieldPathValue<Values, Name>) => void;
    }) => ReactElement;
}

/** Binds a picker or a set of chips to a form. */
export function FormValue<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
    control,
    name,
    children,
}: FormValueProps<Values, Name, Output>) {
    const { value, onChange } = useController({ control, name }).field;
    return children({ value, onChange });
}
