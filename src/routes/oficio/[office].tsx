export { default } from '../../app/office/PrayerScreen';
export { ErrorBoundary } from '../../app/shell/CrashScreen';
