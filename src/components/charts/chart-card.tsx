import type { ReactNode } from 'react';

import { Card } from '../layout/card';
import { fill, Row } from '../layout/stacks';
import { Text } from '../text';

interface ChartCardProps {
    title: string;
    /** The one number to take away, such as the best or the latest. */
    figure: string;
    children: ReactNode;
}

export const ChartCard = ({ title, figure, children }: ChartCardProps) => (
    <Card>
        <Row>
            <Text role="heading" variant="strong" style={fill}>
                {title}
            </Text>
            <Text variant="strong" color="accentText">
                {figure}
            </Text>
        </Row>
        {children}
    </Card>
);
