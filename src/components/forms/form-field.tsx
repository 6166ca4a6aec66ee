import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './text-field';

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
    control: Control<Values, unknown, Output>;
    name: FieldPath<Values>;
}

/** A text field of a react-hook-form form. Its rules live in the form's schema. */
export function FormField<Values extends FieldValues, Output>({
    control,
    name,
    ...props
}: FormFieldProps<Values, Output>) {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name });
    return (
        <TextField
            ref={ref}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            error={error?.message}
            {...props}
        />
    );
}
