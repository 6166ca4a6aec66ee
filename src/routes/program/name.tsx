export { ProgramNameScreen as default } from '@/screens/program-editor/name-form';
