export { default } from '../../app/today/TodayScreen';
export { ErrorBoundary } from '../../app/shell/CrashScreen';
