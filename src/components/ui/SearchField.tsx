import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { commonWords } from '../../constants/words/common';
import { themedStyles, usePalette } from '../../hooks/useTheme';
import { corner, size, space, textVariants } from '../../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'onSubmitEditing'
> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  ...props
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon glyph={Search} tone="muted" points={size.smallIcon} />
      <TextInput
        {...props}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={usePalette().muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          glyph={X}
          tone="muted"
          label={commonWords.clearSearch}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      marginHorizontal: space.lg,
      marginTop: space.lg,
      marginBottom: space.sm,
      paddingLeft: space.md,
      borderRadius: corner.md,
      borderWidth: 1,
      borderColor: palette.border,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: size.target,
      paddingHorizontal: space.sm,
      fontSize: textVariants.body.fontSize,
      color: palette.text,
      // The caret already shows where the focus is.
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
  }),
);
