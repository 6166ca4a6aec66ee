import { unzipSync, zipSync, type Zippable } from 'fflate';

import { blobAt, bytesOf, filesBelow, writeAt } from './opfs';
import type { ZipEntry } from './zip';

const readZip = async (zipPath: string) => bytesOf(await blobAt(zipPath));

export async function zipFolder(folder: string, zipPath: string, compresses: boolean) {
    const contents: Zippable = {};
    for (const [path, blob] of await filesBelow(folder)) contents[path] = await bytesOf(blob);
    await writeAt(zipPath, zipSync(contents, { level: compresses ? 1 : 0 }));
}

export async function listZip(zipPath: string): Promise<ZipEntry[]> {
    const entries: ZipEntry[] = [];
    unzipSync(await readZip(zipPath), {
        filter({ name, originalSize }) {
            entries.push({ path: name, size: originalSize, isDirectory: /[/\\]$/.test(name) });
            return false;
        },
    });
    return entries;
}

export async function unzipEntries(zipPath: string, folder: string, paths: string[]) {
    const wanted = new Set(paths);
    const contents = unzipSync(await readZip(zipPath), { filter: ({ name }) => wanted.has(name) });
    for (const [path, bytes] of Object.entries(contents)) {
        await writeAt(`${folder}/${path.replaceAll('\\', '/')}`, bytes);
    }
}
