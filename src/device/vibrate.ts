import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

const PULSE_DELAYS_MS = [0, 350, 700];
const ANDROID_PATTERN_MS = [0, 300, 150, 300, 150, 300];

/** Strong enough to notice from a bench or a pool's edge. */
export function vibrate() {
    // Haptics are a faint tick on Android, and a second call would cut this pattern short.
    if (Platform.OS === 'android') return Vibration.vibrate(ANDROID_PATTERN_MS);
    for (const delay of PULSE_DELAYS_MS) {
        setTimeout(
            () => notificationAsync(NotificationFeedbackType.Warning).catch(() => undefined),
            delay,
        );
    }
}
