export { ExerciseScreen as default } from '@/screens/exercise';
