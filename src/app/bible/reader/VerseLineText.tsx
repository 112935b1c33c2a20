import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BookText } from '../../../components/ui/BookText';
import { HangingLine } from '../../../components/ui/HangingLine';
import { Spans } from '../../../components/ui/Spans';
import { space } from '../../../theme/tokens';
import type { VerseLine } from '../../../types/bible';

export function isHeading({ kind }: VerseLine): boolean {
  return kind === 'heading' || kind === 'subheading';
}

export function VerseLineText({ line }: { line: VerseLine }): ReactElement {
  if (line.kind === 'poetry') return <HangingLine text={line.text} />;
  const spans = <Spans text={line.text} />;
  if (line.kind === 'prose') return <BookText>{spans}</BookText>;
  const isMain = line.kind === 'heading';
  return (
    <BookText
      role="heading"
      aria-level={2}
      face={isMain ? 'bold' : 'italic'}
      tone={isMain ? 'text' : 'rubric'}
      scale={isMain ? 1 : 0.88}
      style={styles.heading}
    >
      {spans}
    </BookText>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.sm } });
