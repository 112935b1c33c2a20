import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { notesWords } from '../../constants/words/notes';
import { themedStyles, usePalette } from '../../hooks/useTheme';
import { corner, size, space } from '../../theme/tokens';
import { HIGHLIGHT_COLOURS, type HighlightColour } from '../../types/records';
import { recordGlyphs } from './recordGlyphs';

interface ColourChoicesProps {
  chosen: HighlightColour | undefined;
  onChoose: (colour: HighlightColour) => void;
}

export function ColourChoices({
  chosen,
  onChoose,
}: ColourChoicesProps): ReactElement {
  const styles = useStyles();
  const { highlight } = usePalette();
  return (
    <View style={styles.colours}>
      {HIGHLIGHT_COLOURS.map(colour => {
        const isChosen = colour === chosen;
        return (
          <Touchable
            key={colour}
            role="checkbox"
            aria-checked={isChosen}
            aria-label={notesWords.highlightIn(colour)}
            onPress={() => onChoose(colour)}
            style={[
              styles.colour,
              { backgroundColor: highlight[colour] },
              isChosen && styles.chosen,
            ]}
          >
            <Icon
              glyph={isChosen ? Check : recordGlyphs.highlight}
              tone={isChosen ? 'text' : 'muted'}
              points={size.smallIcon}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    colours: { flexDirection: 'row', gap: space.sm },
    colour: {
      flex: 1,
      alignItems: 'center',
      borderRadius: corner.md,
      borderWidth: 2,
      borderColor: 'transparent',
    },
    chosen: { borderColor: palette.text },
  }),
);
