import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { act } from 'expo-router/testing-library';
import { AppState, BackHandler, Platform, Vibration } from 'react-native';

import { localDateOf } from '@/domain/dates';
import { readWorkout } from '@/records/workouts/read';
import * as rowFrame from '@/screens/logger/list/row-frame';

import { generateDiary } from '../../bench/diary-generator';
import { addTemplate, entryOf, log, run, segment, set, times } from '../support/builders';
import { killApp, launchDiary, newDiary, statementsOf } from '../support/device';
import { openTab, renderApp, screen, settle, tap, type } from '../support/render-app';
import { phone } from '../support/stand-ins/phone';

const LIVE = { state: 'in_progress', finishedAt: null };

async function openLogger(entries) {
    const { id } = await log(await newDiary(), entries, LIVE);
    await renderApp(`/workout/${id}`);
    return async () => {
        killApp();
        return (await run(await launchDiary(), readWorkout, id)).entries[0];
    };
}

beforeEach(() => jest.clearAllMocks());

test('the fields suppress the system keyboard, and the screen stays awake only in the logger', async () => {
    await openLogger([entryOf('squat', [set(80, 5)])]);
    expect(screen.getByLabelText('Weight, set 1').props.inputMode).toBe('none');
    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
    await tap('Back');
    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test.each([
    ['active', 1],
    ['background', 0],
])('a rest that ends while the app is %s vibrates %i times', async (state, count) => {
    const pattern = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
    await openLogger([
        entryOf(
            'squat',
            times(2, () => set(80, 5, { completedAt: null })),
        ),
    ]);
    await tap('Complete set 1');
    AppState.currentState = state;
    await settle(88_000);
    expect(pattern.mock.calls.length + notificationAsync.mock.calls.length).toBe(0);
    await settle(4000);
    expect(
        Platform.OS === 'android'
            ? pattern.mock.calls.length
            : notificationAsync.mock.calls.length / 3,
    ).toBe(count);
});

test('the screen stays awake when a repeated workout replaces the logger', async () => {
    const { id } = await log(await newDiary(), [entryOf('squat', [set(80, 5)])]);
    await renderApp(`/workout/${id}`);
    await tap('Options for this workout', 'Repeat this workout');
    const [[first], [second]] = activateKeepAwakeAsync.mock.calls;
    expect(deactivateKeepAwake).toHaveBeenCalledWith(first);
    expect(deactivateKeepAwake).not.toHaveBeenCalledWith(second);
});

test('the back button closes a sheet, then the keypad', async () => {
    const handlers = [];
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
        handlers.push(handler);
        return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
    });
    const pressBack = () => act(() => void handlers.at(-1)());
    await openLogger([entryOf('run', [segment(null, 'km', null, { completedAt: null })])]);
    await tap('Options for segment 1');
    pressBack();
    expect(screen.queryByText('Duplicate')).toBeNull();
    expect(screen.getByText('Next')).toBeTruthy();
    pressBack();
    expect(screen.queryByText('Next')).toBeNull();
});

test('a wrong value gets a message and never replaces the saved one, even key by key', async () => {
    const stored = await openLogger([entryOf('squat', [set(80, 5)])]);
    for (const text of ['5', '50', '501']) await type('Weight, set 1', text);
    expect(screen.getByText('The most is 500 kg.')).toBeTruthy();
    expect((await stored()).sets[0].weightKg).toBe(80);
});

test('the stopwatch survives a double tap and a cancelled Finish, and yields to a typed time', async () => {
    const stored = await openLogger([
        entryOf(
            'run',
            times(2, () => segment(400, 'm', null, { completedAt: null })),
        ),
    ]);
    await tap('Start stopwatch', 'Stop stopwatch');
    await settle(5000);
    await tap('Finish', 'Cancel');
    expect(screen.getByLabelText('Stop stopwatch')).toBeTruthy();
    await type('Time, segment 1', '132');
    await tap('Finish', 'Leave it out');
    expect((await stored()).segments).toMatchObject([{ timeSec: 92 }]);
});

