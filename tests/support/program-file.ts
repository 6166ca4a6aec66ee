const lift = (name, repsMin, repsMax) => ({
    name,
    sets: 3,
    repsMin,
    repsMax,
    restSetSec: 90,
    restAfterSec: 120,
});

/** A clean program file, with lifts, a name that the guide lacks, runs and a swim. */
export const programFile = () => ({
    version: 1,
    programs: [
        {
            name: 'Café triathlon',
            kind: 'mixed',
            days: [
                {
                    title: 'Iron',
                    location: 'gym',
                    exercises: [lift('Squat', 8, 12), lift('Sled drag', 6, 6)],
                },
                {
                    title: 'Laps',
                    location: 'outdoor',
                    exercises: [
                        {
                            name: 'Easy run',
                            type: 'cardio',
                            sets: 1,
                            durationSec: 900,
                            restSetSec: 0,
                            restAfterSec: 60,
                        },
                        {
                            name: 'Interval run',
                            type: 'cardio',
                            sets: 6,
                            distance: 800,
                            distanceUnit: 'm',
                            targetPace: '4:05',
                            restSetSec: 120,
                            restAfterSec: 0,
                        },
                        {
                            name: 'Freestyle',
                            type: 'swim',
                            sets: 30,
                            distance: 50,
                            distanceUnit: 'yd',
                            restSetSec: 15,
                            restAfterSec: 0,
                        },
                    ],
                },
            ],
        },
    ],
});

/** The file as text, after a change to it. */
export function programText(change = (_first, _file) => {}) {
    const file = programFile();
    change(file.programs[0].days[0].exercises[0], file);
    return JSON.stringify(file, null, 2);
}
