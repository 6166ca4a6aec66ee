import { Segmented } from '@/components/buttons/chips';
import { t } from '@/locale';

export const restLabel = (isSendOff: boolean) => t(isSendOff ? 'logger:sendOff' : 'logger:rest');

interface RestKindProps {
    isSendOff: boolean;
    onChange: (isSendOff: boolean) => void;
}

/** A fixed rest, or a send-off: a new start every so often, however long the repeat took. */
export const RestKind = ({ isSendOff, onChange }: RestKindProps) => (
    <Segmented
        label={t('logger:between')}
        options={[false, true]}
        labelOf={restLabel}
        value={isSendOff}
        onChange={onChange}
    />
);