test('a pace typed over a measured distance can be undone', async () => {
    const stored = await openLogger([entryOf('run', [segment(5, 'km', 1500)])]);
    for (const text of ['4', '45', '450']) await type('Pace, segment 1', text);
    await tap('Undo');
    expect((await stored()).segments).toMatchObject([{ distanceM: 5000, derived: null }]);
});

test('emptying a workout from History asks before it is deleted', async () => {
    const { id } = await log(await newDiary(), [entryOf('run', [segment(5, 'km', null)])]);
    await renderApp(`/workout/${id}`);
    await type('Distance, segment 1', '');
    await tap('Back');
    expect(screen.getByText('Delete this workout?')).toBeTruthy();
});

test('a failed save is shown, the typing stays, and a retry stores it all', async () => {
    const stored = await openLogger([entryOf('squat', [set(80, 5)])]);
    phone.onCall = (_name, sql) => {
        if (/^(begin|insert)/.test(sql)) throw new Error('database or disk is full');
    };
    await type('Weight, set 1', '85');
    await type('Reps, set 1', '6');
    expect(screen.getByText(/Not saved yet.*storage is full/)).toBeTruthy();
    expect(screen.getByLabelText('Weight, set 1').props.value).toBe('85');

    phone.onCall = () => {};
    await tap('Try again');
    expect(screen.queryByText(/Not saved yet/)).toBeNull();
    expect((await stored()).sets[0]).toMatchObject({ weightKg: 85, reps: 6 });
});

test('in a workout of 100 segments, a key re-renders no row but its own', async () => {
    const frames = jest.spyOn(rowFrame, 'RowFrame');
    await openLogger([
        entryOf(
            'run',
            times(100, () => segment(400, 'm', 90, { blockId: 'a' })),
        ),
    ]);
    await type('Time, segment 3', '9');
    frames.mockClear();
    await type('Time, segment 3', '92');
    expect(frames.mock.calls.map(([{ name }]) => name)).toEqual(['segment 3']);
    frames.mockRestore();
});

test('a workout past 1,000 rows is refused, naming the limit', async () => {
    await openLogger([
        entryOf('squat', [set(80, 5)]),
        entryOf(
            'dip',
            times(999, () => set(0, 5)),
        ),
    ]);
    await tap('Add set');
    expect(screen.getByText('A workout holds at most 1,000 rows.')).toBeTruthy();
});

test('the mirrors follow the database', async () => {
    const { id } = await addTemplate(await newDiary());
    await renderApp();
    expect(Object.fromEntries(phone.storage)).toMatchObject({
        activeProgramId: `"${id}"`,
        inProgressSessionId: 'null',
    });
    await tap('Next workout');
    expect(phone.storage.get('inProgressSessionId')).toHaveLength(38);
});

test('the real screens keep within ten statements an action', async () => {
    const diary = await newDiary();
    await generateDiary(diary, 30, 1, localDateOf(Date.now()));
    await log(
        diary,
        [
            entryOf('squat', [set(80, 5, { completedAt: null })]),
            entryOf('run', [segment(5, 'km', 1500)]),
        ],
        { ...LIVE, date: localDateOf(Date.now()) },
    );
    await renderApp('/more');
    const actions = {
        today: () => openTab('Today'),
        openWorkout: () => tap('Resume'),
        completeSet: () => tap('Complete set 1'),
        editSegment: () => type('Time, segment 1', '2400'),
        backToToday: () => tap('Back'),
        history: () => openTab('History'),
        month: () => tap('Month'),
        guide: () => openTab('Guide'),
        search: () => type('Search exercises', 'Squat'),
        exerciseCard: () => tap('Squat'),
    };
    const counts = {};
    for (const [name, action] of Object.entries(actions)) {
        counts[name] = (await statementsOf(action)).length;
    }
    expect(counts.exerciseCard).toBeGreaterThan(0);
    expect(Object.entries(counts).filter(([, count]) => count > 10)).toEqual([]);
});
