import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { SnackbarProvider } from '@/components/feedback/SnackbarProvider';
import { ThemeProvider, type ThemeProviderProps } from '@/theme/ThemeProvider';

/** Mounts the root providers that the shared components depend on. */
export function UiProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider appearance={appearance}>
            <SnackbarProvider>{children}</SnackbarProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
