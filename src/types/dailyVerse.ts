import type { PassageId } from './bible';

export interface DailyVerse {
  passage: PassageId;
  label: string;
  text: string;
}
