export { BuilderScreen as default } from '@/screens/new-program/builder';
