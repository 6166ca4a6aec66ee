import type { Workout } from '@/domain/workout/model';
import { disciplinesOf } from '@/domain/workout/totals';

import { NewBests } from './new-bests';
import { SportReport } from './sport-report';

export function SegmentReports({ workout }: { workout: Workout }) {
    const disciplines = disciplinesOf(workout.entries);
    return (
        <>
            <NewBests workout={workout} />
            {disciplines.map((discipline) => (
                <SportReport
                    key={discipline.entries[0].id}
                    discipline={discipline}
                    isNamed={disciplines.length > 1}
                />
            ))}
        </>
    );
}
