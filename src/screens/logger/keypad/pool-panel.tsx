import { useState } from 'react';

import { LIMITS } from '@/domain/limits';
import { readDistance } from '@/domain/typing/numbers';
import { accept, andThen, reject, required, valueOf } from '@/domain/typing/reading';
import { fromMetres, SPORT_UNITS } from '@/domain/units';
import type { Entry } from '@/domain/workout/model';
import { t } from '@/locale';

import { useLogger } from '../state/context';
import { choosePool } from '../state/entries';
import { KeypadForm } from './keypad-form';

const readPool = (text: string, entry: Entry) =>
    andThen(required(readDistance(text, 'swim', entry.poolUnit)), ({ metres, unit }) => {
        const poolLength = fromMetres(metres, unit);
        if (poolLength < 1) return reject({ code: 'tooSmall', limit: `1 ${unit}` });
        if (poolLength > LIMITS.poolLength) {
            return reject({ code: 'tooLarge', limit: `${LIMITS.poolLength} ${unit}` });
        }
        return accept({ poolLength, poolUnit: unit === 'yd' ? unit : ('m' as const) });
    });

export function PoolPanel({ entry }: { entry: Entry }) {
    const logger = useLogger();
    const [texts, setTexts] = useState({ length: String(entry.poolLength ?? '') });
    const reading = readPool(texts.length, entry);
    const pool = valueOf(reading);
    return (
        <KeypadForm
            title={t('logger:pool.custom')}
            texts={texts}
            onChange={setTexts}
            submitLabel={t('save')}
            onSubmit={() => pool && choosePool(logger, entry.id, pool)}
            fields={[
                {
                    name: 'length',
                    kind: 'distance',
                    label: t('logger:pool.length'),
                    reading,
                    unit: (pool ?? entry).poolUnit,
                    units: SPORT_UNITS.swim,
                },
            ]}
        />
    );
}
