import { sql } from 'drizzle-orm';

import type { Db } from '@/db/connection';
import type { IsoDate } from '@/domain/dates';
import { timeFloor, type Race } from '@/domain/workout/bests';

import { finishedBefore, type WorkoutMoment } from './workouts/last-time';

export interface Best {
    race: Race;
    timeSec: number;
    date: IsoDate;
}

const END_OF_TIME: WorkoutMoment = { date: '9999-12-31', startedAt: '9999' };

/** Each race's best time, null where it has none. Never stored, so it follows every edit. */
export async function readBests(
    db: Db,
    races: Race[],
    before: WorkoutMoment = END_OF_TIME,
): Promise<(Best | null)[]> {
    if (races.length === 0) return [];
    const probes = races.flatMap((race, index) =>
        race.metres.map((distanceM) => ({
            race: index,
            distanceM,
            stroke: race.stroke,
            field: race.field,
            floor: timeFloor(race, distanceM),
        })),
    );
    // Each probe walks the Segment_fastest index from the quickest time to the first that counts.
    const rows = await db.all<[number, number, IsoDate]>(sql`
        select probe.value ->> 'race', min(best."timeSec"), entry."sessionDate"
        from json_each(${JSON.stringify(probes)}) probe
        cross join "Segment" best on best.rowid = (
            select g.rowid from "Segment" g
            cross join "SessionExercise" e on e."id" = g."sessionExerciseId"
            cross join "Exercise" x on x."id" = e."exerciseId"
            cross join "Session" s on s."id" = e."sessionId"
            where g."distanceM" = probe.value ->> 'distanceM'
            and g."stroke" is probe.value ->> 'stroke'
            and g."timeSec" > probe.value ->> 'floor'
            and g."completedAt" is not null and g."derived" is null
            and ${finishedBefore(before)}
            and case probe.value ->> 'field'
                when 'runs' then x."isRun"
                when 'pool' then e."poolLength" is not null
                else x."id" = probe.value ->> 'field' end
            order by g."timeSec" limit 1)
        cross join "SessionExercise" entry on entry."id" = best."sessionExerciseId"
        group by 1`);

    return races.map((race, index) => {
        const row = rows.find(([raceIndex]) => raceIndex === index);
        return row ? { race, timeSec: row[1], date: row[2] } : null;
    });
}
