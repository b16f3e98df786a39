import {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import {type ReactElement, type ReactNode, useState} from 'react';
import {type ListRenderItemInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SIZES} from '../../theme/sizes';
import {useColors} from '../../theme/useColors';
import {Text} from '../text/Text';
import {SheetFrame} from './SheetFrame';

interface ListSheetProps<Item> {
  title: string;
  items: readonly Item[];
  keyOf(item: Item): string;
  renderItem(item: Item): ReactElement;
  header?: ReactNode;
  /** Stays in reach at the foot while the list scrolls. */
  footer?: ReactNode;
  empty?: ReactElement;
  onClose(): void;
}

/** A `Sheet` for hundreds of rows, of which it draws only those near the screen. */
export function ListSheet<Item>({
  title,
  items,
  keyOf,
  renderItem,
  header,
  footer,
  empty,
  onClose,
}: ListSheetProps<Item>): ReactNode {
  const backgroundColor = useColors().card;
  const paddingBottom = useSafeAreaInsets().bottom + SIZES.gutter;
  // The sheet takes its height from the list alone, so the list leaves room for the footer.
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <SheetFrame onClose={onClose}>
      <View onAccessibilityEscape={onClose} style={styles.fill}>
        <BottomSheetFlatList
          data={items}
          keyExtractor={keyOf}
          renderItem={({item}: ListRenderItemInfo<Item>) => renderItem(item)}
          ListEmptyComponent={empty}
          ListHeaderComponent={
            <View style={styles.header}>
              <Text role="heading" variant="sheetTitle">
                {title}
              </Text>
              {header}
            </View>
          }
          ListFooterComponent={<View style={{height: footerHeight}} />}
          contentContainerStyle={styles.content}
        />
        <View
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, {backgroundColor, paddingBottom}]}>
          {footer}
        </View>
      </View>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {paddingHorizontal: SIZES.sheetGutter},
  header: {gap: 12, paddingVertical: 4},
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: SIZES.sheetGutter,
    paddingTop: 8,
  },
});
