export { ProgramDayScreen as default } from '@/screens/program-editor/day-form';
