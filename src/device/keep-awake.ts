import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'logger';

/** Keeps the screen on until the returned function is called. A refusal only lets it sleep. */
export function keepAwake(): () => void {
    const activation = activateKeepAwakeAsync(TAG);
    activation.catch(() => undefined);
    return () => void activation.then(() => deactivateKeepAwake(TAG)).catch(() => undefined);
}
