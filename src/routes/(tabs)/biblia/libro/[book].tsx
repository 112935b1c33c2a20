export { default } from '../../../../app/bible/books/ChaptersScreen';
export { ErrorBoundary } from '../../../../app/shell/CrashScreen';
