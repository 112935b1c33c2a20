import { useState } from 'react';
import { notesWords } from '../../constants/words/notes';
import { checkNote } from '../../domain/noteBody';
import { setDraft, storeDraft } from '../../stores/draftsStore';
import { putRecord } from '../../stores/recordsStore';
import type { VerseId } from '../../types/bible';
import { useDeferredSave } from '../useDeferredSave';
import { useDraft } from './useDraft';
import { useVerseRecords } from './useRecords';

const words = notesWords.editor;

interface NoteEditing {
  /** Undefined until the draft has been read. */
  text: string | undefined;
  characters: number;
  hasChanges: boolean;
  error: string | undefined;
  type(text: string): void;
  save(): Promise<void>;
  discard(): void;
}

/** What is typed is a draft until it is saved or discarded; only those two call `onDone`. */
export function useNoteEditing(
  verseId: VerseId,
  onDone: () => void,
): NoteEditing {
  const saved = useVerseRecords(verseId).note?.body ?? '';
  const draft = useDraft(verseId);
  const { defer, flush } = useDeferredSave();
  const [refusal, setRefusal] = useState<string>();
  const text = draft === null ? saved : draft;
  const { body, characters, fault } = checkNote(text ?? '');

  function keep(next: string | null): void {
    setDraft(verseId, next);
    defer(() =>
      storeDraft(verseId).catch(() =>
        setRefusal(shown => shown ?? words.draftFailed),
      ),
    );
  }

  function finish(): void {
    keep(null);
    flush();
    onDone();
  }

  return {
    text,
    characters,
    hasChanges: typeof draft === 'string',
    error: fault === 'tooLong' ? words.tooLong(characters) : refusal,
    type(next) {
      setRefusal(undefined);
      keep(next === saved ? null : next);
    },
    async save() {
      if (fault === 'empty') setRefusal(words.empty);
      if (fault) return;
      await putRecord(verseId, { kind: 'note', body }).then(finish, () =>
        setRefusal(words.saveFailed),
      );
    },
    discard: finish,
  };
}
