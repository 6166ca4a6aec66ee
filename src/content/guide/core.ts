import { exercisesOf } from './guide-exercise';

export const CORE = exercisesOf('strength', [
    {
        id: 'plank',
        name: 'Plank',
        muscleGroups: ['core'],
        isTimed: true,
        technique:
            'Rest on your forearms and toes with your elbows under your shoulders. Tuck your pelvis, squeeze your glutes and keep breathing.',
        mistakes: ['Hips sagging or piking', 'Holding the breath'],
    },
    {
        id: 'side-plank',
        name: 'Side plank',
        muscleGroups: ['core'],
        isTimed: true,
        technique:
            'Lie on your side and prop yourself on one forearm. Lift your hips into line with your ankles and shoulders. Time one side, then match it.',
        mistakes: ['Rolling the chest towards the floor', 'Sinking into the shoulder'],
    },
    {
        id: 'hollow-hold',
        name: 'Hollow hold',
        muscleGroups: ['core'],
        isTimed: true,
        technique:
            'Lie on your back and press your lower back into the floor. Raise your shoulders and legs, reaching out only as far as your back stays down.',
        mistakes: ['A gap under the lower back', 'Straining the neck forward'],
    },
    {
        id: 'dead-bug',
        name: 'Dead bug',
        muscleGroups: ['core'],
        technique:
            'Lie with your arms up and your knees over your hips. Breathe out as you lower one arm and the opposite leg, return, and change sides.',
        mistakes: ['Arching as the leg lowers', 'Rushing the reps'],
    },
    {
        id: 'bird-dog',
        name: 'Bird dog',
        muscleGroups: ['core', 'back'],
        technique:
            'On hands and knees, reach one arm forward and the opposite leg back. Hold for a breath with level hips, then change sides.',
        mistakes: ['Lifting the leg above the hips', 'Swaying sideways'],
    },
    {
        id: 'crunch',
        name: 'Crunch',
        muscleGroups: ['core'],
        technique:
            'Lie with bent knees and your fingertips at your temples. Breathe out and curl your ribs towards your pelvis until your shoulder blades lift.',
        mistakes: ['Pulling on the head', 'Bouncing off the floor'],
    },
    {
        id: 'cable-crunch',
        name: 'Cable crunch',
        muscleGroups: ['core'],
        technique:
            'Kneel under a high cable with the rope beside your head. Keep your hips still and round your spine to bring your elbows to your thighs.',
        mistakes: ['Sitting back onto the heels', 'Pulling with the arms'],
    },
    {
        id: 'hanging-leg-raise',
        name: 'Hanging leg raise',
        muscleGroups: ['core'],
        technique:
            'Hang still from a bar. Lift your legs and curl your pelvis up at the top; bend your knees to make it easier.',
        mistakes: ['Swinging between reps', 'Moving only at the hips'],
    },
    {
        id: 'ab-wheel-rollout',
        name: 'Ab wheel rollout',
        muscleGroups: ['core', 'shoulders'],
        technique:
            'Kneel with the wheel under your shoulders and your pelvis tucked. Roll out as far as you can hold that shape, then pull back.',
        mistakes: ['Letting the lower back dip', 'Coming back hips first'],
    },
    {
        id: 'pallof-press',
        name: 'Pallof press',
        muscleGroups: ['core'],
        technique:
            'Stand side-on to a cable or band with its handle at your chest. Press it straight ahead and resist the twist. Count reps for one side.',
        mistakes: ['Turning towards the anchor', 'Leaning away to cheat the load'],
    },
    {
        id: 'farmers-carry',
        name: 'Farmer’s carry',
        muscleGroups: ['fullBody', 'core'],
        isTimed: true,
        technique:
            'Lift two heavy weights as in a deadlift. Walk with short, even steps and level shoulders.',
        mistakes: ['Leaning forward', 'Setting the weights down with a round back'],
    },
    {
        id: 'burpee',
        name: 'Burpee',
        muscleGroups: ['fullBody'],
        technique:
            'Squat, plant your hands and jump your feet back. Touch your chest to the floor, bring your feet in, and jump up.',
        mistakes: ['Letting the hips crash down', 'Landing on stiff legs'],
    },
]);
