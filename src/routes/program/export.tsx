export { ProgramExportScreen as default } from '@/screens/ai/program-export';
