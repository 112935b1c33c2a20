import { foldText } from '../foldText';

/** Lower-case words with one space between them. The ñ becomes n, since not every keyboard has it. */
export function searchKey(text: string): string {
  return foldText(text)
    .replace(/ñ/g, 'n')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}
