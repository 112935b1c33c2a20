import { parsePassage, passageLabel } from '../domain/passage';
import type { PassageId } from '../types/bible';
import type { Citation } from '../types/text';
import { useBooks } from './bible/useBibleContent';

/** A passage as this Bible prints it; undefined until the books are read. */
export function useCitation(passage: PassageId): Citation | undefined {
  const books = useBooks().data;
  return (
    books && {
      label: passageLabel(passage, books),
      passage: parsePassage(passage, books) && passage,
    }
  );
}
