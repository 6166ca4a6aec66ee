export { WeightFormScreen as default } from '@/screens/health/weight-form';
