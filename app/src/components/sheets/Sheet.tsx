import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SIZES} from '../../theme/sizes';
import {Text} from '../text/Text';
import {SheetFrame} from './SheetFrame';

interface SheetProps {
  title?: string;
  onClose(): void;
  children: ReactNode;
}

/**
 * Open for as long as it is mounted: `{isOpen && <Sheet onClose={close}>…</Sheet>}`. The keyboard
 * would cover it, so a text field belongs on a page.
 */
export function Sheet({title, onClose, children}: SheetProps): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SIZES.gutter;
  return (
    <SheetFrame onClose={onClose}>
      <BottomSheetScrollView
        onAccessibilityEscape={onClose}
        contentContainerStyle={[styles.content, {paddingBottom}]}>
        {title !== undefined && (
          <Text role="heading" variant="sheetTitle">
            {title}
          </Text>
        )}
        {children}
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: {gap: 12, paddingHorizontal: SIZES.sheetGutter, paddingTop: 4},
});
