const LOCK = 'workout-diary';

/** Only one tab can hold SQLite's files. Resolves when this one does, until it closes. */
export const claimInstanceLock = (onWaiting: () => void) =>
    new Promise<void>((resolve, reject) => {
        const hold = () => {
            resolve();
            return new Promise(() => undefined);
        };
        navigator.locks
            .request(LOCK, { ifAvailable: true }, (lock) => {
                if (lock) return hold();
                onWaiting();
                return navigator.locks.request(LOCK, hold);
            })
            .catch(reject);
    });
