import { placeInBlock } from '@/domain/workout/blocks';
import type { Entry } from '@/domain/workout/model';
import { t } from '@/locale';

/** Athletes count repeats, so a segment in a block is "Repeat 3 of 8". */
export function segmentTitle({ entry, index }: { entry: Entry; index: number }): string {
    const place = placeInBlock(entry, index);
    return place
        ? t('logger:repeatTitle', { repeat: place.repeat, repeats: place.count })
        : t('logger:segmentTitle', { number: index + 1 });
}
