import { useColorScheme } from 'react-native';
import { useSettings } from '../stores/settingsStore';
import { palettes, type Palette } from '../theme/palettes';

export function useScheme(): 'light' | 'dark' {
  const system = useColorScheme();
  const choice = useSettings(settings => settings.theme);
  if (choice !== 'system') return choice;
  return system === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return palettes[useScheme()];
}

/** Builds a style sheet for each palette and gives the hook that picks between them. */
export function themedStyles<Styles>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets = { light: build(palettes.light), dark: build(palettes.dark) };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
