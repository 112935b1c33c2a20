import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { BookText } from '../../components/ui/BookText';
import { Loaded } from '../../components/ui/Loaded';
import { UiText } from '../../components/ui/UiText';
import { saintWords as words } from '../../constants/words/saints';
import { feastDateLabel } from '../../domain/dateLabels';
import { useContent } from '../../hooks/useContent';
import { useParam } from '../../navigation/useParam';
import NotFoundScreen from '../shell/NotFoundScreen';

export default function SaintScreen(): ReactElement {
  const id = useParam('id');
  const query = useContent(['saint', id], content => content.getSaint(id));
  if (query.data === null) return <NotFoundScreen />;
  return (
    <Screen title={words.title}>
      <Loaded query={query}>
        {saint =>
          saint && (
            <ScrollBody>
              <UiText role="heading" variant="display">
                {saint.name}
              </UiText>
              {!!saint.title && (
                <UiText variant="strong" tone="rubric">
                  {saint.title}
                </UiText>
              )}
              <UiText tone="muted">
                {words.feast(feastDateLabel(saint.feastMonth, saint.feastDay))}
              </UiText>
              {saint.bio.split('\n').map((paragraph, index) => (
                <BookText key={index}>{paragraph}</BookText>
              ))}
            </ScrollBody>
          )
        }
      </Loaded>
    </Screen>
  );
}
