import { useEffect, useRef, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { LONGEST_TEXT } from '@/domain/typing/keys';
import { themedStyles, TOUCH_TARGET, useColors } from '@/theme';

export interface KeypadFieldProps {
    label: string;
    /** The text as typed. It is invisible: the children show how it was read. */
    text: string;
    hint?: string;
    isFocused: boolean;
    /** The next key replaces the whole value. */
    isSelected: boolean;
    isInvalid: boolean;
    width: number;
    onFocus: () => void;
    onBlur?: () => void;
    onChangeText: (text: string) => void;
    onNext: () => void;
    children: ReactNode;
}

/** A real text input without the system keyboard, so paste, screen readers and hardware keys work. */
export function KeypadField(props: KeypadFieldProps) {
    const { label, text, hint, isFocused, isSelected, isInvalid, width, children } = props;
    const styles = useStyles();
    const colors = useColors();
    const input = useRef<TextInput>(null);

    useEffect(() => {
        if (isFocused) input.current?.focus();
        else if (input.current?.isFocused()) input.current.blur();
    }, [isFocused]);

    return (
        <View
            style={[
                styles.box,
                { width },
                isFocused && styles.focused,
                isInvalid && styles.invalid,
            ]}
        >
            <View aria-hidden style={isFocused && isSelected && text !== '' && styles.selected}>
                {children}
            </View>
            <TextInput
                ref={input}
                aria-label={label}
                aria-invalid={isInvalid}
                value={text}
                placeholder={hint}
                placeholderTextColor={colors.invisible}
                selectionColor={colors.invisible}
                inputMode="none"
                caretHidden
                // Browsers select a moment after the focus, which could catch the first key.
                selectTextOnFocus={text !== ''}
                autoCorrect={false}
                autoComplete="off"
                maxLength={LONGEST_TEXT}
                submitBehavior="submit"
                onFocus={props.onFocus}
                onBlur={props.onBlur}
                onChangeText={props.onChangeText}
                onSubmitEditing={props.onNext}
                style={styles.input}
            />
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    box: {
        height: TOUCH_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 14,
        borderWidth: 2,
        borderColor: colors.invisible,
    },
    focused: { borderColor: colors.chart, backgroundColor: colors.background },
    invalid: { borderColor: colors.danger },
    selected: { borderRadius: 6, backgroundColor: colors.control },
    input: {
        position: 'absolute',
        inset: -2,
        color: colors.invisible,
        // Just above zero, where iOS stops passing taps; it also hides a browser's selection.
        opacity: 0.02,
        fontSize: 16,
    },
}));
