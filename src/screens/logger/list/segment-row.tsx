import { clockText, formatClock, formatGap } from '@/domain/format';
import { convertPace, formatPace, paceSuffix, type PaceUnit } from '@/domain/pace';
import type { RoadUnit } from '@/domain/units';
import { placeInBlock } from '@/domain/workout/blocks';
import { distanceText, paceText } from '@/domain/workout/fields';
import type { SegmentRow } from '@/domain/workout/model';
import { gapToPar, parFor, type Par } from '@/domain/workout/par';
import { lengthsOf, paceDoubt, restAfter, rowPaceUnit } from '@/domain/workout/segments';
import { t } from '@/locale';
import { joinFacts } from '@/locale/workouts';
import { useSettings } from '@/stores/settings';

import { SegmentSheet } from '../sheets/segment-sheet';
import { openLoggerSheet, useLogger } from '../state/context';
import { useColumns } from './columns';
import { RowField } from './row-field';
import { RowFrame } from './row-frame';
import { useRow, type RowSource } from './use-row';

function derive({ entry, row, index, last }: RowSource<SegmentRow>, road: RoadUnit) {
    const par = parFor(entry, index, last);
    const place = placeInBlock(entry, index);
    return {
        mark: place ? `${place.repeat}/${place.count}` : String(index + 1),
        paceUnit: rowPaceUnit(entry, row, road),
        lengths: lengthsOf(entry, row.distanceM),
        doubt: paceDoubt(entry, row),
        parSource: par?.source,
        parSecPerKm: par?.secPerKm,
    };
}

function describeSegment(segment: SegmentRow, lengths: number | null): string {
    const { kind, stroke, derived, rpe, sendOffSec, blockId } = segment;
    // A block's header gives its fixed rest once.
    const rest = sendOffSec !== null || blockId === null ? restAfter(segment) : null;
    return joinFacts([
        kind !== 'work' && t(`kind.${kind}`),
        stroke && t(`stroke.${stroke}`),
        lengths !== null && t('logger:lengths', { count: lengths }),
        derived && t(`logger:derived.${derived}`),
        rest !== null && t('logger:block.rest', { time: formatClock(Math.round(rest)) }),
        rpe !== null && t('logger:rpe.short', { rpe }),
    ]);
}

/** The pace to beat and, once the segment has one of its own, the gap to it. */
function describePar(segment: SegmentRow, par: Par | null, unit: PaceUnit) {
    if (!par) return undefined;
    const gap = segment.completedAt ? gapToPar(segment, par.secPerKm, unit) : null;
    if (gap !== null) return t(`logger:gap.${par.source}`, { gap: formatGap(gap) });
    const value = formatPace(convertPace(par.secPerKm, 'km', unit), unit);
    return t(`logger:par.${par.source}`, { value });
}

export function SegmentRowView({ id }: { id: string }) {
    const logger = useLogger();
    const road = useSettings((settings) => settings.distanceUnit);
    const [distanceWidth, timeWidth, paceWidth] = useColumns('segment');
    const view = useRow(id, (source: RowSource<SegmentRow>) => derive(source, road));
    if (!view) return null;

    const { row, index, paceUnit, lengths, doubt, parSource, parSecPerKm, typing } = view;
    const name = t('logger:segmentName', { number: index + 1 });
    const field = { view, rowName: name };
    const par = parSource && parSecPerKm ? { source: parSource, secPerKm: parSecPerKm } : null;
    // Every time is absurdly fast until its last digit is in.
    const showsDoubt = doubt && !(doubt === 'tooFast' && typing?.draft);

    return (
        <RowFrame
            view={view}
            name={name}
            mark={view.mark}
            details={showsDoubt ? t(`logger:doubt.${doubt}`) : describeSegment(row, lengths)}
            aside={doubt ? undefined : describePar(row, par, paceUnit)}
            onOptions={() =>
                openLoggerSheet(
                    logger,
                    t('logger:segmentTitle', { number: index + 1 }),
                    <SegmentSheet rowId={id} />,
                )
            }
        >
            <RowField
                {...field}
                field="distance"
                width={distanceWidth}
                text={distanceText(row)}
                unit={` ${row.distanceUnit}`}
                isDerived={row.derived === 'distance'}
            />
            <RowField
                {...field}
                field="time"
                width={timeWidth}
                text={clockText(row.timeSec)}
                isDerived={row.derived === 'time'}
            />
            <RowField
                {...field}
                field="pace"
                width={paceWidth}
                text={paceText(row, paceUnit)}
                unit={paceSuffix(paceUnit)}
                isDerived={row.derived === null}
            />
        </RowFrame>
    );
}
