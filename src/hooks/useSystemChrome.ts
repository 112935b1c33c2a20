import { DefaultTheme, type Theme } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo } from 'react';
import { Appearance } from 'react-native';
import { useSettings } from '../stores/settingsStore';
import { usePalette, useScheme } from './useTheme';

/** Carries the theme to what the app does not draw: the window, the keyboard, and the navigators, whose theme it gives. */
export function useSystemChrome(): Theme {
  const choice = useSettings(settings => settings.theme);
  const dark = useScheme() === 'dark';
  const { ground } = usePalette();

  useEffect(() => void setBackgroundColorAsync(ground), [ground]);
  // A browser has no such call.
  useEffect(
    () =>
      Appearance.setColorScheme?.(choice === 'system' ? 'unspecified' : choice),
    [choice],
  );

  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: ground },
    }),
    [dark, ground],
  );
}
