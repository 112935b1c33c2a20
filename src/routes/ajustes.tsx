export { default } from '../app/settings/SettingsScreen';
export { ErrorBoundary } from '../app/shell/CrashScreen';
