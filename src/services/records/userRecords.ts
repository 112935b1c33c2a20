import * as z from 'zod/mini';
import { checkNote } from '../../domain/noteBody';
import type { ChapterId, VerseId } from '../../types/bible';
import type {
  RecordContent,
  RecordKind,
  UserRecord,
} from '../../types/records';
import type { UserStorage } from '../storage/userStorage';
import { draftSchema, recordSchema } from './recordSchema';

const RECORDS = 'records/';
const DRAFTS = 'drafts/';

/** Each record has a key of its own, so a write or a damaged value touches no other. */
export function recordKey(verseId: VerseId, kind: RecordKind): string {
  return `${verseId}/${kind}`;
}

/** A record under another's key counts as damaged. */
const belongsAt = (key: string, { verseId, kind }: UserRecord): boolean =>
  recordKey(verseId, kind) === key;

const schemaAt = (key: string): typeof recordSchema =>
  recordSchema.check(z.refine(record => belongsAt(key, record)));

interface FoundRecords {
  records: UserRecord[];
  /** The keys of values that cannot be read. They stay where they are. */
  damaged: string[];
}

/** Every call rejects if the device refuses it, and then has changed no record. */
export interface UserRecords {
  /** One chapter's records, or all of them. */
  list(chapterId?: ChapterId): Promise<FoundRecords>;
  /** Adds the record, or replaces the verse's one of that kind. */
  put(verseId: VerseId, content: RecordContent): Promise<UserRecord>;
  remove(verseId: VerseId, kind: RecordKind): Promise<void>;
  readDraft(verseId: VerseId): Promise<string | null>;
  writeDraft(verseId: VerseId, text: string | null): Promise<void>;
}

export function createUserRecords(
  storage: UserStorage,
  newId: () => string,
): UserRecords {
  function build(
    verseId: VerseId,
    content: RecordContent,
    present: UserRecord | null,
  ): UserRecord {
    const now = new Date().toISOString();
    const common = {
      id: present?.id ?? newId(),
      verseId,
      createdAt: present?.createdAt ?? now,
    };
    if (content.kind !== 'note') return { ...common, ...content };
    const { body, fault } = checkNote(content.body);
    if (fault) throw new RangeError(`The note cannot be saved: ${fault}`);
    return { ...common, kind: 'note', body, updatedAt: now };
  }

  return {
    async list(chapterId) {
      const start = chapterId ? `${chapterId}.` : '';
      const stored = await storage.readAll(RECORDS + start, recordSchema);
      const found: FoundRecords = { records: [], damaged: [] };
      stored.forEach((value, rest) => {
        const key = start + rest;
        if (value.status === 'ok' && belongsAt(key, value.data))
          found.records.push(value.data);
        else found.damaged.push(key);
      });
      return found;
    },

    async put(verseId, content) {
      const key = recordKey(verseId, content.kind);
      const record = await storage.update(
        RECORDS + key,
        schemaAt(key),
        present => build(verseId, content, present),
      );
      return record!;
    },

    async remove(verseId, kind) {
      const key = recordKey(verseId, kind);
      await storage.update(RECORDS + key, schemaAt(key), () => null);
    },

    async readDraft(verseId) {
      const stored = await storage.read(DRAFTS + verseId, draftSchema);
      return stored.status === 'ok' ? stored.data : null;
    },

    async writeDraft(verseId, text) {
      await storage.update(DRAFTS + verseId, draftSchema, () => text);
    },
  };
}
