import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { officeWords } from '../../constants/words/office';
import { space } from '../../theme/tokens';
import type { PrayerSection } from '../../types/text';
import { BookText } from '../ui/BookText';
import { Button } from '../ui/Button';
import { CitationLink } from '../ui/CitationLink';

interface SectionHeadProps {
  section: PrayerSection;
  choice: number;
  onNextChoice: () => void;
}

export function SectionHead({
  section,
  choice,
  onNextChoice,
}: SectionHeadProps): ReactElement {
  const { heading, alternatives = [] } = section;
  const { source = section.source } = alternatives[choice - 1] ?? {};
  return (
    <View style={styles.head}>
      <View style={styles.row}>
        <BookText
          role="heading"
          face="bold"
          tone="rubric"
          style={styles.heading}
        >
          {heading}
        </BookText>
        {source && typeof source === 'object' && <CitationLink {...source} />}
        {alternatives.length > 0 && (
          <Button
            kind="quiet"
            glyph={Repeat}
            label={alternatives[choice]?.label ?? officeWords.firstChoice}
            onPress={onNextChoice}
          />
        )}
      </View>
      {typeof source === 'string' && (
        <BookText tone="muted" scale={0.88}>
          {source}
        </BookText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { paddingTop: space.md, paddingBottom: space.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
  heading: { flexShrink: 1, maxWidth: '100%', paddingVertical: space.xs },
});
