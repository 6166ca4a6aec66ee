import { readFileSync } from 'node:fs';

import { getDocumentAsync } from 'expo-document-picker';

import { zeroBytes } from '../../bench/damage';
import { killApp, newDiary, onPhone, statementsOf } from '../support/device';
import { fullDiary } from '../support/full-diary';
import { renderApp, screen, settle, tap } from '../support/render-app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('a diary that fails to open is explained and left alone until the user rescues it', async () => {
    await fullDiary();
    killApp();
    const path = onPhone('SQLite/db.sqlite');
    zeroBytes(path, 0, 100);
    const damaged = readFileSync(path);

    await renderApp();
    expect(screen.getByText('Your diary couldn’t be opened')).toBeTruthy();
    expect(await statementsOf(() => settle(60_000))).toEqual([]);
    expect(readFileSync(path).equals(damaged)).toBe(true);

    await tap('Reset');
    await tap('Rescue first', 'Use the rescued diary');
    expect(screen.getByText('Next workout')).toBeTruthy();
});

test('denied file access is explained, and the app stays usable', async () => {
    await newDiary();
    getDocumentAsync.mockRejectedValue(new Error('Permission denied'));
    await renderApp('/data');
    await tap('Restore');
    expect(screen.getByText(/If access was denied/)).toBeTruthy();
    await tap('OK');
    expect(screen.getByRole('button', { name: 'Create backup' })).toBeTruthy();
});
