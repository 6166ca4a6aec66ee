// Browsers and Node; phones use id.native.ts.
export const newId = (): string => globalThis.crypto.randomUUID();
