export { ExerciseFormScreen as default } from '@/screens/exercise/exercise-form';
