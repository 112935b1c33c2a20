import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { usePalette } from './useTheme';

/** Paints the window behind the app, which shows during transitions and under the keyboard. */
export function useSystemChrome(): void {
  const { ground } = usePalette();
  useEffect(() => {
    void setBackgroundColorAsync(ground);
  }, [ground]);
}
