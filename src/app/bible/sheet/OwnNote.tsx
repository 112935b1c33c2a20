import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { UiText } from '../../../components/ui/UiText';
import { notesWords } from '../../../constants/words/notes';
import { useDraft } from '../../../hooks/records/useDraft';
import type { VerseId } from '../../../types/bible';
import type { Note } from '../../../types/records';
import { NoteText } from '../../notes/NoteText';
import { RecordButtons } from '../../notes/RecordButtons';

interface OwnNoteProps {
  verseId: VerseId;
  label: string;
  note: Note | undefined;
  onEdit: () => void;
  onRemove: () => void;
}

/** The reader's note on the verse, and a draft that is still waiting. */
export function OwnNote({
  verseId,
  label,
  note,
  onEdit,
  onRemove,
}: OwnNoteProps): ReactElement {
  const draft = useDraft(verseId);
  return (
    <>
      {note && (
        <View>
          <View style={styles.head}>
            <UiText
              role="heading"
              variant="label"
              tone="muted"
              style={styles.title}
            >
              {notesWords.yourNote}
            </UiText>
            <RecordButtons
              kind="note"
              label={label}
              onEdit={onEdit}
              onRemove={onRemove}
            />
          </View>
          <NoteText selectable>{note.body}</NoteText>
        </View>
      )}
      {!!draft && (
        <Card title={notesWords.draft} onPress={onEdit}>
          <UiText variant="small" tone="muted" numberOfLines={2}>
            {draft}
          </UiText>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
