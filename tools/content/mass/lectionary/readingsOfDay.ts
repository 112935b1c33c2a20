import type { StoredReading } from '../../../../src/services/content/massContent';
import type { Block, Citation } from '../../../../src/types/text';
import type { CalendarDay } from '../../types';
import type { LiturgyCiter } from '../../bible/citeLiturgy';
import { memoise } from '../memoise';
import type { Book } from '../source/book';
import { textOf } from '../source/line';
import { readingChooser, type Choice } from './chooseReadings';
import type { PrintedKind, PrintedReading } from './printedReadings';
import { writeReading } from './readingBlocks';

const HEADINGS: Record<PrintedKind, string> = {
  first: 'Primera lectura',
  psalm: 'Salmo responsorial',
  second: 'Segunda lectura',
  sequence: 'Secuencia',
  acclamation: 'Aleluya',
  gospel: 'Evangelio',
};

interface Text {
  source?: Citation;
  blocks: Block[];
}

const chapterOf = ({ source }: Text): string | undefined =>
  source?.label.split(',')[0];
const lengthOf = ({ blocks }: Text): number => JSON.stringify(blocks).length;

function alternativeLabel(other: Text, chosen: Text): string {
  if (!other.source) return 'O bien';
  const isShorter =
    chapterOf(other) === chapterOf(chosen) &&
    lengthOf(other) < lengthOf(chosen);
  return `${isShorter ? 'Más breve' : 'O bien'}: ${other.source.label}`;
}

/** Gives each day's readings, written out and cited. */
export function readingsOfDay(
  book: Book,
  cite: LiturgyCiter,
): (day: CalendarDay) => StoredReading[] {
  const choose = readingChooser(book);
  const writer = memoise((isLent: boolean) =>
    memoise(
      (printed: PrintedReading): Text => {
        const { reference, words, blocks } = writeReading(printed, isLent);
        return reference
          ? { source: cite(reference, words), blocks }
          : { blocks };
      },
      printed => printed.heading,
    ),
  );

  function reading(choice: Choice, isLent: boolean): StoredReading {
    const [{ kind }] = choice;
    const [chosen, ...others] = choice.map(writer(isLent));
    const alternatives = others.map(other => ({
      label: alternativeLabel(other, chosen),
      blocks: other.blocks,
    }));
    return {
      key: kind === 'sequence' ? 'acclamation' : kind,
      heading:
        kind === 'acclamation' && isLent
          ? 'Versículo antes del Evangelio'
          : HEADINGS[kind],
      ...chosen,
      ...(alternatives.length > 0 && { alternatives }),
    };
  }

  /** The Vigil numbers its readings, and its last psalm is the Alleluia. */
  function vigilReading(
    choice: Choice,
    index: number,
    all: Choice[],
  ): StoredReading {
    const heading = textOf(choice[0].heading).replace(/ \w+$/, word =>
      word.toLowerCase(),
    );
    return index === all.length - 2
      ? {
          ...reading(choice, false),
          key: 'acclamation',
          heading: HEADINGS.acclamation,
        }
      : { ...reading(choice, false), heading };
  }

  return day => {
    if (day.id === 'holy_saturday') return choose(day).map(vigilReading);
    const isLent =
      ['lent', 'triduum'].includes(day.season) && day.id !== 'easter_sunday';
    return choose(day).map(choice => reading(choice, isLent));
  };
}
