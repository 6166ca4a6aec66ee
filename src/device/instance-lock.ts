/** A phone runs one copy of the app, so there is nothing to wait for. */
export const claimInstanceLock = async (_onWaiting: () => void): Promise<void> => undefined;
