import { blobAt, splitPath } from './opfs';

function download(blob: Blob, name: string) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = name;
    link.click();
}

export const shareFile = async (path: string) => download(await blobAt(path), splitPath(path).name);

export const shareText = async (text: string) =>
    download(new Blob([text], { type: 'text/plain' }), 'prompt.txt');
