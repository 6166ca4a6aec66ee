import Play from 'lucide-react-native/icons/play';

import { Button } from '@/components/buttons/button';
import { Card } from '@/components/layout/card';
import { Column } from '@/components/layout/stacks';
import { Text } from '@/components/text';

interface StartCardProps {
    title: string;
    detail: string;
    action: string;
    onPress: () => void;
}

/** The lime card that gets the athlete into the logger. */
export const StartCard = ({ title, detail, action, onPress }: StartCardProps) => (
    <Card isLive>
        <Column gap={2}>
            <Text variant="section" color="onAccent">
                {title}
            </Text>
            <Text variant="caption" color="onAccent">
                {detail}
            </Text>
        </Column>
        <Button kind="primaryOnAccent" icon={Play} label={action} onPress={onPress} />
    </Card>
);
