import { noop } from 'es-toolkit';
import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { ThemeProvider, useTheme } from '@/theme/ThemeProvider';
import { Snackbar, type SnackbarContent, type SnackbarInsets } from './Snackbar';

const SHORT_DURATION_MS = 3000;
/** For errors, which take longer to read, and for actions, which take time to reach. */
const LONG_DURATION_MS = 7000;

type ShowSnackbar = (content: SnackbarContent) => void;

const ShowSnackbarContext = createContext<ShowSnackbar | null>(null);
const DismissSnackbarContext = createContext(noop);
const SetInsetsContext = createContext<((insets: SnackbarInsets) => void) | null>(null);

export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const { isDark } = useTheme();
  const [current, setCurrent] = useState<(SnackbarContent & { id: number }) | null>(null);
  const [insets, setInsets] = useState<SnackbarInsets>({ bottomInset: 0, footerHeight: 0 });

  useEffect(() => {
    if (!current) return;
    const isLong = current.action !== undefined || current.status === 'error';
    const timer = setTimeout(() => setCurrent(null), isLong ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [current]);

  // Callers list these functions as effect dependencies, so their identities must never change.
  const showSnackbar = useCallback((content: SnackbarContent) => {
    setCurrent((previous) => ({ ...content, id: (previous?.id ?? 0) + 1 }));
  }, []);
  const dismissSnackbar = useCallback(() => setCurrent(null), []);

  return (
    <ShowSnackbarContext value={showSnackbar}>
      <DismissSnackbarContext value={dismissSnackbar}>
        <SetInsetsContext value={setInsets}>{children}</SetInsetsContext>
      </DismissSnackbarContext>
      {/* The opposite theme separates the snackbar from the cards that it covers. */}
      <ThemeProvider appearance={isDark ? 'light' : 'dark'}>
        {current && (
          <Snackbar key={current.id} {...current} {...insets} onDismiss={dismissSnackbar} />
        )}
      </ThemeProvider>
    </ShowSnackbarContext>
  );
}

/** Returns a function that shows a message in place of the current one. */
export function useSnackbar(): ShowSnackbar {
  const showSnackbar = use(ShowSnackbarContext);
  if (!showSnackbar) throw new Error('useSnackbar requires a SnackbarProvider ancestor.');
  return showSnackbar;
}

export function useDismissSnackbar(): () => void {
  return use(DismissSnackbarContext);
}

/** Positions snackbars above `bottomInset` and `footerHeight` while `isEnabled`. */
export function useSnackbarInsets(
  { bottomInset, footerHeight }: SnackbarInsets,
  isEnabled: boolean,
): void {
  const setInsets = use(SetInsetsContext);

  useEffect(() => {
    if (isEnabled) setInsets?.({ bottomInset, footerHeight });
  }, [bottomInset, footerHeight, isEnabled, setInsets]);
}
