import { useState } from 'react';
import { notesWords } from '../../constants/words/notes';
import { checkNote } from '../../domain/noteBody';
import { chapterIdOf } from '../../domain/verseId';
import { setDraft, storeDraft, useDrafts } from '../../stores/draftsStore';
import { putRecord } from '../../stores/recordsStore';
import type { VerseId } from '../../types/bible';
import { useDeferredSave } from '../useDeferredSave';
import { useDraft } from './useDraft';
import { useRecordsLoad, useVerseRecords } from './useRecords';

const words = notesWords.editor;

interface NoteEditing {
  /** Undefined until the note and its draft have been read, so that neither is replaced unseen. */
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
  const { load } = useRecordsLoad(chapterIdOf(verseId));
  const text =
    !load.isSuccess || draft === undefined ? undefined : (draft ?? saved);
  const failure = load.isError ? notesWords.readFailed : refusal;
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
    error: fault === 'tooLong' ? words.tooLong(characters) : failure,
    type(next) {
      setRefusal(undefined);
      keep(next === saved ? null : next);
    },
    async save() {
      if (fault === 'empty') setRefusal(words.empty);
      if (fault) return;
      await putRecord(verseId, { kind: 'note', body }).then(
        () => {
          // What was typed during a slow write stays on screen, as a draft.
          if (useDrafts.getState()[verseId] === draft) finish();
        },
        () => setRefusal(words.saveFailed),
      );
    },
    discard: finish,
  };
}
