import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useListPadding } from '../../hooks/useListPadding';
import { space } from '../../theme/tokens';

/** A short screen's content: a scrolling stack of cards or paragraphs. */
export function ScrollBody({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    // Focusable, so that a keyboard can scroll a page that has only text.
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useListPadding(), styles.stack]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ stack: { flexGrow: 1, gap: space.sm } });
