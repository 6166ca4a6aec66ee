export { ExerciseHistoryScreen as default } from '@/screens/exercise/history';
