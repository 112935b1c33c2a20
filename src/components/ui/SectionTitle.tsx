import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { UiText } from './UiText';

/** Names the group of cards beneath it. */
export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <UiText role="heading" variant="label" tone="muted" style={styles.title}>
      {children}
    </UiText>
  );
}

const styles = StyleSheet.create({ title: { paddingTop: space.md } });
