export { MacroPromptScreen as default } from '@/screens/ai/macros';
