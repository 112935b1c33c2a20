import type { ReactNode } from 'react';
import { Screen } from '../../components/layout/Screen';
import { Loaded } from '../../components/ui/Loaded';
import { bibleWords } from '../../constants/words/bible';
import { useBooks } from '../../hooks/bible/useBibleContent';
import type { Book } from '../../types/bible';

/** Stands in for a screen that cannot even be titled until the books are read. */
export function WithBooks({
  children,
}: {
  children: (books: Book[]) => ReactNode;
}): ReactNode {
  const books = useBooks();
  if (books.data) return children(books.data);
  return (
    <Screen title={bibleWords.title}>
      <Loaded query={books}>{children}</Loaded>
    </Screen>
  );
}
