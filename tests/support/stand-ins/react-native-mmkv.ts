import { phone } from './phone';

export const createMMKV = () => ({
    getString: (key) => phone.storage.get(key),
    set: (key, value) => phone.storage.set(key, value),
});
