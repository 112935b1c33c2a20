export { default } from '../../app/notes/NotesScreen';
export { ErrorBoundary } from '../../app/shell/CrashScreen';
