import Ellipsis from 'lucide-react-native/icons/ellipsis';

import { t } from '@/locale';

import { IconButton, type ButtonKind } from './button';

interface OptionsButtonProps {
    /** What the options are for, for screen readers. */
    name: string;
    kind?: ButtonKind;
    onPress: () => void;
}

export const OptionsButton = ({ name, kind = 'plain', onPress }: OptionsButtonProps) => (
    <IconButton icon={Ellipsis} kind={kind} label={t('optionsFor', { name })} onPress={onPress} />
);
