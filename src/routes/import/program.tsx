export { ProgramImportScreen as default } from '@/screens/import/program';
