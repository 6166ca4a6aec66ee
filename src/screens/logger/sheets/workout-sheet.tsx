import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';

import { MomentField } from '@/components/forms/moment-field';
import { Menu } from '@/components/overlays/menu';
import { t } from '@/locale';

import { useLogger, useLoggerState } from '../state/context';
import { changeDate } from '../state/entries';
import { discard, type Leave } from '../state/finish';

export function WorkoutSheet({ leave, onRepeat }: { leave: Leave; onRepeat: () => void }) {
    const logger = useLogger();
    const { date, state } = useLoggerState(({ workout }) => workout);
    const isFinished = state === 'finished';
    return (
        <>
            <MomentField
                mode="date"
                label={t('logger:workoutDate')}
                value={date}
                onChange={(chosen) => changeDate(logger, chosen)}
            />
            <Menu
                items={[
                    isFinished && { label: t('logger:doAgain'), icon: Repeat, onPress: onRepeat },
                    {
                        label: t(isFinished ? 'logger:delete.action' : 'logger:discard.action'),
                        icon: Trash,
                        isDanger: true,
                        onPress: () => discard(logger, leave),
                    },
                ]}
            />
        </>
    );
}
