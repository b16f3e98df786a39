import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {type ReactNode, useEffect, useRef} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useBackButton} from '../../hooks/useBackButton';
import {RADII, SIZES} from '../../theme/sizes';
import {useColors} from '../../theme/useColors';
import {Text} from '../text/Text';

interface SheetProps {
  title?: string;
  onClose(): void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Close"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

/** Open for as long as it is mounted: `{isOpen && <Sheet onClose={close}>…</Sheet>}`. */
export function Sheet({title, onClose, children}: SheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);
  useBackButton(() => modal.current?.dismiss());
  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
  }, []);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      topInset={insets.top + SIZES.gutter}
      // A sheet that was unmounted still slides away, and must not close the one that replaced it.
      onDismiss={() => modal.current && onClose()}
      backdropComponent={Backdrop}
      backgroundStyle={[styles.background, {backgroundColor: colors.card}]}
      handleIndicatorStyle={[styles.handle, {backgroundColor: colors.border}]}>
      <BottomSheetScrollView
        aria-modal
        onAccessibilityEscape={onClose}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, {paddingBottom: insets.bottom + SIZES.gutter}]}>
        {title !== undefined && (
          <Text role="heading" variant="sheetTitle">
            {title}
          </Text>
        )}
        {children}
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet},
  handle: {width: 40, height: 5},
  content: {gap: 12, paddingHorizontal: 20, paddingTop: 4},
});
