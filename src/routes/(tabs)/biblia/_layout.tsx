export { default } from '../../../app/bible/BibleLayout';
export { ErrorBoundary } from '../../../app/shell/CrashScreen';

export const unstable_settings = { anchor: 'index' };
