import { configureGlobal } from 'fast-check';

import { removePhones } from './device';

configureGlobal({ seed: 20270106, numRuns: 300 });

afterEach(removePhones);
