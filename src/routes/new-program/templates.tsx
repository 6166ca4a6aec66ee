export { TemplatesScreen as default } from '@/screens/new-program/templates';
