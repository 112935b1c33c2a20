import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BookText } from '../../components/ui/BookText';
import { Card } from '../../components/ui/Card';
import { Loaded } from '../../components/ui/Loaded';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { UiText } from '../../components/ui/UiText';
import { todayWords as words } from '../../constants/words/today';
import { useContent } from '../../hooks/useContent';
import { links } from '../../navigation/links';
import type { LiturgicalDay } from '../../types/calendar';

/** The day's verse and saints. They load apart from the day, so that neither can keep the office from opening. */
export function DayCards({ day }: { day: LiturgicalDay }): ReactElement {
  const query = useContent(
    ['verseAndSaints', day.date, day.calendar],
    content =>
      Promise.all([content.getDailyVerse(day), content.getSaintNames(day)]),
  );
  return (
    <Loaded query={query}>
      {([verse, saints]) => (
        <>
          <SectionTitle>{words.dailyVerse}</SectionTitle>
          <Card onPress={() => router.push(links.passage(verse.passage))}>
            <BookText scale={0.95}>{verse.text}</BookText>
            <UiText variant="label" tone="accent">
              {verse.label}
            </UiText>
          </Card>
          <SectionTitle>{words.saints}</SectionTitle>
          {saints.map(({ id, name }) => (
            <Card
              key={id}
              title={name}
              onPress={() => router.push(links.saint(id))}
            />
          ))}
          {saints.length === 0 && (
            <UiText tone="muted">{words.noSaints}</UiText>
          )}
        </>
      )}
    </Loaded>
  );
}
