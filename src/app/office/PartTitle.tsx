import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { UiText } from '../../components/ui/UiText';
import { themedStyles } from '../../hooks/useTheme';
import { space } from '../../theme/tokens';
import type { OfficeSection } from '../../types/office';

/** In the joined office, names the hour that begins at this section, if one does. */
export function PartTitle({
  sections,
  index,
}: {
  sections: readonly OfficeSection[];
  index: number;
}): ReactNode {
  const styles = useStyles();
  const { part } = sections[index];
  if (!part || part === sections[index - 1]?.part) return null;
  return (
    <UiText role="heading" variant="label" tone="muted" style={styles.title}>
      {part}
    </UiText>
  );
}

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    title: {
      marginTop: space.lg,
      paddingBottom: space.xs,
      borderBottomWidth: 1,
      borderColor: palette.border,
      letterSpacing: 1,
      textTransform: 'uppercase',
    },
  }),
);
