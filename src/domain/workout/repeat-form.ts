import { clockText, formatDistance } from '../format';
import { LIMITS } from '../limits';
import { convertPace, paceClock, paceUnitFor } from '../pace';
import { readDistance, readNumber } from '../typing/numbers';
import { required, valueOf } from '../typing/reading';
import { readPace, readTime } from '../typing/time';
import type { RoadUnit } from '../units';
import { groupsOf } from './blocks';
import type { Entry, SegmentRow } from './model';
import { rowPaceUnit, sportOf, usualUnitOf } from './segments';

/** The Repeat form as typed. */
export interface RepeatTexts {
    count: string;
    distance: string;
    rest: string;
    pace: string;
    time: string;
}

const lastBlockOf = (entry: Entry | null) =>
    groupsOf(entry?.segments ?? [])
        .filter((group) => group.length > 1)
        .at(-1);

/** The form starts as this workout's last block, else last time's, else a classic set. */
export function startingRepeat(entry: Entry, last: Entry | null, road: RoadUnit) {
    const block = lastBlockOf(entry) ?? lastBlockOf(last);
    const isSwim = sportOf(entry) === 'swim';
    if (!block) {
        const [count, distance, rest] = isSwim ? ['10', '100', '0:20'] : ['8', '400', '1:30'];
        return { texts: { count, distance, rest, pace: '', time: '' }, isSendOff: false };
    }
    const [first] = block;
    const { distanceM, distanceUnit, timeSec, sendOffSec, restSec, targetPaceSecPerKm } = first;
    const paceUnit = rowPaceUnit(entry, first, road);
    return {
        texts: {
            count: String(block.length),
            distance: distanceM ? formatDistance(distanceM, distanceUnit) : '',
            rest: clockText((sendOffSec ?? restSec) || null),
            pace: targetPaceSecPerKm
                ? paceClock(convertPace(targetPaceSecPerKm, 'km', paceUnit))
                : '',
            time: distanceM ? '' : clockText(timeSec || null),
        },
        isSendOff: sendOffSec !== null,
    };
}

/** Reads every field, and gives the values that each repeat will have. */
export function readRepeat(texts: RepeatTexts, isSendOff: boolean, entry: Entry, road: RoadUnit) {
    const time = readTime(texts.time);
    const anyDistance = readDistance(texts.distance, sportOf(entry), usualUnitOf(entry, road));
    const readings = {
        count: required(readNumber(texts.count, { min: 1, max: LIMITS.repeatsPerBlock })),
        distance: valueOf(time) ? anyDistance : required(anyDistance),
        rest: readTime(texts.rest, isSendOff ? LIMITS.sendOffSec : LIMITS.restSec),
        pace: readPace(texts.pace),
        time,
    };
    const distance = valueOf(anyDistance);
    const distanceUnit = distance?.unit ?? usualUnitOf(entry, road);
    const paceUnit = paceUnitFor(sportOf(entry), distanceUnit, road);
    const pace = valueOf(readings.pace);
    const restSec = Math.round(valueOf(readings.rest) ?? 0) || null;

    const values = {
        distanceM: distance?.metres || null,
        distanceUnit,
        timeSec: valueOf(time) || null,
        targetPaceSecPerKm: pace ? convertPace(pace, paceUnit, 'km') : null,
        restSec: isSendOff ? null : restSec,
        sendOffSec: isSendOff ? restSec : null,
    } satisfies Partial<SegmentRow>;
    return { readings, values, paceUnit };
}
