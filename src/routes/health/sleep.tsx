export { SleepFormScreen as default } from '@/screens/health/sleep-form';
