import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet';
import {NavigationContext} from '@react-navigation/native';
import {type ReactNode, use, useEffect, useRef} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useBackButton} from '../../hooks/useBackButton';
import {RADII, SIZES} from '../../theme/sizes';
import {useColors} from '../../theme/useColors';
import {SheetLayer} from './SheetHost';

interface SheetFrameProps {
  onClose(): void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Close"
      accessibilityHint="Returns to the screen behind"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

/** The library's own ground and handle each tell a screen reader that they are a slider. */
function Ground({style}: BottomSheetBackgroundProps): ReactNode {
  const colors = useColors();
  return <View style={[style, styles.ground, {backgroundColor: colors.card}]} />;
}

function Handle(): ReactNode {
  const colors = useColors();
  return <View style={[styles.handle, {backgroundColor: colors.border}]} />;
}

/** What `Sheet` and `ListSheet` share. Its children are drawn outside the screen that holds it. */
export function SheetFrame({onClose, children}: SheetFrameProps): ReactNode {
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
      containerComponent={SheetLayer}
      backdropComponent={Backdrop}
      backgroundComponent={Ground}
      handleComponent={Handle}>
      {children}
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  ground: {
    pointerEvents: 'none',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  handle: {alignSelf: 'center', width: 40, height: 5, margin: 10, borderRadius: RADII.round},
});
