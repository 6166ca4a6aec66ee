import { NO_VALUE } from '@/domain/format';
import { showAsClock, splitUnit } from '@/domain/typing/keys';
import type { Field } from '@/domain/workout/fields';
import { t } from '@/locale';
import { useColors } from '@/theme';

import { Figure } from '../keypad/figure';
import { KeypadField } from '../keypad/keypad-field';
import { useLogger } from '../state/context';
import { focusField, focusNextField, settleField, typeText } from '../state/typing';
import type { RowView } from './use-row';

const PACE_SIZE = 20;

interface RowFieldProps {
    view: RowView;
    rowName: string;
    field: Field;
    width: number;
    /** The saved value. */
    text: string;
    hint?: string;
    unit?: string;
    prefix?: string;
    /** Worked out from the other two; shown in the accent colour. */
    isDerived?: boolean;
}

export function RowField(props: RowFieldProps) {
    const { view, rowName, field, width, hint = '', prefix, isDerived } = props;
    const { row, typing, problem, isActive } = view;
    const colors = useColors();
    const logger = useLogger();
    const isFocused = typing?.field === field;
    const draft = isFocused ? typing.draft : null;
    const isInvalid = problem?.field === field;
    const text = draft?.text ?? props.text;

    const isClock = field === 'time' || field === 'pace';
    const shown = text || hint;
    const { number, unit } = isClock
        ? { number: showAsClock(shown, field === 'pace'), unit: '' }
        : splitUnit(shown);

    function color() {
        if (isInvalid && draft) return colors.danger;
        if (text && isDerived && !draft) return colors.accentText;
        if (text && (row.completedAt || isActive)) return colors.text;
        return isActive ? colors.mutedOnActive : colors.muted;
    }

    return (
        <KeypadField
            label={t('logger:fieldOf', { field: t(`logger:field.${field}`), row: rowName })}
            text={text}
            hint={hint}
            isFocused={isFocused}
            isSelected={draft === null}
            isInvalid={isInvalid}
            width={width}
            onFocus={() => focusField(logger, row.id, field)}
            onBlur={() => settleField(logger, row.id, field)}
            onChangeText={(typed) => {
                focusField(logger, row.id, field);
                typeText(logger, typed);
            }}
            onNext={() => focusNextField(logger)}
        >
            <Figure
                number={number || NO_VALUE}
                unit={shown && (unit ? ` ${unit}` : props.unit)}
                prefix={number && prefix}
                color={color()}
                width={width}
                largest={field === 'pace' || field === 'rir' ? PACE_SIZE : undefined}
                isLight={!text}
            />
        </KeypadField>
    );
}
