export { LoggerScreen as default } from '@/screens/logger';
