import type { BareSection, HourStep } from '../../../../src/types/office';
import { choicesOf, stanzasOf } from '../markup';

const hymnSection = (markup: string): BareSection => ({
  key: 'hymn',
  heading: 'Himno',
  // One hymn is a dialogue, whose ℣ and ℟ are red.
  blocks: stanzasOf(markup.replace(/^[℣℟]\./gm, '$$$&$$')),
});

/** The first hymn is shown, and the others are a tap away. */
export function hymnStep(markup: string): HourStep {
  const [section, ...others] = choicesOf(markup).map(({ text }) =>
    hymnSection(text),
  );
  return { section, others };
}
