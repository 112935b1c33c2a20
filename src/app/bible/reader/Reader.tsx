import type { Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Screen } from '../../../components/layout/Screen';
import { IconButton } from '../../../components/ui/IconButton';
import { bibleWords } from '../../../constants/words/bible';
import {
  chapterTitle,
  findBook,
  neighbourChapter,
} from '../../../domain/books';
import { parsePassage, passageLabel } from '../../../domain/passage';
import { chapterIdOf, verseIdOf } from '../../../domain/verseId';
import { useVisit, type OpenVisit } from '../../../hooks/bible/useVisit';
import { openVisit } from '../../../stores/backStackStore';
import { useSettings } from '../../../stores/settingsStore';
import type { Book, PassageId } from '../../../types/bible';
import { MissingScreen } from '../MissingScreen';
import { WithBooks } from '../WithBooks';
import { ChapterPage } from './ChapterPage';
import { PageTurner } from './PageTurner';

const words = bibleWords.reader;

interface ReaderProps {
  /** The address of another reader in the same stack. */
  linkTo: (passage: PassageId) => Href;
  /** Whether the chapter last read, named without a verse, opens where it was left. */
  resumes: boolean;
}

export function Reader({ linkTo, resumes }: ReaderProps): ReactElement | null {
  const visit = useVisit(linkTo);
  return (
    visit && (
      <WithBooks>
        {books => <ReaderFrame books={books} visit={visit} resumes={resumes} />}
      </WithBooks>
    )
  );
}

interface ReaderFrameProps {
  books: Book[];
  visit: OpenVisit;
  resumes: boolean;
}

function ReaderFrame({
  books,
  visit,
  resumes,
}: ReaderFrameProps): ReactElement {
  const range = parsePassage(visit.passage, books)?.[0];
  if (!range) return <MissingScreen what="passage" />;

  const { from, isChapter } = range;
  const chapterId = chapterIdOf(verseIdOf(from));
  const turn = (step: 1 | -1): void => {
    const neighbour = neighbourChapter(books, chapterId, step);
    if (neighbour) openVisit(visit.screen, neighbour, visit.marked);
  };

  return (
    <Screen
      title={chapterTitle(findBook(books, from.bookId)!, from.chapter)}
      subtitle={visit.origin && words.from(passageLabel(visit.origin, books))}
      hasFontControl
      actions={([-1, 1] as const).map(step => (
        <IconButton
          key={step}
          glyph={step < 0 ? ChevronLeft : ChevronRight}
          label={step < 0 ? words.previous : words.next}
          disabled={!neighbourChapter(books, chapterId, step)}
          onPress={() => turn(step)}
        />
      ))}
    >
      <PageTurner onTurn={turn}>
        <ChapterPage
          key={visit.serial}
          books={books}
          chapterId={chapterId}
          opensAt={
            isChapter && resumes
              ? useSettings.getState().lastReadVerseId
              : verseIdOf(from)
          }
          visit={visit}
          onNext={() => turn(1)}
        />
      </PageTurner>
    </Screen>
  );
}
