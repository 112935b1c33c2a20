import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { plainText, wordsOf } from '../../domain/richText';
import { useSettings } from '../../stores/settingsStore';
import { size } from '../../theme/tokens';
import type { RichText } from '../../types/text';
import { BookText } from './BookText';
import { Spans } from './Spans';

/** The width of a space in Noto Serif, as a share of the font size. */
const WORD_GAP = 0.26;

/** A line of verse. Native text has no indent, so its words wrap as boxes and the first hangs out. */
export function HangingLine({ text }: { text: RichText }): ReactElement {
  const fontSize = useSettings(settings => settings.fontSize);
  const columnGap = fontSize * useWindowDimensions().fontScale * WORD_GAP;
  const words = wordsOf(text);
  return (
    <View
      accessible
      aria-label={plainText(text)}
      style={[styles.line, { columnGap }]}
    >
      {words.map((word, index) => (
        <BookText key={index} style={index === 0 && styles.first}>
          <Spans text={word} />
        </BookText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', paddingLeft: size.hang },
  first: { marginLeft: -size.hang },
});
