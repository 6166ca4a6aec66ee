import { View } from 'react-native';

import type { IsoDate } from '@/domain/dates';
import { t } from '@/locale';
import { formatFullDate } from '@/locale/dates';
import { RADIUS, themedStyles, TOUCH_TARGET } from '@/theme';

import { Touchable } from '../buttons/touchable';
import { Text } from '../text';

interface DayCircleProps {
    date: IsoDate;
    isTrained: boolean;
    isToday: boolean;
    isChosen: boolean;
    onPress: (date: IsoDate) => void;
}

/** A day in the week strip or the month: lime if trained, ringed if today, underlined if chosen. */
export function DayCircle({ date, isTrained, isToday, isChosen, onPress }: DayCircleProps) {
    const styles = useStyles();
    const name = formatFullDate(date);
    return (
        <Touchable
            aria-label={isTrained ? t('trainedDay', { date: name }) : name}
            isOn={isChosen}
            onPress={() => onPress(date)}
            style={styles.target}
        >
            <View style={[styles.circle, isTrained && styles.trained, isToday && styles.today]}>
                <Text
                    variant="strong"
                    color={isTrained ? 'onAccent' : isToday || isChosen ? 'text' : 'muted'}
                    maxFontSizeMultiplier={1.2}
                >
                    {Number(date.slice(-2))}
                </Text>
            </View>
            <View style={[styles.mark, isChosen && styles.chosen]} />
        </Touchable>
    );
}

const useStyles = themedStyles((colors) => ({
    target: { minWidth: TOUCH_TARGET, alignItems: 'center', gap: 4 },
    circle: {
        width: 40,
        height: 40,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
        borderWidth: 1,
        borderColor: colors.border,
    },
    trained: { backgroundColor: colors.accent, borderColor: colors.accent },
    today: { borderWidth: 2, borderColor: colors.text },
    mark: { width: 20, height: 4, borderRadius: 2 },
    chosen: { backgroundColor: colors.text },
}));
