export { AiToolsScreen as default } from '@/screens/ai';
