// A tarball or an install from git ships the browser build. npm also runs this script after an
// install within the checkout, which needs no build.
import { execSync } from 'node:child_process';

if (process.env.npm_command === 'pack' || process.env.INIT_CWD !== process.cwd()) {
    // To standard error, because `npm pack` prints the tarball's name on standard output.
    const options = { stdio: ['ignore', process.stderr, process.stderr] };
    execSync('node scripts/ensure-installed.mjs && npm run -s build:web', options);
}
