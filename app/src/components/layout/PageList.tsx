import {FlashList, type FlashListProps} from '@shopify/flash-list';
import type {ReactNode} from 'react';

// FlashList would otherwise hold the old first row in place, and hide one that moves above it.
const FREE_TO_REORDER = {disabled: true};

/** A page's list of rows, usually under a search field. */
export function PageList<Item>(props: FlashListProps<Item>): ReactNode {
  return (
    <FlashList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FREE_TO_REORDER}
      {...props}
    />
  );
}
