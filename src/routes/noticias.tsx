export { default } from '../app/news/NewsScreen';
export { ErrorBoundary } from '../app/shell/CrashScreen';
