export { default } from '../../app/dictionary/EntryScreen';
export { ErrorBoundary } from '../../app/shell/CrashScreen';
