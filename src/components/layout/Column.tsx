import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size } from '../../theme/tokens';

/** Keeps content at a readable width on a tablet, and clear of a notch in landscape. */
export function Column({ style, ...props }: ViewProps): ReactElement {
  const { left, right } = useSafeAreaInsets();
  return (
    <View
      {...props}
      style={[styles.column, { paddingLeft: left, paddingRight: right }, style]}
    />
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
});
