import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { Card } from '../../components/ui/Card';
import { todayWords as words } from '../../constants/words/today';
import { passageLabel } from '../../domain/passage';
import { useContent } from '../../hooks/useContent';
import { links } from '../../navigation/links';
import { useSettings } from '../../stores/settingsStore';

const BEGINNING = 'GEN.1';

export function GoOnReadingCard(): ReactElement {
  const lastRead = useSettings(settings => settings.lastReadVerseId);
  const books = useContent(['books'], content => content.getBooks()).data;
  const passage = lastRead ?? BEGINNING;
  return (
    <Card
      glyph={BookOpen}
      title={lastRead ? words.goOnReading : words.startReading}
      detail={books ? passageLabel(passage, books) : ' '}
      onPress={() =>
        router.navigate(links.reader(passage), { withAnchor: true })
      }
    />
  );
}
