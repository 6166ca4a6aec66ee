import { create } from 'zustand';

import { readValue, writeValue } from '@/device/key-value';
import { deviceLocale } from '@/device/locale';
import { defaultSettings, readSettings, type Settings } from '@/domain/settings';

const withDefaults = (stored: unknown) => readSettings(stored, defaultSettings(deviceLocale()));

export const useSettings = create<Settings>(() => withDefaults(readValue('settings')));

/** Takes settings from anywhere, such as a backup; what is missing or invalid gets its default. */
export function replaceSettings(stored: unknown) {
    const settings = withDefaults(stored);
    writeValue('settings', settings);
    useSettings.setState(settings);
}

export const changeSettings = (changes: Partial<Settings>) =>
    replaceSettings({ ...useSettings.getState(), ...changes });
