import { openMenu } from '@/components/overlays/menu';
import type { Pool } from '@/domain/workout/model';
import { t } from '@/locale';

import { choosePool, openPanel } from '../state/entries';
import type { Logger } from '../state/logger';

const USUAL_POOLS: Pool[] = [
    { poolLength: 25, poolUnit: 'm' },
    { poolLength: 50, poolUnit: 'm' },
    { poolLength: 25, poolUnit: 'yd' },
    { poolLength: null, poolUnit: 'm' },
];

export const poolName = ({ poolLength, poolUnit }: Pool) =>
    poolLength === null
        ? t('logger:pool.openWater')
        : t('logger:pool.name', { length: `${poolLength} ${poolUnit}` });

export const openPoolMenu = (logger: Logger, entryId: string) =>
    openMenu(t('logger:pool.title'), [
        ...USUAL_POOLS.map((pool) => ({
            label: poolName(pool),
            onPress: () => choosePool(logger, entryId, pool),
        })),
        { label: t('logger:pool.custom'), onPress: () => openPanel(logger, 'pool', entryId) },
    ]);
