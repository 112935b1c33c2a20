export { default } from '../app/shell/RootLayout';
export { ErrorBoundary } from '../app/shell/CrashScreen';

export const unstable_settings = { anchor: '(tabs)' };
