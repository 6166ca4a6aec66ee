export { QuestionnaireScreen as default } from '@/screens/ai/questionnaire';
