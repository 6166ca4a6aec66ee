import { useState } from 'react';

import { newId } from '@/device/id';
import { paceSuffix } from '@/domain/pace';
import { valueOf } from '@/domain/typing/reading';
import { SPORT_UNITS } from '@/domain/units';
import { appendRepeats, repeatsOf } from '@/domain/workout/blocks';
import type { Entry } from '@/domain/workout/model';
import { readRepeat, startingRepeat } from '@/domain/workout/repeat-form';
import { blankSegment, sportOf } from '@/domain/workout/segments';
import { t } from '@/locale';
import { useSettings } from '@/stores/settings';

import { EffortChoices } from '../sheets/effort-choices';
import { RestKind, restLabel } from '../sheets/rest-kind';
import { useLogger } from '../state/context';
import { editEntry, typingInto } from '../state/logger';
import { lastEntry } from '../state/rows';
import { KeypadForm } from './keypad-form';

/** Adds a block such as 8 × 400 m with 90 s rest, or 10 × 100 on 1:45. */
export function RepeatPanel({ entry }: { entry: Entry }) {
    const logger = useLogger();
    const road = useSettings((settings) => settings.distanceUnit);
    const [start] = useState(() =>
        startingRepeat(entry, lastEntry(logger.getState(), entry), road),
    );
    const [texts, setTexts] = useState(start.texts);
    const [isSendOff, setIsSendOff] = useState(start.isSendOff);
    const [blank, setBlank] = useState(() => blankSegment('', entry, road));
    const { readings, values, paceUnit } = readRepeat(texts, isSendOff, entry, road);

    function add() {
        const repeats = repeatsOf({ ...blank, ...values }, valueOf(readings.count) ?? 0, newId);
        const [first] = repeats;
        if (!first) return;
        editEntry(logger, entry.id, (current) => appendRepeats(current, repeats), {
            panel: null,
            activeRowId: first.id,
            typing: typingInto(first),
        });
    }

    return (
        <KeypadForm
            title={t('logger:repeat.title')}
            texts={texts}
            onChange={setTexts}
            submitLabel={t('logger:repeat.add')}
            onSubmit={add}
            fields={[
                {
                    name: 'count',
                    kind: 'count',
                    label: t('logger:repeat.count'),
                    reading: readings.count,
                    unit: '×',
                },
                {
                    name: 'distance',
                    kind: 'distance',
                    label: t('logger:field.distance'),
                    reading: readings.distance,
                    unit: values.distanceUnit,
                    units: SPORT_UNITS[sportOf(entry)],
                },
                { name: 'rest', kind: 'time', label: restLabel(isSendOff), reading: readings.rest },
                {
                    name: 'pace',
                    kind: 'pace',
                    label: t('logger:repeat.targetPace'),
                    reading: readings.pace,
                    unit: paceSuffix(paceUnit),
                },
                {
                    name: 'time',
                    kind: 'time',
                    label: t('logger:repeat.time'),
                    reading: readings.time,
                },
            ]}
        >
            <RestKind isSendOff={isSendOff} onChange={setIsSendOff} />
            <EffortChoices
                effort={blank}
                onChange={(effort) => setBlank({ ...blank, ...effort })}
            />
        </KeypadForm>
    );
}
