import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { Card } from '../../../components/ui/Card';
import { bibleWords } from '../../../constants/words/bible';
import { passageLabel } from '../../../domain/passage';
import { chapterIdOf } from '../../../domain/verseId';
import { useSettings } from '../../../stores/settingsStore';
import type { Book } from '../../../types/bible';
import { openInReader } from '../ReferenceChoices';

export function GoOnCard({ books }: { books: Book[] }): ReactElement | null {
  const lastRead = useSettings(settings => settings.lastReadVerseId);
  if (!lastRead) return null;
  return (
    <Card
      glyph={BookOpen}
      title={bibleWords.books.goOn}
      detail={passageLabel(lastRead, books)}
      // The chapter's address resumes at that verse without marking it.
      onPress={() => openInReader(chapterIdOf(lastRead))}
    />
  );
}
