import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { ThemeProvider, useTheme } from '@/theme/ThemeProvider';
import { Snackbar, type SnackbarContent } from './Snackbar';

const SHORT_DURATION_MS = 3000;
/** For errors, which take longer to read, and for actions, which take time to reach. */
const LONG_DURATION_MS = 7000;

type ShowSnackbar = (content: SnackbarContent) => void;

const ShowSnackbarContext = createContext<ShowSnackbar | null>(null);
const SetBottomInsetContext = createContext<((inset: number) => void) | null>(null);

export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const { isDark } = useTheme();
  const [current, setCurrent] = useState<(SnackbarContent & { id: number }) | null>(null);
  const [bottomInset, setBottomInset] = useState(0);

  useEffect(() => {
    if (!current) return;
    const isLong = current.action !== undefined || current.status === 'error';
    const timer = setTimeout(() => setCurrent(null), isLong ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [current]);

  // Callers list this function as an effect dependency, so its identity must never change.
  const showSnackbar = useCallback((content: SnackbarContent) => {
    setCurrent((previous) => ({ ...content, id: (previous?.id ?? 0) + 1 }));
  }, []);

  return (
    <ShowSnackbarContext value={showSnackbar}>
      <SetBottomInsetContext value={setBottomInset}>{children}</SetBottomInsetContext>
      {/* The opposite theme separates the snackbar from the cards that it covers. */}
      <ThemeProvider appearance={isDark ? 'light' : 'dark'}>
        {current && (
          <Snackbar
            key={current.id}
            {...current}
            bottomInset={bottomInset}
            onDismiss={() => setCurrent(null)}
          />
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

/** Keeps snackbars `bottomInset` points above the window's bottom edge while `isEnabled`. */
export function useSnackbarInset(bottomInset: number, isEnabled: boolean): void {
  const setBottomInset = use(SetBottomInsetContext);

  useEffect(() => {
    if (isEnabled) setBottomInset?.(bottomInset);
  }, [bottomInset, isEnabled, setBottomInset]);
}
