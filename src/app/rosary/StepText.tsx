import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookText } from '../../components/ui/BookText';
import { CitationLink } from '../../components/ui/CitationLink';
import { rosaryWords as words } from '../../constants/words/rosary';
import { MYSTERIES } from '../../domain/rosary/mysteries';
import { PRAYER_LINES } from '../../domain/rosary/steps';
import { useCitation } from '../../hooks/useCitation';
import { space } from '../../theme/tokens';
import type { MysterySet, RosaryMystery, RosaryStep } from '../../types/rosary';

const RUBRIC_SCALE = 0.88;

interface StepTextProps {
  set: MysterySet;
  step: RosaryStep;
}

/** The prayer to say, or the mystery to announce. */
export function StepText({
  set,
  step: { kind, decade },
}: StepTextProps): ReactElement {
  const mystery = MYSTERIES[set][decade - 1];
  if (kind === 'mystery')
    return (
      <Announcement name={words.mysteryName(set, decade)} mystery={mystery} />
    );
  return (
    <View style={styles.text}>
      {decade > 0 && (
        <BookText face="italic" tone="rubric" scale={RUBRIC_SCALE}>
          {mystery.title}
        </BookText>
      )}
      <BookText role="heading" face="bold">
        {words.prayers[kind]}
      </BookText>
      {PRAYER_LINES[kind].map(line => (
        <BookText key={line}>{line}</BookText>
      ))}
    </View>
  );
}

function Announcement({
  name,
  mystery,
}: {
  name: string;
  mystery: RosaryMystery;
}): ReactElement {
  const citation = useCitation(mystery.ref);
  return (
    <View style={styles.text}>
      <BookText face="italic" tone="rubric" scale={RUBRIC_SCALE}>
        {name}
      </BookText>
      <BookText role="heading" face="bold">
        {mystery.title}
      </BookText>
      {citation && <CitationLink {...citation} />}
    </View>
  );
}

const styles = StyleSheet.create({ text: { gap: space.xs } });
