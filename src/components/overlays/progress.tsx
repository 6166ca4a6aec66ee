import { StyleSheet, View } from 'react-native';

import { Card } from '../layout/card';
import { Spinner } from '../layout/states';
import { Text } from '../text';
import { Backdrop } from './backdrop';

const stayOpen = () => undefined;

/** Names the step that a long job is at. It can't be dismissed. */
export const Progress = ({ step }: { step: string }) => (
    <View style={[StyleSheet.absoluteFill, styles.centre]}>
        <Backdrop onDismiss={stayOpen} />
        <Card>
            <Spinner />
            <Text role="status" aria-live="polite" variant="strong" style={styles.step}>
                {step}
            </Text>
        </Card>
    </View>
);

const styles = StyleSheet.create({
    centre: { justifyContent: 'center', padding: 32 },
    step: { textAlign: 'center' },
});
