import { Chip } from '@/components/buttons/chips';
import { Row } from '@/components/layout/stacks';
import { Caption } from '@/components/text';
import { findRow } from '@/domain/workout/edit';
import { isSet } from '@/domain/workout/model';
import { withTimed } from '@/domain/workout/sets';
import { t } from '@/locale';

import { useLogger, useLoggerState } from '../state/context';
import { saveRows } from '../state/rows';
import { RowToolbar } from './row-toolbar';

export function SetSheet({ rowId }: { rowId: string }) {
    const logger = useLogger();
    const place = useLoggerState(({ workout }) => findRow(workout, rowId));
    if (!place || !isSet(place.row)) return null;
    const set = place.row;
    return (
        <>
            <RowToolbar entry={place.entry} rows={[set]} />
            <Row wraps>
                <Chip
                    label={t('kind.warmUp')}
                    isOn={set.isWarmUp}
                    onPress={() => saveRows(logger, [{ ...set, isWarmUp: !set.isWarmUp }])}
                />
                <Chip
                    label={t('logger:timed')}
                    isOn={set.isTimed}
                    onPress={() =>
                        saveRows(logger, [withTimed(set, !set.isTimed)], t('logger:measureChanged'))
                    }
                />
            </Row>
            <Caption>{t('logger:setHelp')}</Caption>
        </>
    );
}
