import { download } from './share-file.web';

export const shareText = async (text: string) =>
    download(new Blob([text], { type: 'text/plain' }), 'prompt.txt');
