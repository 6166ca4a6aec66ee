import { useState } from 'react';

import { isIsoDate } from '@/domain/dates';
import { RADIUS, TOUCH_TARGET, useColors, useScheme } from '@/theme';

import type { MomentInputProps } from './moment-input';

export function MomentInput({ label, mode, value, onChange }: MomentInputProps) {
    const colors = useColors();
    const scheme = useScheme();
    // The browser reports every half-typed date, such as the year 0002.
    const [halfTyped, setHalfTyped] = useState<string | null>(null);

    function change(typed: string) {
        const isWhole = mode === 'date' ? isIsoDate(typed) && typed >= '1900' : typed !== '';
        setHalfTyped(isWhole ? null : typed);
        if (isWhole) onChange(typed);
    }

    return (
        <input
            type={mode}
            aria-label={label}
            value={halfTyped ?? value}
            max={mode === 'date' ? '9999-12-31' : undefined}
            onChange={(event) => change(event.target.value)}
            onBlur={() => setHalfTyped(null)}
            style={{
                height: TOUCH_TARGET,
                padding: '0 12px',
                border: 0,
                borderRadius: RADIUS.pill,
                background: colors.control,
                color: colors.text,
                colorScheme: scheme,
                font: '600 14px -apple-system, "Segoe UI", Roboto, sans-serif',
            }}
        />
    );
}
