import { day, hold, item, lift, minutes } from '@/content/templates/template';
import type { DateRange } from '@/domain/dates';
import { EXERCISE_TYPES, type ExerciseBrief } from '@/domain/exercise';
import type { Food } from '@/domain/health';
import { LIMITS } from '@/domain/limits';
import { t } from '@/locale';

import { programsJson } from './programs/write-programs';

/** Written by the exporter, so the example can never drift from what the importer reads. */
function exampleReply(): string {
    const days = [
        day('Lift', 'gym', [lift('squat', 3, [5, 8]), hold('plank', 3, 45)]),
        day('Run', 'outdoor', [
            minutes('warm-up-jog', 10),
            item('interval-run', {
                sets: 8,
                distance: 400,
                distanceUnit: 'm',
                targetPaceSec: 270,
                restSetSec: 90,
            }),
        ]),
        day('Swim', 'gym', [
            item('freestyle', { sets: 10, distance: 100, distanceUnit: 'm', restSetSec: 20 }),
        ]),
    ];
    return JSON.stringify(JSON.parse(programsJson([{ name: 'Example', kind: 'mixed', days }])));
}

function programFormat(exercises: readonly ExerciseBrief[]): string {
    const names = EXERCISE_TYPES.map((type) => {
        const ofType = exercises.filter((exercise) => exercise.type === type);
        return `${type}: ${ofType.map(({ name }) => name).join(', ')}`;
    });
    const rules = t('ai:prompt.format', { ...LIMITS });
    return [rules, exampleReply(), t('ai:prompt.names'), ...names].join('\n\n');
}

export const questionnairePrompt = (
    answers: [question: string, answer: string][],
    exercises: readonly ExerciseBrief[],
) =>
    [
        t('ai:prompt.newProgram'),
        answers.map(([question, answer]) => `- ${question}: ${answer}`).join('\n'),
        programFormat(exercises),
    ].join('\n\n');

export const analysisPrompt = (
    programName: string,
    range: DateRange,
    exercises: readonly ExerciseBrief[],
) =>
    [t('ai:prompt.analysis', { name: programName, ...range }), programFormat(exercises)].join(
        '\n\n',
    );

export const progressPrompt = (range: DateRange) => t('ai:prompt.progress', { ...range });

export function macroPrompt(foods: readonly Food[]): string {
    const example = {
        version: 1,
        items: [{ id: foods[0]?.id, kcal: 350, proteinG: 12.5, fatG: 8 }],
    };
    const entries = foods.map(({ id, name, kcal, proteinG, fatG }) =>
        JSON.stringify({ id, name, kcal, proteinG, fatG }),
    );
    return [
        t('ai:prompt.macros'),
        JSON.stringify(example),
        t('ai:prompt.foods'),
        entries.join('\n'),
    ].join('\n\n');
}
