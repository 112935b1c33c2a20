import type { UseQueryResult } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { commonWords } from '../../constants/words/common';
import { usePalette } from '../../hooks/useTheme';
import { space } from '../../theme/tokens';
import { Notice } from './Notice';

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a read's result, or that it is under way, or that it failed and can be tried again. */
export function Loaded<Data>({
  query,
  children,
}: LoadedProps<Data>): ReactNode {
  const { accent } = usePalette();
  if (query.isSuccess) return children(query.data);
  if (query.isPending) {
    return (
      <ActivityIndicator
        aria-label={commonWords.loading}
        color={accent}
        style={styles.waiting}
      />
    );
  }
  return (
    <Notice
      glyph={TriangleAlert}
      title={commonWords.contentFailed}
      hint={commonWords.contentFailedHint}
      actions={[{ label: commonWords.retry, onPress: () => query.refetch() }]}
    />
  );
}

const styles = StyleSheet.create({
  waiting: { flexGrow: 1, padding: space.xxl },
});
