import { GUIDE } from '@/content/guide';
import { templatesFor } from '@/content/templates';
import { readPrograms } from '@/transfer/programs/read-programs';
import { programsJson } from '@/transfer/programs/write-programs';
import { analysisPrompt, questionnairePrompt } from '@/transfer/prompts';

import { METRIC } from '../support/builders';
import { programFile, programText } from '../support/program-file';

const read = (text, known = GUIDE) => readPrograms(text, known, METRIC);
const cleaned = (text, known) => JSON.parse(programsJson(read(text, known).programs));
const firstExercise = (changes) =>
    cleaned(programText((first) => Object.assign(first, changes))).programs[0].days[0].exercises[0];
const FIRST = 'programs[0].days[0].exercises[0]';
const clean = programText();

describe('a reply reads as the clean file', () => {
    test.each([
        ['as it is', clean],
        [
            'with prose and a code fence',
            `Sure {friend}! Here’s the plan:\n\`\`\`json\n${clean}\n\`\`\`\nIt's [mostly] "easy". :}`,
        ],
        ['after an outline of the format', `The shape is {version: 1, programs: [...]}.\n${clean}`],
        ['given twice', `${clean}\nAgain:\n${clean}`],
        ['with a byte-order mark and CRLF', `\ufeff${clean.replaceAll('\n', '\r\n')}`],
        ['with no-break spaces', clean.replaceAll(' ', '\u00a0')],
        ['with decomposed accents', clean.normalize('NFD')],
        ['with smart quotes', clean.replace(/"([^"]*)"/g, '“$1”')],
        ['with single quotes', clean.replaceAll('"', "'")],
        ['with bare keys', clean.replace(/"(\w+)":/g, '$1:')],
        ['with trailing commas', clean.replace(/([\d"\]}])\n/g, '$1,\n')],
        [
            'with comments',
            clean
                .replace('{', '{ // it’s v1 {\n')
                .replace('"kind"', '/* ] it\'s mixed... */ "kind"'),
        ],
        ['with a comma missing', clean.replace('"sets": 3,', '"sets": 3')],
        ['with numbers as text', clean.replace(/: (\d+)/g, ': "$1"')],
        [
            'with capitals',
            clean
                .replace('"gym"', '"Gym"')
                .replace('"outdoor"', '"Outdoors"')
                .replace('Squat', 'SQUAT '),
        ],
        [
            'with extra keys',
            programText((first, file) => [(first.tempo = '3-1-1'), (file.notes = { a: [1] })]),
        ],
        [
            'with a rep range as text',
            clean.replace(/"repsMin": 8,\s*"repsMax": 12/, '"reps": "8–12"'),
        ],
        ['with a bare rep range', clean.replace(/"repsMin": 8,\s*"repsMax": 12/, '"reps": 8-12')],
        [
            'with plurals and units of reps',
            clean
                .replace('Squat', 'Squats')
                .replace(/"repsMin": 8,\s*"repsMax": 12/, '"reps": "8-12 reps"'),
        ],
        [
            'with zeros for what does not apply',
            clean.replace(
                '"durationSec"',
                '"repsMin": 0, "repsMax": 0, "distance": 0, "durationSec"',
            ),
        ],
        ['before prose that quotes a scrap', `${clean}\nTry {"sets": 4 later.`],
        ['with a bare pace', clean.replace('"4:05"', '4:05')],
        [
            'with units in the values',
            clean
                .replace(/"distance": 800,\s*"distanceUnit": "m"/, '"distance": "800 meters"')
                .replace('4:05', '4:05 min/km')
                .replace('900', '"15 min"'),
        ],
        ['without types that the guide knows', clean.replace(/"type": "\w+",/g, '')],
    ])('%s', (_how, text) => expect(cleaned(text)).toEqual(programFile()));
});

test('missing rest times get the defaults', () => {
    const settings = { restSetSec: 45, restAfterSec: 200 };
    const [program] = readPrograms(
        clean.replace(/,\s*"rest\w+": \d+/g, ''),
        GUIDE,
        settings,
    ).programs;
    expect(program.days[0].exercises[0].prescription).toMatchObject(settings);
});

test('unknown names become one custom exercise each, of the right type', () => {
    const { newExercises } = read(
        programText((_first, file) =>
            file.programs[0].days[0].exercises.push(
                { name: 'sled-drag', sets: 1, reps: 5 },
                { name: 'Hill jog', distance: 5, distanceUnit: 'km' },
                { name: 'Sculling', distance: 50, distanceUnit: 'yd' },
                { name: 'Sprints', sets: 6, durationSec: 30 },
                { name: 'L-sit', sets: 3, durationSec: 20 },
            ),
        ),
    );
    expect(newExercises.map(({ name, type }) => `${name}: ${type}`)).toEqual([
        'Sled drag: strength',
        'Hill jog: cardio',
        'Sculling: swim',
        'Sprints: cardio',
        'L-sit: strength',
    ]);
});

test('a run may be given in sets and reps alone', () => {
    expect(firstExercise({ name: 'Easy run', sets: 1, repsMin: 1, repsMax: 1 })).toMatchObject({
        type: 'cardio',
        sets: 1,
    });
});

test('a hold keeps its time, not the reps that only fill the field', () => {
    const plank = firstExercise({ name: 'Plank', repsMin: 1, repsMax: 1, durationSec: 45 });
    expect([plank.durationSec, plank.repsMin]).toEqual([45, undefined]);
});

test('a pace per mile is converted for repeats in metres', () => {
    expect(
        firstExercise({ name: 'Run', distance: 400, distanceUnit: 'm', targetPace: '8:03/mi' })
            .targetPace,
    ).toBe('5:00');
});

describe('a reply is refused', () => {
    test.each([
        [{ sets: 'x' }, 'sets'],
        [{ sets: 21 }, 'sets'],
        [{ sets: 2.5 }, 'sets'],
        [{ sets: [3] }, 'sets'],
        [{ sets: undefined }, 'sets'],
        [{ repsMin: 'AMRAP' }, 'repsMin'],
        [{ repsMin: 13 }, 'repsMin'],
        [{ repsMin: null, repsMax: null }, 'repsMin'],
        [{ restSetSec: 901 }, 'restSetSec'],
        [{ restAfterSec: -1 }, 'restAfterSec'],
        [{ name: ' ' }, 'name'],
        [{ type: 'swim' }, 'type'],
        [{ durationSec: 30 }, 'repsMin'],
        [{ distance: 40, distanceUnit: 'm' }, 'distance'],
        [{ name: 'Run', distance: 5 }, 'distanceUnit'],
        [{ name: 'Run', distance: 5, distanceUnit: 'yd' }, 'distanceUnit'],
        [{ name: 'Run', distance: 1001, distanceUnit: 'km' }, 'distance'],
        [{ name: 'Run', targetPace: 4.5 }, 'targetPace'],
    ])('with %j, naming %s', (changes, field) =>
        expect(() => firstExercise(changes)).toThrow(`${FIRST}.${field}: `),
    );

    test('naming each failing path', () => {
        const text = programText((first, file) => {
            Object.assign(first, { repsMin: 'AMRAP' });
            Object.assign(file.programs[0].days[0].exercises[1], { sets: 21, repsMin: 9 });
            Object.assign(file.programs[0].days[1], { location: 'moon' });
            file.version = 2;
        });
        const second = 'programs[0].days[0].exercises[1]';
        for (const path of [
            'version',
            `${FIRST}.repsMin`,
            `${second}.sets`,
            `${second}.repsMin`,
            'programs[0].days[1].location',
        ]) {
            expect(() => read(text)).toThrow(`${path}: `);
        }
    });

    test('as unfinished, wherever it is cut off', () => {
        for (let end = 1; end < clean.length; end += 1)
            expect(() => read(`Here:\n${clean.slice(0, end)}`)).toThrow(/unfinished/);
        expect(() => read(`${clean.slice(0, 600)}\n\`\`\`\nShall I go on?`)).toThrow(/unfinished/);
    });

    test.each([
        ['with days left out', clean.replace('"days": [', '"days": [ ...,'), /unfinished/],
        [
            'with two different programs',
            `${clean} or ${clean.replace('Iron', 'Steel')}`,
            /2 different/,
        ],
        [
            'with hundreds of commas missing',
            `{"programs": [${'"a" '.repeat(400_000)}]}`,
            /commas are missing/,
        ],
        [
            'with a comment in place of days',
            clean.replace('"days": [', '"days": [ // ... days 1 and 2 stay\n'),
            /unfinished/,
        ],
        ['without JSON', 'I am sorry, I cannot help.', /No JSON/],
        ['in UTF-16', Buffer.from(clean, 'utf16le').toString(), /UTF-8/],
        ['in Latin-1', Buffer.from(clean, 'latin1').toString(), /UTF-8/],
        ['over 2 MB', clean + 'é'.repeat(2 ** 20), /2 MB/],
        [
            'nested without end',
            `{"programs":${'['.repeat(200_000)}${']'.repeat(200_000)}}`,
            /broken/,
        ],
    ])('%s', (_how, text, message) => expect(() => read(text)).toThrow(message));
});

test.each(templatesFor('yd'))(
    'exporting $name and importing it gives the same program',
    ({ name, kind, days }) => {
        const json = programsJson([{ name, kind, days }]);
        const plans = (list) =>
            list.map((day) => [
                day.title,
                day.location,
                day.exercises.map(({ exercise, prescription }) => [exercise.id, prescription]),
            ]);
        expect(plans(read(json).programs[0].days)).toEqual(plans(days));
        expect(cleaned(json, [])).toEqual(JSON.parse(json));
    },
);

test.each([
    questionnairePrompt([['Main goal', 'Run better']], GUIDE),
    analysisPrompt('Mine', { from: '2027-01-01', to: '2027-01-06' }, GUIDE),
])('the example in a prompt imports, and the prompt names the guide’s exercises (%#)', (prompt) => {
    const { programs, newExercises } = read(prompt);
    expect(programs[0].days.map(({ title }) => title)).toEqual(['Lift', 'Run', 'Swim']);
    expect(newExercises).toEqual([]);
    expect(prompt).toContain('Romanian deadlift');
});
