import type { PickedFile } from '@/device/file-store';
import { files } from '@/device/files';

import { inScratchFolder } from '../scratch';
import { checkReplySize } from './find-json';

export const readReplyFile = (picked: PickedFile) =>
    inScratchFolder(async (folder) => {
        const path = `${folder}/reply.json`;
        checkReplySize(picked.size);
        await files.adopt(picked, path);
        // A picker may not know the size.
        checkReplySize((await files.sizeOf(path)) ?? 0);
        return files.readText(path);
    });
