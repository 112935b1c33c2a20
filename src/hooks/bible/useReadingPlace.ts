import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { amendVisit, useBackStack } from '../../stores/backStackStore';
import { saveSettings, useSettings } from '../../stores/settingsStore';
import type { Verse, VerseId } from '../../types/bible';
import type { ListPlace } from '../../types/listPlace';
import { useDeferredSave } from '../useDeferredSave';

function saveLastRead(lastReadVerseId: VerseId): void {
  if (useSettings.getState().lastReadVerseId !== lastReadVerseId)
    saveSettings({ lastReadVerseId });
}

/** Where a chapter opens, and the record of where its reader goes: for Back, and for the next start. */
export function useReadingPlace(
  screen: string,
  verses: readonly Verse[],
  opensAt: VerseId | null,
): { initial: ListPlace; onMove: (place: ListPlace) => void } {
  const { defer, flush } = useDeferredSave();
  const [initial] = useState(
    () =>
      useBackStack.getState()[screen]?.place ?? {
        index: Math.max(
          0,
          verses.findIndex(verse => verse.id === opensAt),
        ),
        past: 0,
      },
  );

  useFocusEffect(
    useCallback(() => {
      const place = useBackStack.getState()[screen]?.place ?? initial;
      amendVisit(screen, { place });
      saveLastRead(verses[place.index].id);
      return flush;
    }, [screen, verses, initial, flush]),
  );

  return {
    initial,
    onMove(place) {
      amendVisit(screen, { place });
      defer(() => saveLastRead(verses[place.index].id));
    },
  };
}
