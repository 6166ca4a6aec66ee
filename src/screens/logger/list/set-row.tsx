import { formatWeight } from '@/domain/format';
import { effortField, effortText, weightText } from '@/domain/workout/fields';
import { formatLoad, formatSet, totalLoadKg } from '@/domain/workout/load';
import type { SetRow } from '@/domain/workout/model';
import {
    acceptHint,
    effortOf,
    hintFor,
    lastTimeSet,
    typedKg,
    usesImplements,
} from '@/domain/workout/sets';
import { t } from '@/locale';
import { joinFacts } from '@/locale/workouts';
import { useSettings } from '@/stores/settings';

import { SetSheet } from '../sheets/set-sheet';
import { openLoggerSheet, useLogger } from '../state/context';
import { useColumns } from './columns';
import { RowField } from './row-field';
import { RowFrame } from './row-frame';
import { useRow, type RowSource } from './use-row';

const derive = ({ entry, index, last }: RowSource<SetRow>) => ({
    ...hintFor(entry, index, last),
    lastSet: lastTimeSet(entry, index, last),
    workingSetsSoFar: entry.sets.slice(0, index + 1).filter(({ isWarmUp }) => !isWarmUp).length,
});

export function SetRowView({ id }: { id: string }) {
    const logger = useLogger();
    const settings = useSettings();
    const [weightWidth, effortWidth, rirWidth] = useColumns('set');
    const view = useRow(id, derive);
    if (!view) return null;

    const { row: set, index, lastSet, kg, effort } = view;
    const { weightUnit } = settings;
    const name = t('logger:setName', { number: index + 1 });
    const field = { view, rowName: name };
    const load = acceptHint(set, { kg, effort });
    const parts = usesImplements(set) && formatLoad(load, weightUnit);
    const total = formatWeight(totalLoadKg(load), weightUnit);
    const lastText =
        lastSet &&
        joinFacts([
            t('logger:lastTime', { result: formatSet(lastSet, weightUnit) }),
            lastSet.rir !== null && `${t('logger:field.rir')} ${lastSet.rir}`,
        ]);

    return (
        <RowFrame
            view={view}
            name={name}
            mark={set.isWarmUp ? t('logger:warmUpMark') : String(view.workingSetsSoFar)}
            details={joinFacts([
                parts && (parts === total ? total : `${parts} = ${total}`),
                lastText,
            ])}
            onOptions={() =>
                openLoggerSheet(
                    logger,
                    t('logger:setTitle', { number: index + 1 }),
                    <SetSheet rowId={id} />,
                )
            }
        >
            <RowField
                {...field}
                field="weight"
                width={weightWidth}
                text={weightText(typedKg(set), settings)}
                hint={weightText(kg, settings)}
                unit={` ${weightUnit}`}
                prefix={set.implements > 1 ? `${set.implements} × ` : ''}
            />
            <RowField
                {...field}
                field={effortField(set)}
                width={effortWidth}
                text={effortText(effortOf(set), set.isTimed)}
                hint={effortText(effort, set.isTimed)}
            />
            <RowField {...field} field="rir" width={rirWidth} text={effortText(set.rir, false)} />
        </RowFrame>
    );
}
