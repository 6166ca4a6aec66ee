import { ScrollView, StyleSheet, View } from 'react-native';

import type { DialogState } from '@/stores/overlays';
import { RADIUS, themedStyles } from '@/theme';

import { Button } from '../buttons/button';
import { Column } from '../layout/stacks';
import { Text } from '../text';
import { Backdrop } from './backdrop';

export function Dialog({ title, message, choices, answer }: DialogState) {
    const styles = useStyles();
    return (
        <View style={[StyleSheet.absoluteFill, styles.centre]}>
            <Backdrop onDismiss={() => answer(null)} />
            <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
                <ScrollView contentContainerStyle={styles.content}>
                    <Text variant="section">{title}</Text>
                    {message ? <Text color="muted">{message}</Text> : null}
                    <Column style={styles.choices}>
                        {choices.map(({ label, value, kind }) => (
                            <Button
                                key={label}
                                label={label}
                                kind={kind}
                                onPress={() => answer(value)}
                            />
                        ))}
                    </Column>
                </ScrollView>
            </View>
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    centre: { justifyContent: 'center', padding: 20 },
    dialog: {
        maxHeight: '85%',
        borderRadius: RADIUS.card,
        borderWidth: StyleSheet.hairlineWidth,
        borderColor: colors.border,
        backgroundColor: colors.sheet,
    },
    content: { gap: 8, padding: 24 },
    choices: { marginTop: 12 },
}));
