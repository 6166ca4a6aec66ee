export { ExercisePickerScreen as default } from '@/screens/exercise-picker';
