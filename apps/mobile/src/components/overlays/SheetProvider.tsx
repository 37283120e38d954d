import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { noop } from 'es-toolkit';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetSheetCountContext = createContext<Dispatch<SetStateAction<number>>>(noop);

/** Sheets render in this provider, so all contexts that they use must be outside it. */
export function SheetProvider({ children }: PropsWithChildren): ReactNode {
  const [sheetCount, setSheetCount] = useState(0);

  return (
    <SetSheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          // Android has no `accessibilityViewIsModal`.
          importantForAccessibility={sheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetSheetCountContext>
  );
}

/** Hides the provider's other content from screen readers while it is mounted. */
export function SheetContainer({ children }: PropsWithChildren): ReactNode {
  const setSheetCount = use(SetSheetCountContext);

  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);

  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  container: { pointerEvents: 'box-none' },
});
