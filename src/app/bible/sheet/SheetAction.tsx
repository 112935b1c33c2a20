import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { UiText } from '../../../components/ui/UiText';
import { themedStyles } from '../../../hooks/useTheme';
import { corner, size, space } from '../../../theme/tokens';

interface SheetActionProps {
  glyph: LucideIcon;
  label: string;
  /** Makes it a toggle. */
  isOn?: boolean;
  onPress: () => void;
}

export function SheetAction({
  glyph,
  label,
  isOn,
  onPress,
}: SheetActionProps): ReactElement {
  const styles = useStyles();
  const tone = isOn ? 'onAccent' : 'accent';
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'checkbox'}
      aria-checked={isOn}
      onPress={onPress}
      style={[styles.action, isOn && styles.on]}
    >
      <Icon glyph={glyph} tone={tone} points={size.smallIcon} />
      <UiText variant="label" tone={tone}>
        {label}
      </UiText>
    </Touchable>
  );
}

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    action: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.xs,
      paddingHorizontal: space.sm,
      borderRadius: corner.md,
      backgroundColor: palette.surface,
    },
    on: { backgroundColor: palette.accent },
  }),
);
