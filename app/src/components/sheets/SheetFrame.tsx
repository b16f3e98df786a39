import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet';
import {NavigationContext} from '@react-navigation/native';
import {type PropsWithChildren, type ReactNode, use, useEffect, useRef} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useBackButton} from '../../hooks/useBackButton';
import {RADII, SIZES} from '../../theme/sizes';
import {useColors} from '../../theme/useColors';

interface SheetFrameProps {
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

/** VoiceOver skips only the siblings of a modal view, and this one stands beside the screens. */
function Dialog({children}: PropsWithChildren): ReactNode {
  return (
    <View role="dialog" aria-modal style={[StyleSheet.absoluteFill, styles.dialog]}>
      {children}
    </View>
  );
}

/** What `Sheet` and `ListSheet` share. Its children are drawn outside the screen that holds it. */
export function SheetFrame({onClose, children}: SheetFrameProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const screen = use(NavigationContext);
  const modal = useRef<BottomSheetModal>(null);
  useBackButton(onClose);
  useEffect(() => screen?.addListener('blur', onClose), [screen, onClose]);
  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
  }, []);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + SIZES.target}
      // A sheet that was unmounted still slides away, and must not close the one that replaced it.
      onDismiss={() => modal.current && onClose()}
      containerComponent={Dialog}
      backdropComponent={Backdrop}
      backgroundStyle={[styles.background, {backgroundColor: colors.card}]}
      handleIndicatorStyle={[styles.handle, {backgroundColor: colors.border}]}>
      {children}
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  dialog: {pointerEvents: 'box-none'},
  background: {borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet},
  handle: {width: 40, height: 5},
});
