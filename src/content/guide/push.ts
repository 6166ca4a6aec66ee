import { exercisesOf } from './guide-exercise';

export const PUSH = exercisesOf('strength', [
    {
        id: 'bench-press',
        name: 'Bench press',
        muscleGroups: ['chest', 'triceps', 'shoulders'],
        technique:
            'Lie with your eyes under the bar, your shoulder blades pulled together and your feet planted. Lower the bar to your breastbone, then press it back over your shoulders. Use safety arms or a spotter.',
        mistakes: [
            'Bouncing the bar off the chest',
            'Elbows flared straight out',
            'Hips leaving the bench',
        ],
    },
    {
        id: 'incline-bench-press',
        name: 'Incline bench press',
        muscleGroups: ['chest', 'shoulders'],
        technique:
            'Set the bench to about 30 degrees. Lower the bar to just under your collarbones with upright forearms, and press straight up.',
        mistakes: [
            'A bench so steep that the shoulders take over',
            'Touching as low as in a flat press',
        ],
    },
    {
        id: 'close-grip-bench-press',
        name: 'Close-grip bench press',
        muscleGroups: ['triceps', 'chest'],
        technique:
            'Grip the bar at shoulder width. Keep your elbows near your ribs as you lower it to your lower chest, then press to straight arms.',
        mistakes: ['Hands so close that the wrists bend', 'Elbows drifting outwards'],
    },
    {
        id: 'dumbbell-bench-press',
        name: 'Dumbbell bench press',
        muscleGroups: ['chest', 'triceps'],
        technique:
            'Sit with the dumbbells on your thighs and roll back with them. Lower them beside your chest, then press up and slightly together.',
        mistakes: ['Dropping the dumbbells out to the sides', 'Stopping well above the chest'],
    },
    {
        id: 'incline-dumbbell-press',
        name: 'Incline dumbbell press',
        muscleGroups: ['chest', 'shoulders'],
        technique:
            'On a low incline, hold the dumbbells over your shoulders. Lower them to your upper chest with your elbows a little tucked, and press.',
        mistakes: ['Arching until the incline is lost', 'Shrugging towards the ears'],
    },
    {
        id: 'dumbbell-floor-press',
        name: 'Dumbbell floor press',
        muscleGroups: ['chest', 'triceps'],
        technique:
            'Lie on the floor with bent knees and a dumbbell in each hand. Lower until your upper arms rest on the floor, pause, and press.',
        mistakes: ['Bouncing the elbows off the floor', 'Wrists bending backwards'],
    },
    {
        id: 'machine-chest-press',
        name: 'Machine chest press',
        muscleGroups: ['chest', 'triceps'],
        technique:
            'Set the seat so that the handles are level with the middle of your chest. Press with your back on the pad and return until your chest is stretched.',
        mistakes: ['Shoulders rolling forward at the end', 'A seat set too low'],
    },
    {
        id: 'dumbbell-fly',
        name: 'Dumbbell fly',
        muscleGroups: ['chest'],
        technique:
            'Hold light dumbbells above your chest with your elbows slightly bent. Open your arms in a wide arc until you feel a stretch, then bring them back together.',
        mistakes: ['Going deeper than the shoulders allow', 'Bending the arms into a press'],
    },
    {
        id: 'cable-fly',
        name: 'Cable fly',
        muscleGroups: ['chest'],
        technique:
            'Stand a step ahead of the pulleys in a split stance. Sweep your hands together in front of your chest and let them open slowly.',
        mistakes: ['Rocking the trunk to move the weight', 'Letting the cables yank the arms back'],
    },
    {
        id: 'push-up',
        name: 'Push-up',
        muscleGroups: ['chest', 'triceps', 'core'],
        technique:
            'Place your hands just wider than your shoulders and hold one line from head to heels. Lower your chest to a fist above the floor, then push the floor away.',
        mistakes: ['Hips sagging', 'Reaching with the head instead of the chest'],
    },
    {
        id: 'incline-push-up',
        name: 'Incline push-up',
        muscleGroups: ['chest', 'triceps'],
        technique:
            'Put your hands on a solid bench or counter. Lower your chest to its edge with a straight body, and pick a lower surface as you get stronger.',
        mistakes: ['Leaving the hips behind', 'Using furniture that can slide'],
    },
    {
        id: 'pike-push-up',
        name: 'Pike push-up',
        muscleGroups: ['shoulders', 'triceps'],
        technique:
            'From a push-up, walk your feet in until your hips are high. Lower the top of your head ahead of your hands, then press back up.',
        mistakes: ['Hips dropping into a plain push-up', 'Elbows pointing sideways'],
    },
    {
        id: 'dip',
        name: 'Dip',
        muscleGroups: ['chest', 'triceps'],
        technique:
            'Support yourself on parallel bars with your shoulders down. Lean slightly forward, lower until your upper arms are level, and press to straight arms.',
        mistakes: ['Sinking until the shoulders roll forward', 'Kicking with the legs'],
    },
    {
        id: 'overhead-press',
        name: 'Overhead press',
        muscleGroups: ['shoulders', 'triceps'],
        technique:
            'Hold the bar at your collarbones and squeeze your glutes. Move your head back, press the bar straight up, and finish with it over your ears.',
        mistakes: ['Leaning back from the waist', 'Pressing around the face in an arc'],
    },
    {
        id: 'dumbbell-shoulder-press',
        name: 'Dumbbell shoulder press',
        muscleGroups: ['shoulders', 'triceps'],
        technique:
            'Start with the dumbbells beside your ears and your elbows a little forward. Press overhead, then lower to chin height.',
        mistakes: ['Ribs flaring as the back arches', 'Half reps above the head'],
    },
    {
        id: 'lateral-raise',
        name: 'Lateral raise',
        muscleGroups: ['shoulders'],
        technique:
            'Lean slightly forward with soft elbows. Lift the dumbbells out to shoulder height, leading with your elbows, and lower them slowly.',
        mistakes: ['Swinging from the hips', 'Shrugging the weight up'],
    },
    {
        id: 'triceps-pushdown',
        name: 'Triceps pushdown',
        muscleGroups: ['triceps'],
        technique:
            'Stand close to the cable and pin your elbows to your sides. Straighten your arms fully, then let your forearms rise past level.',
        mistakes: ['Elbows travelling forward and back', 'Leaning your weight on the handle'],
    },
    {
        id: 'overhead-triceps-extension',
        name: 'Overhead triceps extension',
        muscleGroups: ['triceps'],
        technique:
            'Hold a dumbbell or rope overhead. Bend only your elbows to lower it behind your head, then straighten them.',
        mistakes: ['Elbows splaying wide', 'Arching the lower back'],
    },
    {
        id: 'skull-crusher',
        name: 'Skull crusher',
        muscleGroups: ['triceps'],
        technique:
            'Lie on a bench with your arms tilted a little towards your head. Bend your elbows to bring the bar just past your forehead, then extend.',
        mistakes: ['Lowering too fast near the face', 'Turning it into a pullover'],
    },
]);
