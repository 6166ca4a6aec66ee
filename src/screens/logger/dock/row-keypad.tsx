import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Timer from 'lucide-react-native/icons/timer';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/buttons/button';
import { Stepper } from '@/components/buttons/stepper';
import { fill, Row } from '@/components/layout/stacks';
import { SPORT_UNITS, WEIGHT_UNITS } from '@/domain/units';
import { findRow } from '@/domain/workout/edit';
import type { Field } from '@/domain/workout/fields';
import { isCompleted } from '@/domain/workout/model';
import { useBackButton } from '@/hooks/use-back-button';
import { t } from '@/locale';

import { Keypad } from '../keypad/keypad';
import { useLogger, useLoggerState } from '../state/context';
import { stepField, toggleRow } from '../state/rows';
import { startTiming } from '../state/stopwatch';
import { focusNextField, stopTyping, switchUnit, typeKey } from '../state/typing';

const STEPPED: Field[] = ['weight', 'reps', 'distance'];

export function RowKeypad() {
    const logger = useLogger();
    const hide = () => stopTyping(logger);
    useBackButton(hide);
    const { rowId, field, type, canLog, canTime } = useLoggerState(({ workout, typing }) => {
        const place = findRow(workout, typing?.rowId ?? null);
        const type = place?.entry.exercise.type;
        const isLive = workout.state === 'in_progress' && workout.stopwatchSegmentId === null;
        return {
            rowId: typing?.rowId,
            field: typing?.field,
            type,
            canLog: place && type === 'strength' && !isCompleted(place.row),
            canTime: type !== 'strength' && isLive,
        };
    });
    if (!rowId || !field || !type) return null;

    const units = type === 'strength' ? WEIGHT_UNITS : SPORT_UNITS[type];
    return (
        <Keypad
            onKey={(key) => typeKey(logger, key)}
            units={field === 'weight' || field === 'distance' ? units : []}
            onUnit={() => switchUnit(logger)}
            takesColon={field === 'time' || field === 'pace'}
            takesDecimals={field !== 'reps' && field !== 'rir'}
            onNext={() => focusNextField(logger)}
        >
            <Row>
                {STEPPED.includes(field) && (
                    <Stepper
                        name={t(`logger:field.${field}`).toLowerCase()}
                        onStep={(step) => stepField(logger, field, step)}
                    />
                )}
                <View style={fill}>
                    {canLog && (
                        <Button
                            kind="accent"
                            isCompact
                            label={t('logger:logSet')}
                            onPress={() => toggleRow(logger, rowId)}
                        />
                    )}
                    {canTime && (
                        <Button
                            kind="accent"
                            isCompact
                            icon={Timer}
                            label={t('logger:start')}
                            aria-label={t('logger:startStopwatch')}
                            onPress={() => startTiming(logger)}
                        />
                    )}
                </View>
                <IconButton icon={ChevronDown} label={t('logger:keypad.hide')} onPress={hide} />
            </Row>
        </Keypad>
    );
}
