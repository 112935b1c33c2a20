export { default } from '../app/mass/ReadingsScreen';
export { ErrorBoundary } from '../app/shell/CrashScreen';
