import { unzipSync } from 'fflate';

import { expect, test } from './support/app';

const zipFile = (buffer) => ({ name: 'backup.zip', mimeType: 'application/octet-stream', buffer });

async function openData(app) {
    await app.tab('More');
    await app.tap('Data');
}

async function attachVideo(app) {
    await app.restart('/exercise/squat');
    await app.chooseFile('Attach file', 'tests/fixtures/lime.webm');
    await expect(app.button('Play video')).toBeVisible();
    await app.tap('Back');
}

/** Changes the app's files from a page where the app is not running. */
async function withAppClosed(app, change) {
    await app.restart();
    await app.page.goto('/metadata.json');
    await app.page.waitForTimeout(500);
    await app.page.evaluate(change);
}

test('acceptance 10: ten sessions and a video survive backup, reset and restore', async ({
    app,
    page,
}) => {
    test.slow();
    for (let km = 1; km <= 10; km += 1) await app.logRun(km, `${km * 5} min`);
    await attachVideo(app);
    await openData(app);
    const backup = await app.download('Create backup');
    expect(
        Object.keys(unzipSync(backup)).filter((name) => name.startsWith('videos/')),
    ).toHaveLength(2);

    await app.tap('Reset', 'Skip the rescue', 'Delete everything');
    await expect(app.text('The diary is empty')).toBeVisible();
    await app.chooseFile('Restore', zipFile(backup));
    await expect(page.getByTestId('Session')).toHaveText('Sessions0 → 10');
    await app.tap('Replace my diary');
    await expect(app.button('Undo the last restore')).toBeVisible();

    await app.tap('Back');
    await app.tab('Today');
    await expect(app.text('10 km at 5:00/km')).toBeVisible();
    await app.tab('Guide');
    await app.fill({ 'Search exercises': 'Squat' });
    await app.tap('Squat', 'Play video');
    await expect
        .poll(() => page.locator('video').evaluate((video) => video.currentTime))
        .toBeGreaterThan(0.2);
});

test('a backup made by the phone’s code restores in the browser, and junk is refused', async ({
    app,
    page,
}) => {
    await openData(app);
    await app.chooseFile('Restore', zipFile(Buffer.from('hello')));
    await expect(app.dialog).toContainText('not a ZIP');
    await app.tap('OK');
    await app.chooseFile('Restore', 'tests/fixtures/backup-v1.zip');
    await app.tap('Replace my diary');
    await expect(app.text('Diary restored')).toBeVisible();
    await app.restart('/programs');
    await expect(page.getByTestId('program')).toHaveCount(2);
});

test('a video whose file is gone shows "File unavailable"', async ({ app }) => {
    await attachVideo(app);
    await withAppClosed(app, async () => {
        await (await navigator.storage.getDirectory()).removeEntry('videos', { recursive: true });
    });
    await app.open('/exercise/squat');
    await expect(app.text('File unavailable')).toBeVisible();
});

test('a diary with a zeroed header is explained and rescued', async ({ app, page }) => {
    await app.logRun('5', '2500');
    await withAppClosed(app, async () => {
        const pool = await (
            await navigator.storage.getDirectory()
        ).getDirectoryHandle('expo-sqlite');
        for await (const handle of pool.values()) {
            if ((await handle.getFile()).size <= 4096) continue;
            const stream = await handle.createWritable({ keepExistingData: true });
            await stream.write({ type: 'write', position: 4096, data: new Uint8Array(100) });
            await stream.close();
        }
    });
    await app.open();
    await expect(app.text('Your diary couldn’t be opened')).toBeVisible();
    await app.tap('Rescue database');
    await expect(page.getByTestId('Segment')).toHaveText('Segments1');
    await app.tap('Use the rescued diary');
    await expect(app.text('5 km at 5:00/km')).toBeVisible();

    await openData(app);
    await expect(app.button('Damaged file')).toBeVisible();
    await app.tap('Rescue database');
    await expect(page.getByText('Your database is sound')).toBeVisible();
});
