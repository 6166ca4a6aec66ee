import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { t } from '@/locale';
import { ask } from '@/stores/overlays';

import { goBack } from './go-back';

export async function confirmDiscard(): Promise<boolean> {
    const answer = await ask({
        title: t('unsaved.title'),
        message: t('unsaved.message'),
        choices: [
            { label: t('unsaved.keep'), value: false },
            { label: t('unsaved.discard'), value: true, kind: 'danger' },
        ],
    });
    return answer === true;
}

/** Asks before unsaved typing is left behind. Gives a function that leaves without asking. */
export function useLeaveGuard(hasUnsavedChanges: boolean) {
    const navigation = useNavigation();
    const isSettled = useRef(false);

    usePreventRemove(hasUnsavedChanges, async ({ data }) => {
        if (isSettled.current || (await confirmDiscard())) navigation.dispatch(data.action);
    });

    return (navigate: () => void = goBack) => {
        isSettled.current = true;
        navigate();
    };
}
