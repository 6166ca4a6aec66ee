import {
    appendRepeats,
    duplicateRows,
    groupsOf,
    moveRows,
    repeatsOf,
} from '@/domain/workout/blocks';
import { copyLast } from '@/domain/workout/copy-last';
import { rowToAppend } from '@/domain/workout/entries';
import { distanceText, fieldAfter, typeInto } from '@/domain/workout/fields';
import { gapToPar, parFor, parTime } from '@/domain/workout/par';
import { readRepeat, startingRepeat } from '@/domain/workout/repeat-form';
import { stepDistance, withPool } from '@/domain/workout/segments';
import { startStopwatch, stopStopwatch } from '@/domain/workout/timers';

import { after, entryOf, KIT, METRIC, NOW, segment, workoutOf } from '../support/builders';

const planned = (distance, changes) =>
    segment(distance, 'm', null, { completedAt: null, ...changes });
const block = (count, distance, changes) => repeatsOf(planned(distance, changes), count, KIT.newId);
const shape = (entry) =>
    groupsOf(entry.segments).map((group) => `${group.length}×${group[0].distanceM}`);

function typeAll(steps, settings = METRIC) {
    const entry = entryOf('run');
    return steps.reduce(
        (row, [field, text]) => typeInto({ entry, row }, field, text, settings, NOW).row,
        rowToAppend(entry, { ...KIT, settings }),
    );
}

describe('any two values give the third', () => {
    test.each([
        [
            [
                ['time', '4000'],
                ['pace', '520'],
            ],
        ],
        [
            [
                ['pace', '520'],
                ['time', '4000'],
            ],
        ],
    ])('%j gives the distance', (steps) => {
        const row = typeAll(steps);
        expect([distanceText(row), row.derived, row.completedAt]).toEqual([
            '7.5 km',
            'distance',
            NOW,
        ]);
    });

    test.each([
        [
            [
                ['distance', '10'],
                ['pace', '500'],
            ],
        ],
        [
            [
                ['pace', '500'],
                ['distance', '10'],
            ],
        ],
    ])('%j gives the time', (steps) =>
        expect(typeAll(steps)).toMatchObject({ timeSec: 3000, derived: 'time' }),
    );

    test('in miles on a treadmill', () => {
        expect(
            distanceText(
                typeAll(
                    [
                        ['time', '3000'],
                        ['pace', '1000'],
                    ],
                    { ...METRIC, distanceUnit: 'mi' },
                ),
            ),
        ).toBe('3 mi');
    });

    test('until the derived one is typed over', () => {
        const row = typeAll([
            ['time', '4000'],
            ['pace', '520'],
            ['distance', '8'],
        ]);
        expect(row).toMatchObject({
            distanceM: 8000,
            timeSec: 2400,
            derived: null,
            typedPaceSecPerKm: null,
        });
    });

    test('within the limits', () => {
        const typed = typeInto(
            { entry: entryOf('run'), row: segment(null, 'km', 360_000) },
            'pace',
            '1',
            METRIC,
            NOW,
        );
        expect(typed).toEqual({ ok: false, problem: { code: 'derivedTooLarge' } });
    });
});

test('one value completes a row, and emptying it takes that back', () => {
    expect(typeAll([['time', '3000']]).completedAt).toBe(NOW);
    expect(typeAll([['pace', '500']]).completedAt).toBeNull();
    expect(
        typeAll([
            ['distance', '5'],
            ['distance', ''],
        ]).completedAt,
    ).toBeNull();
});

test('a copied time does not follow its row to another distance', () => {
    const place = { entry: entryOf('run'), row: segment(5, 'km', 1500, { completedAt: null }) };
    const timeAfter = (text) => typeInto(place, 'distance', text, METRIC, NOW).row.timeSec;
    expect([timeAfter('5'), timeAfter('6')]).toEqual([1500, null]);
});

