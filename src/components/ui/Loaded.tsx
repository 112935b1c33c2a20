import type { UseQueryResult } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { commonWords } from '../../constants/words/common';
import { Notice } from './Notice';
import { Spinner } from './Spinner';

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a read's result, or that it is under way, or that it failed and can be tried again. */
export function Loaded<Data>({
  query,
  children,
}: LoadedProps<Data>): ReactNode {
  if (query.isSuccess) return children(query.data);
  if (query.isPending) return <Spinner />;
  return (
    <Notice
      glyph={TriangleAlert}
      title={commonWords.contentFailed}
      hint={commonWords.contentFailedHint}
      actions={[{ label: commonWords.retry, onPress: () => query.refetch() }]}
    />
  );
}
