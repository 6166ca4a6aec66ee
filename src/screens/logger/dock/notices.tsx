import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect } from 'react';

import { Button } from '@/components/buttons/button';
import { fill, Row } from '@/components/layout/stacks';
import { Caption, ErrorText } from '@/components/text';
import { t } from '@/locale';
import { describeError } from '@/locale/problems';
import { GUTTER, RADIUS, themedStyles } from '@/theme';

import { useLogger, useLoggerState } from '../state/context';
import { undoLastEdit } from '../state/logger';

const UNDO_OFFERED_MS = 12_000;

export function UndoBar() {
    const styles = useStyles();
    const logger = useLogger();
    const undo = useLoggerState((state) => state.undo);
    useEffect(() => {
        if (!undo) return;
        const timer = setTimeout(() => logger.setState({ undo: null }), UNDO_OFFERED_MS);
        return () => clearTimeout(timer);
    }, [logger, undo]);

    if (!undo) return null;
    return (
        <Row role="status" style={styles.notice}>
            <Caption numberOfLines={2} style={fill}>
                {undo.message}
            </Caption>
            <Button
                kind="plain"
                isCompact
                icon={Undo2}
                label={t('undo')}
                onPress={() => undoLastEdit(logger)}
            />
        </Row>
    );
}

export function SaveFailure() {
    const styles = useStyles();
    const logger = useLogger();
    const error = useLoggerState((state) => state.saveError);
    if (error === null) return null;
    return (
        <Row style={styles.notice}>
            <ErrorText numberOfLines={4} style={fill}>
                {t('logger:notSaved', { cause: describeError(error) })}
            </ErrorText>
            <Button kind="plain" isCompact label={t('retry')} onPress={logger.save} />
        </Row>
    );
}

const useStyles = themedStyles((colors) => ({
    notice: { paddingLeft: GUTTER, borderRadius: RADIUS.card, backgroundColor: colors.card },
}));
