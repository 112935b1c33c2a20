export { default } from '../app/rosary/RosaryScreen';
export { ErrorBoundary } from '../app/shell/CrashScreen';
