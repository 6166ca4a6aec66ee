export { PlannedExerciseScreen as default } from '@/screens/program-editor/item-form';
