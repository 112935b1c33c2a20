import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { usePalette } from '../../hooks/useTheme';
import { textVariants } from '../../theme/tokens';

export type Tone =
  | 'text'
  | 'muted'
  | 'accent'
  | 'onAccent'
  | 'onBrand'
  | 'rubric'
  | 'danger'
  | 'ground';

interface UiTextProps extends TextProps {
  variant?: keyof typeof textVariants;
  tone?: Tone;
}

/** The frame's text, in the system font. */
export function UiText({
  variant = 'body',
  tone = 'text',
  style,
  ...props
}: UiTextProps): ReactElement {
  const color = usePalette()[tone];
  return <Text {...props} style={[textVariants[variant], { color }, style]} />;
}
