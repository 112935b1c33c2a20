import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { commonWords } from '../../constants/words/common';
import { usePalette } from '../../hooks/useTheme';
import { space } from '../../theme/tokens';

/** In place of a screen's content, while it is on its way. */
export function Spinner(): ReactElement {
  return (
    <ActivityIndicator
      aria-label={commonWords.loading}
      color={usePalette().accent}
      style={styles.waiting}
    />
  );
}

const styles = StyleSheet.create({
  waiting: { flexGrow: 1, padding: space.xxl },
});
