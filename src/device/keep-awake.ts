import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { newId } from './id';

/** Keeps the screen on until the returned function is called. A refusal only lets it sleep. */
export function keepAwake(): () => void {
    // Its own tag, so that a logger on its way out cannot release the one that replaces it.
    const tag = newId();
    const activation = activateKeepAwakeAsync(tag);
    activation.catch(() => undefined);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
}
