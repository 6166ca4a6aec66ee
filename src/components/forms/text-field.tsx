import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { RADIUS, themedStyles, TYPE, useColors, useScheme } from '@/theme';

import { Column } from '../layout/stacks';
import { Caption, ErrorText } from '../text';

export interface TextFieldProps extends TextInputProps {
    label: string;
    /** For a search box, whose placeholder says it all. */
    hidesLabel?: boolean;
    help?: string;
    error?: string;
    /** Shares a Row evenly with its siblings. */
    fills?: boolean;
    ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps) {
    const { label, hidesLabel, help, error, fills, style, ...input } = props;
    const styles = useStyles();
    const colors = useColors();
    const scheme = useScheme();
    return (
        <Column gap={6} fills={fills} style={fills && styles.top}>
            {!hidesLabel && <Caption>{label}</Caption>}
            <TextInput
                aria-label={label}
                aria-invalid={Boolean(error)}
                placeholderTextColor={colors.muted}
                keyboardAppearance={scheme}
                maxFontSizeMultiplier={2}
                {...input}
                style={[
                    styles.input,
                    input.multiline && styles.multiline,
                    Boolean(error) && styles.invalid,
                    style,
                ]}
            />
            {error ? <ErrorText>{error}</ErrorText> : help ? <Caption>{help}</Caption> : null}
        </Column>
    );
}

export const SearchField = (props: TextFieldProps) => (
    <TextField
        hidesLabel
        placeholder={props.label}
        autoCorrect={false}
        enterKeyHint="search"
        clearButtonMode="while-editing"
        {...props}
    />
);

const useStyles = themedStyles((colors) => ({
    top: { alignSelf: 'flex-start' },
    input: {
        minHeight: 48,
        paddingHorizontal: 16,
        paddingVertical: 8,
        borderRadius: RADIUS.pill,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
        color: colors.text,
        fontSize: TYPE.body.fontSize,
    },
    multiline: {
        minHeight: 120,
        maxHeight: 240,
        paddingVertical: 12,
        borderRadius: RADIUS.field,
        textAlignVertical: 'top',
    },
    invalid: { borderColor: colors.danger },
}));
