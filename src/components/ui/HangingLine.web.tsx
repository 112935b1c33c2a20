import type { ReactElement } from 'react';
import { BookText } from './BookText';
import { HANG, type HangingLineProps } from './hangingLineProps';
import { Spans } from './Spans';

const hanging = { paddingLeft: HANG, textIndent: `-${HANG}px` };

export function HangingLine({
  text,
  lead,
  trail,
}: HangingLineProps): ReactElement {
  return (
    <BookText style={hanging}>
      {lead}
      <Spans text={text} />
      {trail}
    </BookText>
  );
}
