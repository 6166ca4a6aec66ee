import { useBackButton } from '@/hooks/use-back-button';

import { Screen, type ScreenProps } from './screen';

/** A later step within one route. Android's back button goes a step back, as the arrow does. */
export function StepScreen(props: ScreenProps & { onBack: () => void }) {
    useBackButton(props.onBack);
    return <Screen {...props} />;
}
