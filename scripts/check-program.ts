// Runs the app's import reader on a file: npm run -s check:program -- FILE
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';

import { GUIDE } from '@/content/guide';
import { defaultSettings } from '@/domain/settings';
import { describeError } from '@/locale/problems';
import { readPrograms } from '@/transfer/programs/read-programs';
import { programsJson } from '@/transfer/programs/write-programs';
import { checkReplySize } from '@/transfer/replies/find-json';

try {
    const [name] = process.argv.slice(2);
    if (!name) throw new Error('Usage: npm run -s check:program -- FILE');
    // npm runs scripts in the project's folder, and says where it was called from.
    const path = resolve(process.env.INIT_CWD ?? '', name);
    checkReplySize(statSync(path).size);
    const settings = defaultSettings({ region: null, weekStart: null });
    console.log(programsJson(readPrograms(readFileSync(path, 'utf8'), GUIDE, settings).programs));
} catch (error) {
    console.error(describeError(error));
    process.exitCode = 1;
}
