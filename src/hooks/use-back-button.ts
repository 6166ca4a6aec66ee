import { useEffect } from 'react';

import { interceptBack } from '@/device/back-button';

/** While the caller is mounted, Android's back button (Escape in a browser) calls `onBack`. */
export function useBackButton(onBack: () => void) {
    useEffect(() => interceptBack(onBack), [onBack]);
}
