import { drizzleOver } from '@/db/connection';
import { SCHEMA_VERSION } from '@/db/migrate';
import { exportDatabase } from '@/device/database-files';
import { files } from '@/device/files';
import { zipFolder } from '@/device/zip';
import type { Instant } from '@/domain/dates';
import { Refusal } from '@/domain/refusal';
import type { Settings } from '@/domain/settings';
import { t } from '@/locale';
import { saveDeviceState } from '@/records/app-meta';
import { countRows } from '@/records/database/inspect';
import { listVideoFiles } from '@/records/exercises';

import { inScratchFolder } from '../scratch';
import { stampedName } from '../stamped-files';
import { ignoringFailure, tidyFolder } from '../tidy-folder';
import { isVideoPath, VIDEOS } from '../videos';
import { prepareCopy, type DeviceDiary } from '../working-copy';
import { checkBackup } from './check';
import { DATABASE_ENTRY, MANIFEST_ENTRY, type Manifest, type OnStep } from './format';
import { BACKUPS } from './latest-zip';

export interface BackupJob {
    diary: DeviceDiary;
    settings: Settings;
    now: Instant;
    onStep: OnStep;
}

async function stageContents({ diary, settings, now }: BackupJob, folder: string) {
    // One turn in the queue, so that the copy, its counts and its videos are of the same moment.
    const { counts, attached } = await diary.borrow(async (connection) => {
        await exportDatabase(connection, `${folder}/${DATABASE_ENTRY}`);
        return {
            counts: await countRows(connection),
            attached: await listVideoFiles(drizzleOver(connection.query)),
        };
    });
    const manifest: Manifest = { schemaVersion: SCHEMA_VERSION, createdAt: now, counts, settings };
    await files.write(`${folder}/${MANIFEST_ENTRY}`, JSON.stringify(manifest, null, 2));

    await files.makeFolder(`${folder}/${VIDEOS}`);
    const videos = new Map<string, number>();
    for (const path of attached.filter(isVideoPath)) {
        const size = await files.sizeOf(path);
        if (size === null) continue;
        await files.copy(path, `${folder}/${path}`);
        videos.set(path, size);
    }
    return videos;
}

/** Writes a ZIP of the whole diary into a folder, once it has passed the checks of a restore. */
export function archiveDiary(job: BackupJob, destination: string): Promise<string> {
    return inScratchFolder(async (folder) => {
        const [contents, zipPath] = [`${folder}/contents`, `${folder}/backup.zip`];
        job.onStep('copying');
        const videos = await stageContents(job, contents);
        job.onStep('packing');
        await zipFolder(contents, zipPath, videos.size === 0);
        await files.remove(contents);

        job.onStep('checking');
        const checked = await prepareCopy((workspace) => checkBackup(zipPath, workspace));
        await checked.workspace.discard();
        const whole = checked.videos.filter(({ name, size }) => videos.get(name) === size);
        if (whole.length !== videos.size) throw new Refusal(t('data:refused.damagedZip'));

        const path = `${destination}/${stampedName('workout-diary', job.now, 'zip')}`;
        await files.move(zipPath, path);
        return path;
    });
}

/** Makes the latest ZIP and gives its path. The one before is deleted only afterwards. */
export async function createBackup(job: BackupJob): Promise<string> {
    const lastZipPath = await archiveDiary(job, BACKUPS);
    await job.diary.write((db) => saveDeviceState(db, { lastZipPath, lastZipAt: job.now }));
    await ignoringFailure(tidyFolder(BACKUPS, [lastZipPath]));
    return lastZipPath;
}
