import type { VerseId } from './bible';

export const HIGHLIGHT_COLOURS = ['yellow', 'green', 'blue', 'pink'] as const;
export type HighlightColour = (typeof HIGHLIGHT_COLOURS)[number];

interface VerseRecord {
  id: string;
  verseId: VerseId;
  /** An ISO instant. */
  createdAt: string;
}

export interface Bookmark extends VerseRecord {
  kind: 'bookmark';
}

export interface Highlight extends VerseRecord {
  kind: 'highlight';
  colour: HighlightColour;
}

export interface Note extends VerseRecord {
  kind: 'note';
  body: string;
  updatedAt: string;
}

/** A verse has at most one of each kind. */
export type UserRecord = Bookmark | Highlight | Note;
export type RecordKind = UserRecord['kind'];

export interface VerseRecords {
  bookmark?: Bookmark;
  highlight?: Highlight;
  note?: Note;
}

/** What a user asks to keep; the rest of the record is filled in. */
export type RecordContent =
  | Pick<Bookmark, 'kind'>
  | Pick<Highlight, 'kind' | 'colour'>
  | Pick<Note, 'kind' | 'body'>;
