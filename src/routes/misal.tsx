export { default } from '../app/mass/MissalScreen';
export { ErrorBoundary } from '../app/shell/CrashScreen';
