import type { ChapterId, VerseAddress, VerseId } from '../types/bible';

export function verseIdOf({ bookId, chapter, verse }: VerseAddress): VerseId {
  return `${bookId}.${chapter}.${verse}`;
}

export function addressOf(verseId: VerseId): VerseAddress {
  const [bookId, chapter, verse] = verseId.split('.');
  return { bookId, chapter: Number(chapter), verse: Number(verse) };
}

export function chapterIdOf(verseId: VerseId): ChapterId {
  return verseId.slice(0, verseId.lastIndexOf('.'));
}
