import { useRef, useState, type ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { UiText } from '../../components/ui/UiText';
import { commonWords } from '../../constants/words/common';
import { notesWords } from '../../constants/words/notes';
import { useNoteEditing } from '../../hooks/records/useNoteEditing';
import { themedStyles, usePalette } from '../../hooks/useTheme';
import {
  FRAME_MAX_FONT_SCALE,
  size,
  space,
  textVariants,
} from '../../theme/tokens';
import type { VerseId } from '../../types/bible';

const words = notesWords.editor;

interface NoteEditorProps {
  verseId: VerseId;
  /** The verse's citation. */
  label: string;
  onClose: () => void;
}

/** Takes the whole screen above the keyboard. Going back keeps the draft; Cancelar asks before dropping it. */
export function NoteEditor({
  verseId,
  label,
  onClose,
}: NoteEditorProps): ReactElement {
  const styles = useStyles();
  const { muted } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const editing = useNoteEditing(verseId, onClose);
  const [isAsking, setIsAsking] = useState(false);
  const field = useRef<TextInput>(null);
  const message = isAsking ? words.discardQuestion : editing.error;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={words.title(label)}
      // Not autoFocus: until the modal is up, the one beneath it holds the focus.
      onShow={() => requestAnimationFrame(() => field.current?.focus())}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar, whose margin is then not needed.
        keyboardVerticalOffset={-bottom}
        style={styles.editor}
      >
        <Screen
          title={words.title(label)}
          subtitle={words.count(editing.characters)}
          onBack={onClose}
        >
          <TextInput
            ref={field}
            multiline
            disableFullscreenUI
            aria-label={words.field}
            placeholder={words.placeholder}
            placeholderTextColor={muted}
            value={editing.text ?? ''}
            onChangeText={editing.type}
            style={styles.field}
          />
          <View style={[styles.foot, { paddingBottom: bottom + space.sm }]}>
            {message && (
              <UiText
                role="alert"
                variant="label"
                tone="danger"
                maxFontSizeMultiplier={FRAME_MAX_FONT_SCALE}
              >
                {message}
              </UiText>
            )}
            {isAsking ? (
              <View style={styles.buttons}>
                <Button
                  kind="danger"
                  label={words.discard}
                  onPress={editing.discard}
                />
                <Button
                  kind="secondary"
                  label={words.goOn}
                  onPress={() => setIsAsking(false)}
                />
              </View>
            ) : (
              <View style={styles.buttons}>
                <Button
                  kind="quiet"
                  label={commonWords.cancel}
                  onPress={
                    editing.hasChanges ? () => setIsAsking(true) : onClose
                  }
                />
                <Button label={words.save} onPress={editing.save} />
              </View>
            )}
          </View>
        </Screen>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    editor: { flex: 1, backgroundColor: palette.ground },
    field: {
      ...textVariants.body,
      flex: 1,
      minHeight: size.target,
      padding: space.lg,
      textAlignVertical: 'top',
      color: palette.text,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    foot: {
      gap: space.sm,
      paddingHorizontal: space.lg,
      paddingTop: space.sm,
      borderTopWidth: 1,
      borderColor: palette.border,
    },
    buttons: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      gap: space.sm,
    },
  }),
);
