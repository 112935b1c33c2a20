import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { UiText } from '../../components/ui/UiText';
import { settingsWords as words } from '../../constants/words/settings';
import { eraseUserData } from '../../stores/eraseUserData';
import { showToast } from '../../stores/toastStore';
import { space } from '../../theme/tokens';
import { SettingsGroup, SettingsRow } from './SettingsGroup';

export function YourData(): ReactElement {
  const [isAsking, setIsAsking] = useState(false);

  function erase(): void {
    setIsAsking(false);
    eraseUserData().then(
      () => showToast(words.erased),
      () => showToast(words.eraseFailed),
    );
  }

  return (
    <>
      <SettingsGroup title={words.data}>
        <SettingsRow title={words.privacy} detail={words.privacyHint} />
        <Touchable onPress={() => setIsAsking(true)} style={styles.row}>
          <Icon glyph={Trash} tone="danger" />
          <UiText variant="strong" tone="danger" style={styles.label}>
            {words.erase}
          </UiText>
        </Touchable>
      </SettingsGroup>
      {isAsking && (
        <ConfirmDialog
          title={words.eraseQuestion}
          message={words.eraseWarning}
          confirmLabel={words.eraseConfirm}
          onConfirm={erase}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
  },
  label: { flex: 1 },
});
