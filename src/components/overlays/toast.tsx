import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlays } from '@/stores/overlays';
import { GUTTER, RADIUS, themedStyles } from '@/theme';

import { Text } from '../text';

const SHOWN_MS = 3000;
const ABOVE_FOOTER = 96;

export function Toast({ toast }: { toast: { message: string } }) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timer = setTimeout(() => useOverlays.setState({ toast: null }), SHOWN_MS);
        return () => clearTimeout(timer);
    }, [toast]);

    return (
        <View role="status" style={[styles.toast, { bottom: insets.bottom + ABOVE_FOOTER }]}>
            <Text variant="strong" color="background">
                {toast.message}
            </Text>
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    toast: {
        position: 'absolute',
        alignSelf: 'center',
        pointerEvents: 'none',
        marginHorizontal: GUTTER,
        paddingHorizontal: 20,
        paddingVertical: 12,
        borderRadius: RADIUS.card,
        backgroundColor: colors.text,
    },
}));
