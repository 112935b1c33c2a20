import { create } from 'zustand';
import { deviceRecords } from '../services/records/deviceRecords';
import { recordKey } from '../services/records/userRecords';
import type { ChapterId, VerseId } from '../types/bible';
import type { RecordContent, RecordKind, UserRecord } from '../types/records';
import { onUserDataErased } from './eraseUserData';

/** The records read so far, by key. A change shows only once the device has stored it. */
interface RecordsState {
  records: ReadonlyMap<string, UserRecord>;
  damaged: readonly string[];
  hasAll: boolean;
}

export const useRecordsStore = create<RecordsState>(() => ({
  records: new Map(),
  damaged: [],
  hasAll: false,
}));

onUserDataErased(() =>
  useRecordsStore.setState({ records: new Map(), damaged: [] }),
);

/** Reads one chapter's records, or all of them. */
export async function loadRecords(chapterId?: ChapterId): Promise<void> {
  if (useRecordsStore.getState().hasAll) return;
  const found = await deviceRecords.list(chapterId);
  if (chapterId && !found.records.length && !found.damaged.length) return;
  useRecordsStore.setState(state => {
    const records = new Map(state.records);
    for (const record of found.records)
      records.set(recordKey(record.verseId, record.kind), record);
    return {
      records,
      damaged: Array.from(new Set([...state.damaged, ...found.damaged])),
      hasAll: state.hasAll || !chapterId,
    };
  });
}

function show(key: string, record: UserRecord | null): void {
  useRecordsStore.setState(state => {
    const records = new Map(state.records);
    if (record) records.set(key, record);
    else records.delete(key);
    return { records, damaged: state.damaged.filter(other => other !== key) };
  });
}

export async function putRecord(
  verseId: VerseId,
  content: RecordContent,
): Promise<void> {
  const record = await deviceRecords.put(verseId, content);
  show(recordKey(verseId, content.kind), record);
}

export async function removeRecord(
  verseId: VerseId,
  kind: RecordKind,
): Promise<void> {
  await deviceRecords.remove(verseId, kind);
  show(recordKey(verseId, kind), null);
}
