import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/buttons/touchable';
import { fill, Row } from '@/components/layout/stacks';
import { Caption, ErrorText, Text } from '@/components/text';
import { t } from '@/locale';
import { GUTTER, RADIUS, themedStyles, TOUCH_TARGET, useColors } from '@/theme';

import { useLogger } from '../state/context';
import { toggleRow } from '../state/rows';
import { ROW_PADDING } from './columns';
import type { RowView } from './use-row';

interface RowFrameProps {
    view: RowView;
    /** "set 1" or "segment 1". */
    name: string;
    mark: string;
    /** The line under the fields, and its right-hand end. */
    details: string;
    aside?: string;
    onOptions: () => void;
    children: ReactNode;
}

/** What sets and segments share: the number that opens the options, the tick and the small print. */
export function RowFrame(props: RowFrameProps) {
    const { view, name, mark, details, aside, onOptions, children } = props;
    const { row, isActive, problem } = view;
    const styles = useStyles();
    const colors = useColors();
    const logger = useLogger();
    const isDone = row.completedAt !== null;
    const dim = isActive ? 'mutedOnActive' : 'muted';

    return (
        <View testID={name} style={[styles.row, isActive && styles.active]}>
            <Row gap={0}>
                <Touchable
                    aria-label={t('optionsFor', { name })}
                    onPress={onOptions}
                    style={styles.target}
                >
                    <View style={styles.mark}>
                        <Text variant="label">{mark}</Text>
                    </View>
                </Touchable>
                {children}
                <Touchable
                    aria-label={t('logger:complete', { name })}
                    isOn={isDone}
                    onPress={() => toggleRow(logger, row.id)}
                    style={styles.target}
                >
                    <View
                        style={[styles.tick, isDone ? styles.done : { borderColor: colors[dim] }]}
                    >
                        <Check size={20} color={isDone ? colors.onAccent : colors[dim]} />
                    </View>
                </Touchable>
            </Row>
            {problem && <ErrorText style={styles.details}>{problem.message}</ErrorText>}
            {!problem && Boolean(details || aside) && (
                <Row style={styles.details}>
                    <Caption color={dim} maxFontSizeMultiplier={1.3} style={[fill, styles.small]}>
                        {details}
                    </Caption>
                    <Caption color={dim} maxFontSizeMultiplier={1.3} style={styles.small}>
                        {aside}
                    </Caption>
                </Row>
            )}
        </View>
    );
}

const circle = {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
} as const;

const useStyles = themedStyles((colors) => ({
    row: {
        minHeight: 68,
        justifyContent: 'center',
        paddingVertical: 2,
        paddingHorizontal: ROW_PADDING,
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderBottomColor: colors.control,
    },
    active: { backgroundColor: colors.activeRow },
    target: { ...circle, width: TOUCH_TARGET, height: TOUCH_TARGET },
    mark: {
        ...circle,
        minWidth: 28,
        height: 28,
        paddingHorizontal: 4,
        backgroundColor: colors.control,
    },
    tick: { ...circle, width: 36, height: 36, borderWidth: 1 },
    done: { borderColor: colors.accent, backgroundColor: colors.accent },
    details: {
        alignItems: 'flex-start',
        paddingHorizontal: GUTTER - ROW_PADDING,
    },
    small: { fontSize: 13 },
}));
