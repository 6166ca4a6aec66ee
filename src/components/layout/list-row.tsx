import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PRIMARY_HEIGHT, useColors } from '@/theme';

import { Touchable } from '../buttons/touchable';
import { Caption, Text } from '../text';
import { Column } from './stacks';

export interface ListRowProps {
    label: string;
    detail?: string;
    icon?: LucideIcon;
    isDanger?: boolean;
    disabled?: boolean;
    /** Replaces the chevron; null shows nothing. */
    trailing?: ReactNode;
    onPress: () => void;
}

export function ListRow({ label, detail, icon: Icon, isDanger, trailing, ...props }: ListRowProps) {
    const colors = useColors();
    const ink = isDanger ? 'danger' : 'text';
    return (
        <Touchable aria-label={label} accessibilityHint={detail} {...props} style={styles.row}>
            {Icon && <Icon size={22} color={colors[ink]} />}
            <Column gap={2} fills>
                <Text variant="strong" color={ink}>
                    {label}
                </Text>
                {detail ? <Caption>{detail}</Caption> : null}
            </Column>
            {trailing === undefined ? <ChevronRight size={20} color={colors.muted} /> : trailing}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 16,
        minHeight: PRIMARY_HEIGHT,
        paddingVertical: 8,
    },
});
