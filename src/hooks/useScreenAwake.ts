import { useKeepAwake } from 'expo-keep-awake';

export function useScreenAwake(): void {
  // A browser may refuse the lock, and releasing it would then reject.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
