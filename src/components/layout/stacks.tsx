import { StyleSheet, View, type ViewProps } from 'react-native';

interface StackProps extends ViewProps {
    gap?: number;
    /** Takes the room that its siblings leave. */
    fills?: boolean;
}

export const Column = ({ gap = 8, fills, style, ...props }: StackProps) => (
    <View {...props} style={[{ gap }, fills && styles.fill, style]} />
);

export const Row = ({ wraps, style, ...props }: StackProps & { wraps?: boolean }) => (
    <Column {...props} style={[styles.row, wraps && styles.wrap, style]} />
);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    wrap: { flexWrap: 'wrap' },
    fill: { flex: 1, minWidth: 0 },
});

export const fill = styles.fill;
