import { useEffect, useState } from 'react';

import type { WorkingCopy } from '@/transfer/working-copy';

/** Holds a working copy while the user decides, and discards it however they leave. */
export function useStaged<Staged extends WorkingCopy>() {
    const [staged, setStaged] = useState<Staged | null>(null);
    useEffect(() => () => void staged?.workspace.discard(), [staged]);
    return [staged, setStaged] as const;
}
