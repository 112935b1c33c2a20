export { default } from '../../../app/shell/NotFoundScreen';
export { ErrorBoundary } from '../../../app/shell/CrashScreen';
