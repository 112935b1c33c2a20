export { default } from '../../app/saints/SaintScreen';
export { ErrorBoundary } from '../../app/shell/CrashScreen';
