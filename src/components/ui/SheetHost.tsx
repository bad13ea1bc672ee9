import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, use, useEffect, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';

const SheetCountContext = createContext<(countChange: number) => void>(() => undefined);

/** Draws the sheets of `children` above them, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [sheetCount, changeSheetCount] = useReducer((count: number, countChange: number) => count + countChange, 0);
  return (
    <SheetCountContext value={changeSheetCount}>
      <BottomSheetModalProvider>
        <View collapsable={false} aria-hidden={sheetCount > 0} style={styles.content}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetCountContext>
  );
}

/** Counts the calling sheet as open in the nearest `SheetHost`. */
export function useSheetRegistration(): void {
  const changeSheetCount = use(SheetCountContext);
  useEffect(() => {
    changeSheetCount(1);
    return () => changeSheetCount(-1);
  }, [changeSheetCount]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
