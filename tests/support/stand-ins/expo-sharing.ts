import { fileURLToPath } from 'node:url';

import { phone } from './phone';

/** Takes only file URLs. */
export async function shareAsync(uri, options) {
    phone.shared.push({ path: fileURLToPath(uri), ...options });
}
