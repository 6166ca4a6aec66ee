import { files } from '@/device/files';

/** Deletes whatever in a folder is not among the paths to keep. */
export async function tidyFolder(folder: string, keptPaths: readonly (string | null)[] = []) {
    for (const name of await files.list(folder)) {
        if (!keptPaths.includes(`${folder}/${name}`)) await files.remove(`${folder}/${name}`);
    }
}

/** For clearing up after work that is already safely done; a leftover goes with the next tidy. */
export const ignoringFailure = (work: Promise<unknown>) => work.catch(() => undefined);
