import type { ReactNode } from 'react';
import type { RichText } from '../../types/text';

/** How far a line's run-over is indented. */
export const HANG = 20;

export interface HangingLineProps {
  text: RichText;
  /** Inline text before the first word and after the last: a verse's number, its marks. */
  lead?: ReactNode;
  trail?: ReactNode;
}
