import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import type { VerseId } from '../../types/bible';
import type { Parallel } from '../../types/parallels';
import { useContent } from '../useContent';

const PREVIEW_VERSES = 3;

export interface PreviewedParallel extends Parallel {
  preview: string;
}

/** A verse's best parallels, read together with their previews so that no row moves under the thumb. */
export function useParallels(
  verseId: VerseId,
  limit: number,
): UseQueryResult<{ shown: PreviewedParallel[]; total: number }> {
  return useContent(
    ['parallels', verseId, String(limit)],
    async content => {
      async function withPreview(
        parallel: Parallel,
      ): Promise<PreviewedParallel> {
        const { passage } = parallel.citation;
        // One damaged text costs only its own preview.
        const verses = passage
          ? await content
              .getPassage(passage, PREVIEW_VERSES + 1)
              .catch(() => [])
          : [];
        const preview = verses
          .map(({ text }, index) => (index < PREVIEW_VERSES ? text : '…'))
          .join(' ');
        return { ...parallel, preview };
      }
      const all = await content.getParallels(verseId);
      const shown = await Promise.all(all.slice(0, limit).map(withPreview));
      return { shown, total: all.length };
    },
    { placeholderData: keepPreviousData },
  );
}
