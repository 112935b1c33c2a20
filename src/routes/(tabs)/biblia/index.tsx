export { default } from '../../../app/bible/books/BooksScreen';
export { ErrorBoundary } from '../../../app/shell/CrashScreen';
