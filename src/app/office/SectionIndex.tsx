import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog } from '../../components/ui/Dialog';
import { Touchable } from '../../components/ui/Touchable';
import { UiText } from '../../components/ui/UiText';
import { officeWords } from '../../constants/words/office';
import { themedStyles } from '../../hooks/useTheme';
import { space } from '../../theme/tokens';
import type { OfficeSection } from '../../types/office';
import { PartTitle } from './PartTitle';

interface SectionIndexProps {
  sections: readonly OfficeSection[];
  current: number | undefined;
  onJump: (sectionIndex: number) => void;
  onClose: () => void;
}

export function SectionIndex({
  sections,
  current,
  onJump,
  onClose,
}: SectionIndexProps): ReactElement {
  const styles = useStyles();
  return (
    <Dialog title={officeWords.index} onClose={onClose}>
      <View>
        {sections.map(({ heading, source }, index) => (
          <Fragment key={index}>
            <PartTitle sections={sections} index={index} />
            <Touchable
              onPress={() => onJump(index)}
              style={[styles.entry, index === current && styles.current]}
            >
              <UiText>
                {heading}
                {typeof source === 'object' && (
                  <UiText
                    variant="small"
                    tone="muted"
                  >{`  ${source.label}`}</UiText>
                )}
              </UiText>
            </Touchable>
          </Fragment>
        ))}
      </View>
    </Dialog>
  );
}

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    entry: {
      paddingHorizontal: space.sm,
      borderLeftWidth: 3,
      borderColor: 'transparent',
    },
    current: {
      borderColor: palette.accent,
      backgroundColor: palette.accentWash,
    },
  }),
);
