import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';

import { FormField } from '@/components/forms/form-field';
import { FormScreen } from '@/components/forms/form-screen';
import { useScreenForm } from '@/components/forms/use-screen-form';
import { Row } from '@/components/layout/stacks';
import { LoadedScreen, NotFoundScreen } from '@/components/layout/states';
import { formatClock } from '@/domain/format';
import { paceSuffix } from '@/domain/pace';
import { plannedPaceUnit, type PlannedItem } from '@/domain/program';
import { changeItem } from '@/domain/program-edit';
import { valueOf } from '@/domain/typing/reading';
import { readRest, readTime } from '@/domain/typing/time';
import { isRoadUnit } from '@/domain/units';
import { t } from '@/locale';
import { useSettings } from '@/stores/settings';

import { prescriptionSchema, prescriptionTexts, readPlannedDistance } from './prescription-rules';
import { useProgramOnce } from './use-program';

function ItemForm({
    item,
    onSave,
}: {
    item: PlannedItem;
    onSave: (item: PlannedItem) => Promise<void>;
}) {
    const settings = useSettings();
    const { type, name } = item.exercise;
    const planned = item.prescription.distanceUnit;
    const road = isRoadUnit(planned) ? planned : settings.distanceUnit;
    const usualUnit = type === 'swim' ? (planned ?? settings.poolUnit) : road;
    const form = useScreenForm({
        schema: prescriptionSchema(type, usualUnit),
        defaultValues: prescriptionTexts(item.prescription),
        onSave: (prescription) => onSave({ ...item, prescription }),
    });
    const { control } = form;
    const typed = useWatch({ control });
    const unit =
        valueOf(readPlannedDistance(typed.distance ?? '', type, usualUnit))?.unit ?? usualUnit;
    const count = { control, inputMode: 'numeric', selectTextOnFocus: true } as const;
    // Times and units need a colon and letters, which number pads lack.
    const text = {
        control,
        autoCapitalize: 'none',
        autoCorrect: false,
        selectTextOnFocus: true,
    } as const;
    const time = (
        name: 'restSetSec' | 'restAfterSec' | 'durationSec',
        example = t('programs:item.timeHelp'),
    ) => {
        const seconds = valueOf((name === 'durationSec' ? readTime : readRest)(typed[name] ?? ''));
        const reading = seconds === null ? typed[name] : formatClock(seconds);
        return {
            ...text,
            name,
            help: reading === typed[name] ? example : t('programs:item.readAs', { time: reading }),
        };
    };

    return (
        <FormScreen title={name} form={form}>
            {type === 'strength' ? (
                <>
                    <Row>
                        <FormField {...count} fills name="sets" label={t('programs:item.sets')} />
                        <FormField
                            {...count}
                            fills
                            name="repsMin"
                            label={t('programs:item.repsMin')}
                        />
                        <FormField
                            {...count}
                            fills
                            name="repsMax"
                            label={t('programs:item.repsMax')}
                        />
                    </Row>
                    <FormField
                        {...time('durationSec', t('programs:item.timedHelp'))}
                        label={t('programs:item.time')}
                    />
                    <FormField {...time('restSetSec')} label={t('restSetSec')} />
                </>
            ) : (
                <>
                    <FormField {...count} name="sets" label={t('programs:item.repeats')} />
                    <Row>
                        <FormField
                            {...text}
                            fills
                            name="distance"
                            label={t('programs:item.distance')}
                            help={t(`programs:item.distanceHelp.${type}`)}
                        />
                        <FormField
                            {...time('durationSec', t('programs:item.durationHelp'))}
                            fills
                            label={t('programs:item.duration')}
                        />
                    </Row>
                    <FormField
                        {...text}
                        name="targetPaceSec"
                        label={t('programs:item.targetPace')}
                        help={t('programs:item.paceHelp', {
                            unit: paceSuffix(plannedPaceUnit(type, unit)),
                        })}
                    />
                    <FormField {...time('restSetSec')} label={t('programs:item.restRepeat')} />
                </>
            )}
            <FormField {...time('restAfterSec')} label={t('restAfterSec')} />
        </FormScreen>
    );
}

export function PlannedExerciseScreen() {
    const { dayId, itemId } = useLocalSearchParams<{ dayId: string; itemId: string }>();
    const { query, edit } = useProgramOnce();
    const save = (item: PlannedItem) => edit((stored) => changeItem(stored, dayId, item));
    return (
        <LoadedScreen query={query}>
            {({ days }) => {
                const item = days.flatMap((day) => day.exercises).find(({ id }) => id === itemId);
                return item ? <ItemForm item={item} onSave={save} /> : <NotFoundScreen />;
            }}
        </LoadedScreen>
    );
}
