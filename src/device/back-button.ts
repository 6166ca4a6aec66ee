import { BackHandler } from 'react-native';

/** The latest caller gets Android's back button until it calls the returned function. */
export function interceptBack(onBack: () => void): () => void {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
    });
    return () => subscription.remove();
}
