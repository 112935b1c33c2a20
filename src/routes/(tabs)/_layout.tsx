export { default } from '../../app/shell/TabsLayout';
export { ErrorBoundary } from '../../app/shell/CrashScreen';
