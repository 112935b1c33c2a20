export { default } from '../../app/office/BreviaryScreen';
export { ErrorBoundary } from '../../app/shell/CrashScreen';
