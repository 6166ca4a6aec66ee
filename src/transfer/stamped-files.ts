import { files } from '@/device/files';
import type { Instant } from '@/domain/dates';

/** A name that holds the moment, in UTC, so that the file tells its own age. */
export const stampedName = (prefix: string, moment: Instant, extension: string) =>
    `${prefix}-${moment.slice(0, 19).replaceAll(':', '')}Z.${extension}`;

export interface StampedFile {
    path: string;
    madeAt: Instant;
}

/** The stamped files in a folder, newest first. */
export async function listStamped(folder: string): Promise<StampedFile[]> {
    return (await files.list(folder))
        .sort()
        .reverse()
        .flatMap((name) => {
            const [, hour, minute, second] = /(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d)Z/.exec(name) ?? [];
            return hour
                ? [{ path: `${folder}/${name}`, madeAt: `${hour}:${minute}:${second}.000Z` }]
                : [];
        });
}
