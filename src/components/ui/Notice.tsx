import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { size, space } from '../../theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { UiText } from './UiText';

interface NoticeProps {
  glyph: LucideIcon;
  title: string;
  hint?: string;
  /** What to do next; the first is the main one. */
  actions?: { label: string; onPress: () => void }[];
}

/** An empty or error state, in place of a screen's content. */
export function Notice({
  glyph,
  title,
  hint,
  actions = [],
}: NoticeProps): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={styles.notice}
      keyboardShouldPersistTaps="handled"
    >
      <Icon glyph={glyph} tone="muted" points={size.largeIcon} />
      <UiText role="heading" variant="title" style={styles.centred}>
        {title}
      </UiText>
      {!!hint && (
        <UiText tone="muted" style={styles.centred}>
          {hint}
        </UiText>
      )}
      {actions.map((action, index) => (
        <Button
          key={action.label}
          kind={index ? 'quiet' : 'primary'}
          {...action}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xxl,
  },
  centred: { textAlign: 'center' },
});
