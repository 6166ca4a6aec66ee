import { router, useLocalSearchParams } from 'expo-router';

import { now } from '@/device/clock';
import { diffDays, type DayChange, type ItemChange } from '@/domain/program-diff';
import { useDiary } from '@/hooks/use-diary';
import { t } from '@/locale';
import { describePlanned, describeProgram } from '@/locale/programs';
import { joinFacts } from '@/locale/workouts';
import { showToast } from '@/stores/overlays';
import { useSettings } from '@/stores/settings';
import { applyImport, planImport, type ImportPlan } from '@/transfer/programs/import-programs';

import { ReplyFlow } from './reply-flow';
import { ReviewList, type ReviewLine } from './review-list';

function itemLine({ change, item, before }: ItemChange, newIds: Set<string>): ReviewLine {
    const { id, name, type } = item.exercise;
    return {
        level: 'item',
        title: name,
        change,
        details: [
            joinFacts([
                describePlanned(item),
                newIds.has(id) && t('ai:import.newExercise', { type }),
            ]),
            before && t('ai:import.was', { before: describePlanned(before) }),
        ],
    };
}

function dayLine({ change, day, before, isMoved, isReordered }: DayChange): ReviewLine {
    const isRelabelled = before && (before.title !== day.title || before.location !== day.location);
    const names = day.exercises.map(({ exercise }) => exercise.name).join(', ');
    return {
        level: 'group',
        title: day.title,
        change,
        details: [
            t(`location.${day.location}`),
            isRelabelled &&
                t('ai:import.was', {
                    before: joinFacts([before.title, t(`location.${before.location}`)]),
                }),
            isMoved && t('ai:import.moved'),
            isReordered && t('ai:import.reordered', { names }),
        ],
    };
}

function reviewLines({ programs, newExercises }: ImportPlan): ReviewLine[] {
    const newIds = new Set(newExercises.map(({ id }) => id));
    return programs.flatMap(({ before, after }) => {
        const days = diffDays(before?.days ?? [], after.days);
        const heading: ReviewLine = {
            level: 'top',
            title: after.name,
            details: [
                joinFacts([
                    t(before ? 'ai:import.updatedProgram' : 'ai:import.newProgram'),
                    describeProgram(after),
                ]),
                before !== null &&
                    before.name !== after.name &&
                    t('ai:import.renamed', { name: before.name }),
                before !== null && days.length === 0 && t('ai:import.noChanges'),
            ],
        };
        return [
            heading,
            ...days.flatMap((day) => [
                dayLine(day),
                ...day.items.map((item) => itemLine(item, newIds)),
            ]),
        ];
    });
}

export function ProgramImportScreen() {
    const { from, updates = null } = useLocalSearchParams<{ from?: string; updates?: string }>();
    const diary = useDiary();
    const source = from === 'ai' ? 'ai' : 'import';
    return (
        <ReplyFlow
            title={t(source === 'ai' ? 'ai:import.replyTitle' : 'ai:import.title')}
            plan={(db, text) => planImport(db, text, updates, useSettings.getState())}
            review={(plan) => <ReviewList lines={reviewLines(plan)} />}
            apply={async (plan) => {
                await applyImport(diary, plan, source, now());
                showToast(t('ai:import.applied'));
            }}
            leaveTo={() => router.dismissTo('/programs')}
        />
    );
}
