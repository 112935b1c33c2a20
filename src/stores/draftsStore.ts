import { create } from 'zustand';
import { deviceRecords } from '../services/records/deviceRecords';
import type { VerseId } from '../types/bible';
import { onUserDataErased } from './eraseUserData';

/** Unsaved notes by verse: null for none, undefined until it has been read. */
export const useDrafts = create<Record<VerseId, string | null | undefined>>(
  () => ({}),
);

onUserDataErased(() => useDrafts.setState({}, true));

export async function loadDraft(verseId: VerseId): Promise<void> {
  if (useDrafts.getState()[verseId] !== undefined) return;
  const stored = await deviceRecords.readDraft(verseId).catch(() => null);
  useDrafts.setState(drafts => ({ [verseId]: stored, ...drafts }));
}

export function setDraft(verseId: VerseId, text: string | null): void {
  useDrafts.setState({ [verseId]: text });
}

/** Copies the draft as it now stands to the device, so that it outlives a restart. */
export function storeDraft(verseId: VerseId): Promise<void> {
  return deviceRecords.writeDraft(
    verseId,
    useDrafts.getState()[verseId] ?? null,
  );
}
