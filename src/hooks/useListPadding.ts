import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../theme/tokens';

/** A scrolling list's margins, with its end clear of the home bar. */
export function useListPadding(): Pick<ViewStyle, 'padding' | 'paddingBottom'> {
  const { bottom } = useSafeAreaInsets();
  return useMemo(
    () => ({ padding: space.lg, paddingBottom: bottom + space.xxl }),
    [bottom],
  );
}
