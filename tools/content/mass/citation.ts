import { chapterLabel, findBook } from '../../../src/domain/books';
import { passageLabel } from '../../../src/domain/passage';
import type { Citation } from '../../../src/types/text';
import type { CompiledBible } from '../types';

/** Gives the citation of a text from its reference as printed. */
export type Cite = (reference: string, text: string) => Citation;

const NEXT_BOOK = /; *(?=(?:[Cc]f\. )?(?:[1-3] ?)?[A-Z])/;
const BOOK_AND_VERSES =
  /^([Cc]fr? ?\.? ?)?((?:[1-4] ?)?\p{L}[\p{L} ]*?)\.? ?(\d.*)$/u;

/** "8, 23b — 9, 3" or "26, 1. 4 y 13" as this app prints it: "8,23b–9,3", "26,1.4.13". */
export function tidyVerses(printed: string): string {
  return printed
    .replace(/ (y|et) /g, '.')
    .replace(/\s+/g, '')
    .replace(/[—–]/g, '-')
    .replace(/\.+$|\.(?=[.-])/g, '')
    .replace(/-(?=\d+,)/g, '–')
    .replace(/[.;](?=\d+,)|;/g, '; ');
}

// This Bible joins the last two verses of Psalm 66.
const asInThisBible = (reference: string): string =>
  reference.replace(/^(Sal 66,.*)8$/, (_, start: string) => `${start}7`);

function citeOneBook(
  bible: CompiledBible,
  printed: string,
  text: string,
): Citation {
  const [, compare, book, numbers] = printed.match(BOOK_AND_VERSES) ?? [];
  if (!book) return { label: printed, passage: null };
  const verses = tidyVerses(numbers);
  const { passage } = bible.citeLiturgy(
    asInThisBible(`${book} ${verses}`),
    text,
  );
  if (!passage) return { label: printed, passage };

  const [bookId, chapter] = passage.split(/[.,]/);
  const { abbrev } = findBook(bible.books, bookId)!;
  // The psalm's number comes from the verses found, since the source mixes both numberings.
  const psalmVerses = verses.replace(
    /^\d+/,
    chapterLabel(bookId, Number(chapter)),
  );
  const isPlainPsalm = /^\d+(,[^;]*)?$/.test(verses);
  const psalmLabel = isPlainPsalm
    ? `${abbrev} ${psalmVerses}`
    : passageLabel(passage, bible.books);
  const label = bookId === 'PSA' ? psalmLabel : `${abbrev} ${verses}`;
  return { label: compare ? `Cf. ${label}` : label, passage };
}

/**
 * Keeps the lectionary's own verse numbers in the label, so that it agrees with
 * the book on the ambo. A reference to several books opens the first.
 */
export function citationOf(
  bible: CompiledBible,
  reference: string,
  text: string,
): Citation {
  const parts = reference
    .split(NEXT_BOOK)
    .map(part => citeOneBook(bible, part, text));
  return {
    label: parts.map(part => part.label).join('; '),
    passage: parts[0].passage,
  };
}
