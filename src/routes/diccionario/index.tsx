export { default } from '../../app/dictionary/DictionaryScreen';
export { ErrorBoundary } from '../../app/shell/CrashScreen';
