import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';
import { previewParameters } from './previewParameters';

const INSETS = {
  none: { top: 0, bottom: 0, left: 0, right: 0 },
  smallPhone: { top: 20, bottom: 0, left: 0, right: 0 },
  phone: { top: 47, bottom: 34, left: 0, right: 0 },
  tablet: { top: 24, bottom: 20, left: 0, right: 0 },
};

export function PreviewSafeAreaProvider({ children }: { children: ReactNode }) {
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={INSETS[previewParameters.safeArea]}>{children}</SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}
