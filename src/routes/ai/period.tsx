export { PeriodExportScreen as default } from '@/screens/ai/period';
