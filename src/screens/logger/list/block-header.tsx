import { View } from 'react-native';

import { OptionsButton } from '@/components/buttons/options-button';
import { fill } from '@/components/layout/stacks';
import { Caption, Text } from '@/components/text';
import { formatClock } from '@/domain/format';
import { formatPace } from '@/domain/pace';
import { blockAround } from '@/domain/workout/blocks';
import { repeatsLabel } from '@/domain/workout/describe';
import { findSegment } from '@/domain/workout/edit';
import { rowPaceUnit } from '@/domain/workout/segments';
import { overallPace } from '@/domain/workout/totals';
import { t } from '@/locale';
import { useSettings } from '@/stores/settings';
import { GUTTER, themedStyles } from '@/theme';

import { SegmentSheet } from '../sheets/segment-sheet';
import { openLoggerSheet, useLogger, useLoggerState } from '../state/context';
import { ROW_PADDING } from './columns';

/** Heads a block of repeats, with its pace so far. `id` is the block's first row. */
export function BlockHeader({ id }: { id: string }) {
    const styles = useStyles();
    const logger = useLogger();
    const road = useSettings((settings) => settings.distanceUnit);
    const shown = useLoggerState(({ workout }) => {
        const place = findSegment(workout, id);
        if (!place) return null;
        const block = blockAround(place.entry, id);
        const unit = rowPaceUnit(place.entry, place.row, road);
        const pace = overallPace(block, unit);
        return {
            repeats: repeatsLabel(block),
            count: block.length,
            restSec: place.row.restSec,
            sendOffSec: place.row.sendOffSec,
            pace: pace !== null && formatPace(pace, unit),
        };
    });
    if (!shown) return null;

    const { repeats, count, restSec, sendOffSec, pace } = shown;
    const name = repeats ?? t('logger:block.mixed', { count });
    const between = sendOffSec
        ? t('logger:block.on', { time: formatClock(sendOffSec) })
        : restSec && t('logger:block.rest', { time: formatClock(restSec) });
    return (
        <View testID="block" style={styles.header}>
            <Text variant="strong" style={fill}>
                {name} {between ? <Caption>{between}</Caption> : null}
            </Text>
            <Text variant="strong" color="accentText">
                {pace}
            </Text>
            <OptionsButton
                name={name}
                onPress={() => openLoggerSheet(logger, name, <SegmentSheet rowId={id} isBlock />)}
            />
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: GUTTER,
        paddingRight: ROW_PADDING,
        backgroundColor: colors.card,
    },
}));
