export const MAX_NOTE_CHARACTERS = 2000;
/** In UTF-16 units. Fits 2,000 of the longest emoji, and stops one letter under endless accents. */
export const MAX_NOTE_UNITS = 40_000;

/** Accents, Hebrew points, variation selectors, joiners, skin tones and flag tags. */
const ATTACHED =
  '[\\u0300-\\u036f\\u0591-\\u05bd\\u05bf\\u05c1\\u05c2\\u05c4\\u05c5\\u05c7\\u1ab0-\\u1aff\\u1dc0-\\u1dff\\u200c\\u20d0-\\u20f0\\ufe00-\\ufe0f\\ufe20-\\ufe2f]|\\ud83c[\\udffb-\\udfff]|\\udb40[\\udc20-\\udc7f]';
const PAIR = '[\\ud800-\\udbff][\\udc00-\\udfff]';
const FLAG = '(?:\\ud83c[\\udde6-\\uddff]){2}';
const JOINED = `\\u200d(?:${PAIR}|[\\u2190-\\u2bff])?`;
const CHARACTER = new RegExp(
  `\\r\\n|(?:${FLAG}|${PAIR}|[^])(?:${ATTACHED}|${JOINED})*`,
  'g',
);
const VISIBLE = /[^\s\u00ad\u200b-\u200f\u2060\ufe0f]/;

export interface NoteCheck {
  /** What would be saved: the text without the space around it. */
  body: string;
  /** As people count them: an accented letter, a flag or a family is one. */
  characters: number;
  fault: 'empty' | 'tooLong' | null;
}

export function checkNote(typed: string): NoteCheck {
  const body = typed.trim();
  // Far past the limit, an exact count is not worth its time.
  const characters =
    body.length > MAX_NOTE_UNITS
      ? body.length
      : (body.match(CHARACTER)?.length ?? 0);
  if (characters > MAX_NOTE_CHARACTERS)
    return { body, characters, fault: 'tooLong' };
  return { body, characters, fault: VISIBLE.test(body) ? null : 'empty' };
}
