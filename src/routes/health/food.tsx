export { FoodFormScreen as default } from '@/screens/health/food-form';
