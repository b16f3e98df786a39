import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {
  type PropsWithChildren,
  type ReactNode,
  createContext,
  use,
  useEffect,
  useReducer,
} from 'react';
import {StyleSheet, View} from 'react-native';

const CountSheetsContext = createContext<(change: number) => void>(() => {});

/** Draws its children's sheets above them, and keeps screen readers out of what a sheet covers. */
export function SheetHost({children}: PropsWithChildren): ReactNode {
  const [openSheets, countSheets] = useReducer(
    (count: number, change: number) => count + change,
    0,
  );
  return (
    <CountSheetsContext value={countSheets}>
      <BottomSheetModalProvider>
        <View aria-hidden={openSheets > 0} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </CountSheetsContext>
  );
}

/** Holds one sheet and its backdrop, from sliding in until it has slid away. */
export function SheetLayer({children}: PropsWithChildren): ReactNode {
  const countSheets = use(CountSheetsContext);
  useEffect(() => {
    countSheets(1);
    return () => countSheets(-1);
  }, [countSheets]);

  return (
    <View role="dialog" style={[StyleSheet.absoluteFill, styles.layer]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  layer: {pointerEvents: 'box-none'},
});
