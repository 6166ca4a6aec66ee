import { files } from '@/device/files';
import { newId } from '@/device/id';

import { ignoringFailure } from './tidy-folder';

/** Working files. Whatever an interrupted job leaves here is deleted at the next launch. */
export const SCRATCH = 'scratch';

export const newScratchFolder = () => `${SCRATCH}/${newId()}`;

export async function inScratchFolder<T>(work: (folder: string) => Promise<T>): Promise<T> {
    const folder = newScratchFolder();
    try {
        return await work(folder);
    } finally {
        await ignoringFailure(files.remove(folder));
    }
}
