import { router } from 'expo-router';
import BookA from 'lucide-react-native/icons/book-a';
import BookMarked from 'lucide-react-native/icons/book-marked';
import BookOpen from 'lucide-react-native/icons/book-open';
import Church from 'lucide-react-native/icons/church';
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import Newspaper from 'lucide-react-native/icons/newspaper';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { UiText } from '../../components/ui/UiText';
import { todayWords } from '../../constants/words/today';
import { themedStyles } from '../../hooks/useTheme';
import { links } from '../../navigation/links';
import { corner, space } from '../../theme/tokens';

const TILES = [
  ['bible', BookOpen],
  ['breviary', BookMarked],
  ['readings', ScrollText],
  ['missal', Church],
  ['rosary', CircleDotDashed],
  ['dictionary', BookA],
  ['news', Newspaper],
] as const;

export function Tiles(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tiles}>
      {TILES.map(([section, glyph]) => (
        <Touchable
          key={section}
          onPress={() => router.navigate(links[section])}
          style={styles.tile}
        >
          <Icon glyph={glyph} tone="accent" />
          <UiText variant="label">{todayWords.tiles[section]}</UiText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    // As wide as its word at least, so that large text makes fewer columns and is never cut.
    tile: {
      flexGrow: 1,
      minWidth: '22%',
      alignItems: 'center',
      gap: space.xs,
      paddingVertical: space.md,
      paddingHorizontal: space.sm,
      borderRadius: corner.sm,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.surface,
    },
  }),
);
