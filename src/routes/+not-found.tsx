export { NotFoundScreen as default } from '@/components/layout/states';
