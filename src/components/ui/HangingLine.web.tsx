import type { ReactElement } from 'react';
import { size } from '../../theme/tokens';
import type { RichText } from '../../types/text';
import { BookText } from './BookText';
import { Spans } from './Spans';

const hanging = { paddingLeft: size.hang, textIndent: `-${size.hang}px` };

export function HangingLine({ text }: { text: RichText }): ReactElement {
  return (
    <BookText style={hanging}>
      <Spans text={text} />
    </BookText>
  );
}
