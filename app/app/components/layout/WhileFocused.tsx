import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

/** On the web a tab that is out of sight stays in the document, where the keyboard would reach its buttons. */
export function WhileFocused({ children }: { children: ReactNode }) {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={{ flex: 1, display: isHidden ? 'none' : 'flex' }}>{children}</View>;
}
