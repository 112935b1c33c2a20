import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useStackOptions } from '../../hooks/useStackOptions';

export default function BibleLayout(): ReactElement {
  return <Stack screenOptions={useStackOptions()} />;
}
