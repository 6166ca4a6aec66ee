import { blobAt, splitPath } from './opfs';

export function download(blob: Blob, name: string) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = name;
    link.click();
}

export const shareFile = async (path: string) => download(await blobAt(path), splitPath(path).name);
