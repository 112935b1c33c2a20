import { useReducedMotion } from 'react-native-reanimated';
import { usePalette } from './useTheme';

interface StackOptions {
  headerShown: false;
  animation: 'none' | 'default';
  contentStyle: { backgroundColor: string };
}

/** For every stack: screens draw their own header. */
export function useStackOptions(): StackOptions {
  return {
    headerShown: false,
    animation: useReducedMotion() ? 'none' : 'default',
    contentStyle: { backgroundColor: usePalette().ground },
  };
}
