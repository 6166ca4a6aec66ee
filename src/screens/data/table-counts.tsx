import { Card } from '@/components/layout/card';
import { fill, Row } from '@/components/layout/stacks';
import { Caption, Text } from '@/components/text';
import { t } from '@/locale';

const TABLE_LABELS = Object.entries(t('data:table', { returnObjects: true }));

interface TableCountsProps {
    heading: string;
    cellFor: (table: string) => { text: string; isAlarming: boolean };
}

/** One figure for each of the diary's tables, under the names that users know. */
export const TableCounts = ({ heading, cellFor }: TableCountsProps) => (
    <Card>
        <Caption style={{ textAlign: 'right' }}>{heading}</Caption>
        {TABLE_LABELS.map(([table, label]) => {
            const { text, isAlarming } = cellFor(table);
            return (
                <Row key={table} accessible testID={table}>
                    <Text style={fill}>{label}</Text>
                    <Text variant="strong" color={isAlarming ? 'danger' : 'text'}>
                        {text}
                    </Text>
                </Row>
            );
        })}
    </Card>
);
