export { default } from '../../app/bible/reader/PassageScreen';
export { ErrorBoundary } from '../../app/shell/CrashScreen';
