import { ChipChoice } from '@/components/buttons/chips';
import { SEGMENT_KINDS, STROKES } from '@/domain/exercise';
import type { SegmentRow } from '@/domain/workout/model';
import { t } from '@/locale';

type Effort = Pick<SegmentRow, 'kind' | 'stroke'>;

interface EffortChoicesProps {
    effort: Effort;
    onChange: (changes: Partial<Effort>) => void;
}

/** A segment's kind and, in the water, its stroke. */
export const EffortChoices = ({ effort, onChange }: EffortChoicesProps) => (
    <>
        {effort.stroke && (
            <ChipChoice
                label={t('logger:stroke')}
                options={STROKES}
                labelOf={(stroke) => t(`stroke.${stroke}`)}
                value={effort.stroke}
                onChange={(stroke) => onChange({ stroke })}
            />
        )}
        <ChipChoice
            label={t('logger:kind')}
            options={SEGMENT_KINDS}
            labelOf={(kind) => t(`kind.${kind}`)}
            value={effort.kind}
            onChange={(kind) => onChange({ kind })}
        />
    </>
);
