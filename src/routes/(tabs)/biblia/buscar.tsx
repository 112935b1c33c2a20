export { default } from '../../../app/bible/search/SearchScreen';
export { ErrorBoundary } from '../../../app/shell/CrashScreen';
