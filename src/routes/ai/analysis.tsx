export { AnalysisScreen as default } from '@/screens/ai/analysis';
