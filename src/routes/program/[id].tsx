export { ProgramEditorScreen as default } from '@/screens/program-editor';
