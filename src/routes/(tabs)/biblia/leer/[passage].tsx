export { default } from '../../../../app/bible/reader/TabReaderScreen';
export { ErrorBoundary } from '../../../../app/shell/CrashScreen';
