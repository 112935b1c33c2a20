import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import { recordKey } from '../../services/records/userRecords';
import { loadRecords, useRecordsStore } from '../../stores/recordsStore';
import type { ChapterId, VerseId } from '../../types/bible';
import type { VerseRecords } from '../../types/records';

/** Brings one chapter's records, or all, into the store, and counts those that cannot be read. */
export function useRecordsLoad(chapterId?: ChapterId): {
  load: UseQueryResult<null>;
  damaged: number;
} {
  const load = useQuery({
    queryKey: ['records', chapterId],
    queryFn: () => loadRecords(chapterId).then(() => null),
    gcTime: 0,
  });
  const start = chapterId ? `${chapterId}.` : '';
  const damaged = useRecordsStore(
    state => state.damaged.filter(key => key.startsWith(start)).length,
  );
  return { load, damaged };
}

export function useVerseRecords(verseId: VerseId): VerseRecords {
  return useRecordsStore(
    useShallow(
      ({ records }) =>
        ({
          bookmark: records.get(recordKey(verseId, 'bookmark')),
          highlight: records.get(recordKey(verseId, 'highlight')),
          note: records.get(recordKey(verseId, 'note')),
        }) as VerseRecords,
    ),
  );
}
