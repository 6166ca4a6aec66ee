import type { PoolUnit } from '@/domain/units';

import { day, item, type Template } from './template';

/** The same numbers serve a metre pool and a yard pool. */
export function poolTemplate(distanceUnit: PoolUnit): Template {
    const swim = (id: string, sets: number, distance: number, restSetSec = 0) =>
        item(id, { sets, distance, distanceUnit, restSetSec, restAfterSec: 45 });
    const warmUp = swim('warm-up-swim', 1, 300);
    const coolDown = swim('cool-down-swim', 1, 200);
    return {
        name: 'Pool fitness',
        kind: 'mixed',
        summary: `Three swims a week of 1,300 to 1,700 ${distanceUnit}: technique, endurance and speed.`,
        days: [
            day('Technique', 'gym', [
                warmUp,
                swim('catch-up-drill', 4, 50, 20),
                swim('kick-set', 4, 50, 20),
                swim('freestyle', 4, 100, 20),
                coolDown,
            ]),
            day('Endurance', 'gym', [
                warmUp,
                swim('freestyle', 4, 200, 30),
                swim('pull-set', 4, 100, 15),
                coolDown,
            ]),
            day('Speed', 'gym', [
                warmUp,
                swim('freestyle', 12, 50, 40),
                swim('backstroke', 4, 50, 20),
                coolDown,
            ]),
        ],
    };
}
