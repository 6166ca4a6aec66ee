import { useIsFocused } from 'expo-router';

import { useBackButton } from '@/hooks/use-back-button';

import { Screen, type ScreenProps } from './screen';

function BackButton({ onBack }: { onBack: () => void }) {
    useBackButton(onBack);
    return null;
}

/** A later step within one route. Android's back button goes a step back, as the arrow does. */
export function StepScreen(props: ScreenProps & { onBack: () => void }) {
    const isFocused = useIsFocused();
    return (
        <>
            {isFocused && <BackButton onBack={props.onBack} />}
            <Screen {...props} />
        </>
    );
}
