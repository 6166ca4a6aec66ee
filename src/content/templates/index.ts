import type { PoolUnit } from '@/domain/units';

import { poolTemplate } from './pool';
import { RUNNING_TEMPLATES } from './running';
import { STRENGTH_TEMPLATES } from './strength';

export const templatesFor = (poolUnit: PoolUnit) => [
    ...STRENGTH_TEMPLATES,
    ...RUNNING_TEMPLATES,
    poolTemplate(poolUnit),
];
