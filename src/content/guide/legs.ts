import { exercisesOf } from './guide-exercise';

export const LEGS = exercisesOf('strength', [
    {
        id: 'squat',
        name: 'Squat',
        muscleGroups: ['quads', 'glutes'],
        technique:
            'Rest the bar on your upper back with your feet about shoulder width apart. Breathe in, brace, and sit down between your heels until your hips reach knee height. Drive up with the bar over the middle of your feet.',
        mistakes: [
            'Heels lifting off the floor',
            'Knees falling inwards on the way up',
            'Hips rising before the chest',
        ],
    },
    {
        id: 'front-squat',
        name: 'Front squat',
        muscleGroups: ['quads', 'core'],
        technique:
            'Carry the bar on the front of your shoulders with your elbows high and your fingers loose. Sit straight down with an upright back, then stand by leading with your elbows.',
        mistakes: [
            'Elbows dropping, so that the bar rolls forward',
            'Holding the bar in the hands instead of on the shoulders',
        ],
    },
    {
        id: 'goblet-squat',
        name: 'Goblet squat',
        muscleGroups: ['quads', 'glutes'],
        technique:
            'Hold one dumbbell or kettlebell against your chest. Squat until your elbows pass inside your knees, pause, and stand tall.',
        mistakes: [
            'Letting the weight drift away from the chest',
            'Rounding the lower back at the bottom',
        ],
    },
    {
        id: 'bodyweight-squat',
        name: 'Bodyweight squat',
        muscleGroups: ['quads', 'glutes'],
        technique:
            'Stand with your toes turned slightly out and reach your arms forward for balance. Lower as far as you can with flat feet, then stand fully.',
        mistakes: ['Cutting the depth as you tire', 'Dropping and bouncing instead of lowering'],
    },
    {
        id: 'leg-press',
        name: 'Leg press',
        muscleGroups: ['quads', 'glutes'],
        technique:
            'Set your feet shoulder width apart in the middle of the plate. Lower the sled as far as your hips stay on the seat, then press through your whole foot.',
        mistakes: ['Hips curling off the pad', 'Snapping the knees straight under load'],
    },
    {
        id: 'hack-squat',
        name: 'Hack squat',
        muscleGroups: ['quads'],
        technique:
            'Lean into the back pad with your feet a little ahead of your hips. Let your knees travel forward as you sink, then push the platform away.',
        mistakes: ['Adding weight at the cost of depth', 'Rising onto the toes'],
    },
    {
        id: 'bulgarian-split-squat',
        name: 'Bulgarian split squat',
        muscleGroups: ['quads', 'glutes'],
        technique:
            'Put your back foot on a low bench and your front foot a long step ahead. Lower your back knee towards the floor and rise through the front leg. Count reps for one side.',
        mistakes: ['Standing so close that the front heel lifts', 'Pushing off the back foot'],
    },
    {
        id: 'lunge',
        name: 'Lunge',
        muscleGroups: ['quads', 'glutes'],
        technique:
            'Take a long step forward and lower until your back knee hovers above the floor. Push through the front foot to return, and count reps for one side.',
        mistakes: [
            'Stepping onto a line, which upsets balance',
            'Striking the floor with the back knee',
        ],
    },
    {
        id: 'reverse-lunge',
        name: 'Reverse lunge',
        muscleGroups: ['glutes', 'quads'],
        technique:
            'Step backwards onto the ball of your foot and sink straight down. Keep your weight on the front leg and pull yourself up with it.',
        mistakes: ['Shifting the weight onto the back leg', 'Twisting the hips as you step'],
    },
    {
        id: 'step-up',
        name: 'Step-up',
        muscleGroups: ['quads', 'glutes'],
        technique:
            'Place your whole foot on a stable box at about knee height. Lean slightly forward, stand up on that leg, and come down slowly.',
        mistakes: ['Springing off the lower foot', 'Falling back to the floor'],
    },
    {
        id: 'leg-extension',
        name: 'Leg extension',
        muscleGroups: ['quads'],
        technique:
            'Line your knees up with the machine’s pivot and put the pad just above your ankles. Straighten your legs, hold for a moment, and lower for two seconds.',
        mistakes: ['Kicking the weight up', 'Hips lifting from the seat'],
    },
    {
        id: 'wall-sit',
        name: 'Wall sit',
        muscleGroups: ['quads'],
        isTimed: true,
        technique:
            'Slide down a wall until your thighs are level and your shins are upright. Press your back into the wall and breathe steadily.',
        mistakes: ['Resting the hands on the thighs', 'Creeping upwards as it gets hard'],
    },
    {
        id: 'deadlift',
        name: 'Deadlift',
        muscleGroups: ['hamstrings', 'glutes', 'back'],
        technique:
            'Stand with the bar over the middle of your feet and grip it just outside your legs. Flatten your back, take the slack out of the bar, and push the floor away. Keep the bar against your legs until you stand tall.',
        mistakes: [
            'Jerking the bar off the floor',
            'Letting the bar swing forward',
            'Leaning back at the top',
        ],
    },
    {
        id: 'sumo-deadlift',
        name: 'Sumo deadlift',
        muscleGroups: ['glutes', 'quads', 'hamstrings'],
        technique:
            'Take a wide stance with your toes out and grip the bar between your knees. Wedge your hips close to the bar, spread the floor with your feet, and stand.',
        mistakes: [
            'A stance wider than the knees can follow',
            'Hips shooting up before the bar moves',
        ],
    },
    {
        id: 'romanian-deadlift',
        name: 'Romanian deadlift',
        muscleGroups: ['hamstrings', 'glutes'],
        technique:
            'Start standing with soft knees. Push your hips back and slide the weight down your thighs until your hamstrings are stretched, then bring your hips forward.',
        mistakes: ['Bending the knees into a squat', 'Rounding the back to reach lower'],
    },
    {
        id: 'single-leg-deadlift',
        name: 'Single-leg deadlift',
        muscleGroups: ['hamstrings', 'glutes'],
        technique:
            'Balance on one slightly bent leg and tip forward as the other leg reaches back. Keep both hips facing the floor, and count reps for one side.',
        mistakes: ['Opening the hip to the side', 'Reaching with the arm instead of hinging'],
    },
    {
        id: 'good-morning',
        name: 'Good morning',
        muscleGroups: ['hamstrings', 'back'],
        technique:
            'With a light bar on your upper back, unlock your knees and send your hips backwards. Stop before your back would round, then stand.',
        mistakes: ['Loading it like a squat', 'Letting the bar roll onto the neck'],
    },
    {
        id: 'hip-thrust',
        name: 'Hip thrust',
        muscleGroups: ['glutes', 'hamstrings'],
        technique:
            'Rest your shoulder blades on a bench with a padded bar across your hips. Lift until your trunk is level and your shins are upright, keeping your chin tucked.',
        mistakes: ['Arching the lower back to finish', 'Feet too far from the hips'],
    },
    {
        id: 'glute-bridge',
        name: 'Glute bridge',
        muscleGroups: ['glutes'],
        technique:
            'Lie on your back with your heels near your hips. Squeeze your glutes to lift your hips into line with your knees and shoulders, pause, and lower.',
        mistakes: ['Pushing through the toes', 'Flaring the ribs at the top'],
    },
    {
        id: 'leg-curl',
        name: 'Leg curl',
        muscleGroups: ['hamstrings'],
        technique:
            'Line your knees up with the pivot and set the pad above your heels. Curl as far as you can and take two seconds to straighten.',
        mistakes: ['Hips rising off the pad', 'Letting the stack fall'],
    },
    {
        id: 'nordic-curl',
        name: 'Nordic curl',
        muscleGroups: ['hamstrings'],
        technique:
            'Kneel on a pad with your ankles held down. Fall forward as slowly as you can in a straight line from knees to head, catch yourself, and push back up.',
        mistakes: ['Folding at the hips', 'Doing many reps in the first weeks'],
    },
    {
        id: 'kettlebell-swing',
        name: 'Kettlebell swing',
        muscleGroups: ['glutes', 'hamstrings'],
        technique:
            'Hike the bell back between your thighs, then snap your hips forward so that it floats to chest height. Let it fall, and hinge only as it reaches you.',
        mistakes: ['Squatting instead of hinging', 'Lifting the bell with the arms'],
    },
    {
        id: 'calf-raise',
        name: 'Calf raise',
        muscleGroups: ['calves'],
        technique:
            'Stand with the balls of your feet on a step. Sink into a full stretch, pause, and rise as high as you can with straight knees.',
        mistakes: ['Bouncing out of the bottom', 'Rolling onto the little toes'],
    },
    {
        id: 'seated-calf-raise',
        name: 'Seated calf raise',
        muscleGroups: ['calves'],
        technique:
            'Sit with the pad low on your thighs and your forefeet on the edge. Lower your heels fully, then press up through your big toes.',
        mistakes: ['Short, quick pulses', 'Pulling the pad up with the hands'],
    },
]);
