export { AppShell as default } from '@/screens/shell/app-shell';
export { CrashScreen as ErrorBoundary } from '@/screens/shell/launch-screens';

export const unstable_settings = { anchor: '(tabs)' };
