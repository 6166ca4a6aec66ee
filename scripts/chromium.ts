import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** CHROMIUM_PATH, else a Chromium on PATH, else undefined so that Playwright uses its own. */
export function chromiumPath(): string | undefined {
    const candidates = String(process.env.PATH)
        .split(delimiter)
        .flatMap((folder) => [join(folder, 'chromium'), join(folder, 'chromium-browser')]);
    return process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path));
}
