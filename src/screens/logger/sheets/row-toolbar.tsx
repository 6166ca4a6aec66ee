import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';

import { Touchable } from '@/components/buttons/touchable';
import { Row } from '@/components/layout/stacks';
import { Text } from '@/components/text';
import { newId } from '@/device/id';
import { duplicateRows, moveRows } from '@/domain/workout/blocks';
import { removeRows } from '@/domain/workout/edit';
import type { Entry, Row as WorkoutRow } from '@/domain/workout/model';
import { t } from '@/locale';
import { closeSheet } from '@/stores/overlays';
import { RADIUS, themedStyles, useColors } from '@/theme';

import { useLogger } from '../state/context';
import { editEntry } from '../state/logger';

interface Tool {
    label: string;
    Icon: LucideIcon;
    /** The entry after this tool, or null where it can't be used. */
    apply: () => Entry | null;
    isOff?: boolean;
    undoable?: string;
}

/** Duplicate, move and delete, for one row or a whole block. */
export function RowToolbar({ entry, rows }: { entry: Entry; rows: readonly WorkoutRow[] }) {
    const styles = useStyles();
    const colors = useColors();
    const logger = useLogger();
    const move = (step: -1 | 1) => ({
        apply: () => moveRows(entry, rows, step),
        isOff: moveRows(entry, rows, step) === null,
    });
    const tools: Tool[] = [
        { label: t('duplicate'), Icon: Copy, apply: () => duplicateRows(entry, rows, newId) },
        { label: t('moveUp'), Icon: ArrowUp, ...move(-1) },
        { label: t('moveDown'), Icon: ArrowDown, ...move(1) },
        {
            label: t('delete'),
            Icon: Trash,
            apply: () => removeRows(entry, rows),
            undoable: t('logger:rowsDeleted', { count: rows.length }),
        },
    ];

    function runTool({ apply, undoable }: Tool) {
        closeSheet();
        editEntry(logger, entry.id, () => apply() ?? entry, { undoable });
    }

    return (
        <Row gap={4}>
            {tools.map((tool) => {
                const ink = tool.undoable ? 'danger' : 'text';
                return (
                    <Touchable
                        key={tool.label}
                        disabled={tool.isOff}
                        onPress={() => runTool(tool)}
                        style={styles.tool}
                    >
                        <tool.Icon size={20} color={colors[ink]} />
                        <Text variant="label" color={ink} style={styles.label}>
                            {tool.label}
                        </Text>
                    </Touchable>
                );
            })}
        </Row>
    );
}

const useStyles = themedStyles((colors) => ({
    tool: {
        flex: 1,
        minHeight: 60,
        alignSelf: 'stretch',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 4,
        borderRadius: RADIUS.field,
        backgroundColor: colors.card,
    },
    label: { textAlign: 'center' },
}));
