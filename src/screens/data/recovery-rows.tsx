import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Trash from 'lucide-react-native/icons/trash';

import { ListRow } from '@/components/layout/list-row';
import { t } from '@/locale';

export const RecoveryRows = ({ rescue, reset }: Record<'rescue' | 'reset', () => void>) => (
    <>
        <ListRow
            icon={LifeBuoy}
            label={t('data:rescue.title')}
            detail={t('data:rescue.detail')}
            onPress={rescue}
        />
        <ListRow
            icon={Trash}
            isDanger
            label={t('data:reset.title')}
            detail={t('data:reset.detail')}
            onPress={reset}
        />
    </>
);
