import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { Banner } from '../../components/layout/Banner';
import { commonWords } from '../../constants/words/common';
import { usePackInfo } from '../../hooks/usePackInfo';

/** On the sample pack, a banner takes the top of every screen. */
export function SampleFrame({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const isSample = usePackInfo()?.isSample;
  return (
    <SafeAreaInsetsContext.Provider
      value={isSample ? { ...insets, top: 0 } : insets}
    >
      {isSample && (
        <View style={{ paddingTop: insets.top }}>
          <Banner>{commonWords.sampleBanner}</Banner>
        </View>
      )}
      {children}
    </SafeAreaInsetsContext.Provider>
  );
}
