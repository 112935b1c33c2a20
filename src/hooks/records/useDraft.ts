import { useEffect } from 'react';
import { loadDraft, useDrafts } from '../../stores/draftsStore';
import type { VerseId } from '../../types/bible';

/** A verse's unsaved note: null for none, undefined while it is being read. */
export function useDraft(verseId: VerseId): string | null | undefined {
  useEffect(() => void loadDraft(verseId), [verseId]);
  return useDrafts(drafts => drafts[verseId]);
}
