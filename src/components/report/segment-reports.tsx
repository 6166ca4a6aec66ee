import { SPORTS } from '@/domain/exercise';
import type { Workout } from '@/domain/workout/model';

import { NewBests } from './new-bests';
import { SportReport } from './sport-report';

export const SegmentReports = ({ workout }: { workout: Workout }) => (
    <>
        <NewBests workout={workout} />
        {SPORTS.map((sport) => (
            <SportReport key={sport} sport={sport} entries={workout.entries} />
        ))}
    </>
);
