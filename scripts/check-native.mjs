// Generates the Android and iOS projects in a temporary folder and checks what they promise users.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const project = mkdtempSync(join(tmpdir(), 'workout-diary-native-'));
const read = (path) => readFileSync(join(project, path), 'utf8');

try {
    for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
        cpSync(name, join(project, name), { recursive: true });
    }
    symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
    execFileSync(process.execPath, [resolve('scripts/expo.mjs'), 'prebuild', '--no-install'], {
        cwd: project,
        stdio: 'inherit',
    });

    const manifest = read('android/app/src/main/AndroidManifest.xml');
    const permissions = [
        ...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g),
    ];
    const named = (isRemoved) =>
        permissions
            .filter(([, , rest]) => rest.includes('"remove"') === isRemoved)
            .map(([, name]) => name);
    // The one request is for a video link, after a tap on Play.
    assert.deepEqual(named(false), ['INTERNET', 'VIBRATE']);
    assert.deepEqual(named(true), [
        'READ_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
        'WRITE_EXTERNAL_STORAGE',
    ]);
    assert.match(manifest, /android:allowBackup="false"/);
    assert.match(manifest, /expo\.modules\.updates\.ENABLED" android:value="false"/);

    assert.match(read('ios/WorkoutDiary/AppDelegate.swift'), /isExcludedFromBackup = true/);
    assert.match(
        read('ios/WorkoutDiary/Supporting/Expo.plist'),
        /EXUpdatesEnabled<\/key>\s*<false/,
    );
    assert.doesNotMatch(read('ios/WorkoutDiary/Info.plist'), /UsageDescription|UIBackgroundModes/);
    assert.doesNotMatch(readFileSync('package-lock.json', 'utf8'), /"node_modules\/expo-updates"/);
    console.log('Native projects: backups excluded, no unused permission, no update service.');
} finally {
    rmSync(project, { recursive: true });
}
