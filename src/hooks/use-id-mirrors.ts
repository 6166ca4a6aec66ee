import { useEffect } from 'react';

import { writeValue } from '@/device/key-value';
import { readCurrentIds } from '@/records/current-ids';

import { useRead } from './use-diary';

/** The one place that copies the two ids into the key-value store. SQLite remains the truth. */
export function useIdMirrors() {
    const { data: ids } = useRead(readCurrentIds);
    useEffect(() => {
        if (!ids) return;
        try {
            writeValue('activeProgramId', ids.activeProgramId);
            writeValue('inProgressSessionId', ids.inProgressSessionId);
        } catch {
            // The next change or launch rewrites both, and no record depends on them.
        }
    }, [ids]);
}
