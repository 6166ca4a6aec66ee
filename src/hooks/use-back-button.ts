import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { interceptBack } from '@/device/back-button';

/** While the caller is in view, Android's back button (Escape in a browser) calls `onBack`. */
export function useBackButton(onBack: () => void) {
    const isFocused = useIsFocused();
    // Subscribing again on a render would put the caller ahead of a sheet opened since.
    const handleBack = useEffectEvent(onBack);
    useEffect(() => (isFocused ? interceptBack(() => handleBack()) : undefined), [isFocused]);
}