describe('blocks', () => {
    const entry = entryOf('run', [planned(2000), ...block(3, 400), planned(1000)]);
    const repeats = entry.segments.slice(1, 4);

    test('take the place of an empty row', () => {
        expect(shape(appendRepeats(entryOf('run', [planned(null)]), block(8, 400)))).toEqual([
            '8×400',
        ]);
    });

    test('lead Next from time to time', () => {
        expect(
            fieldAfter(workoutOf([entry]), { entry, row: repeats[0], index: 1 }, 'time'),
        ).toEqual({
            rowId: repeats[1].id,
            field: 'time',
        });
    });

    test('move whole, and are never split by a row that moves past', () => {
        expect(shape(moveRows(entry, repeats, -1))).toEqual(['3×400', '1×2000', '1×1000']);
        expect(shape(moveRows(entry, [entry.segments[4]], -1))).toEqual([
            '1×2000',
            '1×1000',
            '3×400',
        ]);
        expect(moveRows(entry, [repeats[0]], -1)).toBeNull();
        expect(moveRows(entry, [repeats[0]], 1).segments[2]).toBe(repeats[0]);
    });

    test('duplicate as a block of their own, or grow by a duplicated repeat', () => {
        expect(shape(duplicateRows(entry, repeats, KIT.newId))).toEqual([
            '1×2000',
            '3×400',
            '3×400',
            '1×1000',
        ]);
        expect(shape(duplicateRows(entry, [repeats[1]], KIT.newId))).toEqual([
            '1×2000',
            '4×400',
            '1×1000',
        ]);
    });

    test('come back whole with Copy last', () => {
        expect(shape(copyLast(entryOf('run', [planned(null)]), entry, KIT.newId))).toEqual(
            shape(entry),
        );
    });

    test('of a program keep their count and target under Copy last', () => {
        const today = entryOf('run', block(3, 400, { targetPaceSecPerKm: 220 }));
        const copied = copyLast(
            today,
            entryOf('run', [segment(400, 'm', 90), segment(400, 'm', 91)]),
            KIT.newId,
            true,
        );
        expect(copied.segments.map((row) => [row.timeSec, row.targetPaceSecPerKm])).toEqual([
            [90, 220],
            [91, 220],
            [91, 220],
        ]);
    });

    test('are read from the Repeat form, up to 100 repeats', () => {
        const swim = entryOf('swim', [], { poolUnit: 'yd' });
        const texts = { ...startingRepeat(swim, null, 'km').texts, rest: '145' };
        expect(readRepeat(texts, true, swim, 'km').values).toMatchObject({
            distanceM: 91.44,
            sendOffSec: 105,
            restSec: null,
        });
        expect(
            readRepeat({ ...texts, count: '101' }, true, swim, 'km').readings.count.problem,
        ).toEqual({ code: 'tooLarge', limit: '100' });
    });
});

describe('the pool', () => {
    test('steps by a length', () => {
        const entry = entryOf('swim', [], { poolLength: 25, poolUnit: 'yd' });
        expect(distanceText(stepDistance(entry, segment(100, 'yd', null), 1))).toBe('125 yd');
        expect(distanceText(stepDistance(entry, segment(115, 'yd', null), 1))).toBe('125 yd');
    });

    test('changes the unit only of rows still to swim', () => {
        const entry = withPool(entryOf('swim', [segment(100, 'm', 90), planned(100)]), {
            poolLength: 25,
            poolUnit: 'yd',
        });
        expect(entry.segments.map(distanceText)).toEqual(['100 m', '100 yd']);
    });
});

describe('par', () => {
    const last = entryOf('run', [segment(400, 'm', 90), segment(400, 'm', 94)]);

    test('is the same repeat of last time', () => {
        const entry = entryOf('run', [segment(400, 'm', 92), segment(400, 'm', 92)]);
        const gaps = entry.segments.map((row, index) =>
            gapToPar(row, parFor(entry, index, last).secPerKm, 'km'),
        );
        expect(gaps).toEqual([5, -5]);
    });

    test('is the target where there is one', () => {
        const entry = entryOf('run', [planned(400, { targetPaceSecPerKm: 220 })]);
        expect(parTime(entry.segments[0], parFor(entry, 0, last))).toEqual({
            source: 'target',
            seconds: 88,
        });
    });
});

test('the stopwatch fills the time and rests for what remains of the send-off', () => {
    const entry = entryOf('swim', block(2, 100, { sendOffSec: 105 }));
    const running = startStopwatch(
        workoutOf([entry], { state: 'in_progress' }),
        entry.segments[0].id,
        NOW,
    );
    const stopped = stopStopwatch(running, after(92.47));
    expect(stopped.entries[0].segments[0]).toMatchObject({
        timeSec: 92.47,
        completedAt: after(92.47),
    });
    expect(stopped).toMatchObject({ stopwatchSegmentId: null, restEndsAt: after(105) });
});
