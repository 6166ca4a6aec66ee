import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { useLaunch } from '@/hooks/use-launch';
import { useOverlays } from '@/stores/overlays';
import { replaceSettings } from '@/stores/settings';

import { killApp } from './device';

/** Lets queued reads, writes and short timers run out. */
export async function settle(milliseconds = 100) {
    for (let turn = 0; turn < 5; turn += 1)
        await act(() => jest.advanceTimersByTimeAsync(milliseconds / 5));
}

/** Launches the whole app on the current stand-in phone. */
export async function renderApp(initialUrl = '/') {
    killApp();
    useLaunch.setState({ status: 'opening' }, true);
    useOverlays.setState(useOverlays.getInitialState());
    replaceSettings(null);
    renderRouter('src/routes', { initialUrl });
    await settle();
}

export async function tap(...names) {
    for (const name of names) {
        fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
        await settle();
    }
}

export async function openTab(name) {
    fireEvent.press(screen.getByRole('tab', { name }));
    await settle();
}

export async function type(label, text) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await settle();
}

export { screen };
