import { useRef, useState } from 'react';

import { showError } from '@/stores/overlays';

/** Wraps a handler so that a double tap runs it once and a failure is shown. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => unknown) {
    const isRunning = useRef(false);
    const [isBusy, setIsBusy] = useState(false);

    async function run(...args: Args): Promise<void> {
        if (isRunning.current) return;
        isRunning.current = true;
        setIsBusy(true);
        try {
            await action(...args);
        } catch (error) {
            showError(error);
        }
        isRunning.current = false;
        setIsBusy(false);
    }

    return [run, isBusy] as const;
}
