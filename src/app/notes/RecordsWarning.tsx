import type { ReactElement } from 'react';
import { Banner } from '../../components/layout/Banner';
import { notesWords } from '../../constants/words/notes';
import { useRecordsLoad } from '../../hooks/records/useRecords';
import type { ChapterId } from '../../types/bible';

/** Reads a chapter's records, or all, and says so if any cannot be read. */
export function RecordsWarning({
  chapterId,
}: {
  chapterId?: ChapterId;
}): ReactElement | null {
  const { load, damaged } = useRecordsLoad(chapterId);
  if (load.isError) return <Banner>{notesWords.readFailed}</Banner>;
  return damaged > 0 ? <Banner>{notesWords.damaged(damaged)}</Banner> : null;
}
