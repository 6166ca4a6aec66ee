import { files } from '@/device/files';
import { shareFile } from '@/device/share-file';
import { zipFolder } from '@/device/zip';

import { newScratchFolder } from '../scratch';

export interface TextFile {
    name: string;
    text: string;
}

const LONGEST_NAME = 40;

/** A user's text as part of a file name that is safe on every system. */
export const fileNamePart = (text: string) =>
    Array.from(text.normalize('NFC').replace(/[^\p{L}\p{M}\p{N}]+/gu, '-'))
        .slice(0, LONGEST_NAME)
        .join('')
        .replace(/^-|-$/g, '');

/** Shares exactly these files: one as it is, several as a ZIP built in a fresh folder. */
export async function shareTextFiles(textFiles: readonly TextFile[], zipName: string) {
    // It stays until the next launch, because the receiving app may read it later.
    const folder = newScratchFolder();
    for (const { name, text } of textFiles) await files.write(`${folder}/files/${name}`, text);
    const [only, ...others] = textFiles;
    if (only && others.length === 0) return shareFile(`${folder}/files/${only.name}`);
    await zipFolder(`${folder}/files`, `${folder}/${zipName}`, true);
    await shareFile(`${folder}/${zipName}`);
}
