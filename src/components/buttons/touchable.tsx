import {
    Pressable,
    StyleSheet,
    type PressableProps,
    type StyleProp,
    type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
    style?: StyleProp<ViewStyle>;
    onPress?: () => void;
    /** For a button that stays on, such as a chip or a tick. */
    isOn?: boolean;
}

/** The base of every control: a button to screen readers, dimmed while pressed. */
export function Touchable({ style, isOn, onPress, disabled, ...props }: TouchableProps) {
    return (
        <Pressable
            role="button"
            aria-pressed={isOn}
            accessibilityState={{ selected: isOn }}
            disabled={disabled}
            onPress={() => onPress?.()}
            {...props}
            style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.4 },
});
