import { Button } from '@/components/buttons/button';
import { DurationStepper } from '@/components/buttons/stepper';
import { Caption } from '@/components/text';
import { now } from '@/device/clock';
import { LIMITS } from '@/domain/limits';
import { blockAround } from '@/domain/workout/blocks';
import { findSegment } from '@/domain/workout/edit';
import { isCompleted, type SegmentRow } from '@/domain/workout/model';
import { countIfMeasured } from '@/domain/workout/segments';
import { t } from '@/locale';
import { closeSheet } from '@/stores/overlays';

import { RpePicker } from '../dock/rpe-picker';
import { useLogger, useLoggerState } from '../state/context';
import { saveRows } from '../state/rows';
import { moveOn } from '../state/typing';
import { EffortChoices } from './effort-choices';
import { RestKind, restLabel } from './rest-kind';
import { RowToolbar } from './row-toolbar';

const REST_STEP_SEC = 5;

const restFields = (isSendOff: boolean, seconds: number) =>
    isSendOff
        ? { sendOffSec: seconds, restSec: null }
        : { sendOffSec: null, restSec: Math.min(seconds, LIMITS.restSec) || null };

/** The options of one segment or, with `isBlock`, of every repeat in its block. */
export function SegmentSheet({ rowId, isBlock }: { rowId: string; isBlock?: boolean }) {
    const logger = useLogger();
    const place = useLoggerState(({ workout }) => findSegment(workout, rowId));
    if (!place) return null;

    const { entry, row } = place;
    const rows = isBlock ? blockAround(entry, rowId) : [row];
    const change = (changes: Partial<SegmentRow>) =>
        saveRows(
            logger,
            rows.map((segment) => ({ ...segment, ...changes })),
        );
    const isSendOff = row.sendOffSec !== null;
    const seconds = row.sendOffSec ?? row.restSec ?? 0;

    function tickAll() {
        closeSheet();
        saveRows(
            logger,
            rows.map((segment) => countIfMeasured(segment, now())),
        );
        moveOn(logger);
    }

    return (
        <>
            <RowToolbar entry={entry} rows={rows} />
            {isBlock && !rows.every(isCompleted) && (
                <Button
                    kind="accent"
                    isCompact
                    label={t('logger:block.tickAll')}
                    onPress={tickAll}
                />
            )}
            <Caption>{t(isBlock ? 'logger:rpe.forBlock' : 'logger:rpe.name')}</Caption>
            <RpePicker
                value={rows.every(({ rpe }) => rpe === row.rpe) ? row.rpe : null}
                onChange={(rpe) => change({ rpe })}
            />
            <EffortChoices effort={row} onChange={change} />
            <Caption>{t('logger:between')}</Caption>
            <RestKind
                isSendOff={isSendOff}
                onChange={(sendOff) => change(restFields(sendOff, seconds))}
            />
            <DurationStepper
                label={restLabel(isSendOff)}
                seconds={seconds}
                stepSec={REST_STEP_SEC}
                mostSec={isSendOff ? LIMITS.sendOffSec : LIMITS.restSec}
                onChange={(chosen) => change(restFields(isSendOff, chosen))}
            />
        </>
    );
}
