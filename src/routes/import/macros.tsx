export { MacroImportScreen as default } from '@/screens/import/macros';
