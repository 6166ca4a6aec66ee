import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';

import { ListRow } from '@/components/layout/list-row';
import { openMenu } from '@/components/overlays/menu';
import { files } from '@/device/files';
import { shareFile } from '@/device/share-file';
import { t } from '@/locale';
import { formatMoment } from '@/locale/dates';
import { confirmDanger } from '@/stores/overlays';
import type { StampedFile } from '@/transfer/stamped-files';

export function DamagedFileRow({ file, onDeleted }: { file: StampedFile; onDeleted: () => void }) {
    async function remove() {
        const isSure = await confirmDanger(
            t('data:rescue.confirmDelete.title'),
            t('data:rescue.confirmDelete.message'),
            t('delete'),
        );
        if (isSure) await files.remove(file.path).then(onDeleted);
    }
    const label = t('data:rescue.keptFile');
    return (
        <ListRow
            icon={FileExclamationPoint}
            label={label}
            detail={t('data:rescue.keptAt', { moment: formatMoment(file.madeAt) })}
            onPress={() =>
                openMenu(label, [
                    {
                        label: t('data:rescue.shareFile'),
                        icon: Share,
                        onPress: () => shareFile(file.path),
                    },
                    { label: t('delete'), icon: Trash, isDanger: true, onPress: remove },
                ])
            }
        />
    );
}
