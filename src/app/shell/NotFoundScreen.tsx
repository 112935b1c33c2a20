import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/ui/Notice';
import { commonWords } from '../../constants/words/common';
import { links } from '../../navigation/links';

export default function NotFoundScreen(): ReactElement {
  return (
    <Screen title={commonWords.appName}>
      <Notice
        glyph={SearchX}
        title={commonWords.notFound}
        hint={commonWords.notFoundHint}
        actions={[
          {
            label: commonWords.goHome,
            onPress: () => router.dismissTo(links.today),
          },
        ]}
      />
    </Screen>
  );
}
