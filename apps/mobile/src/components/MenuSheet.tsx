import { type ReactNode, useRef } from 'react';
import { Platform } from 'react-native';

import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { ListGroup } from './ListGroup';
import { ListRow, type ListRowProps } from './ListRow';

export interface MenuItem extends ListRowProps {
  onPress: () => void;
}

interface MenuSheetProps extends Omit<BottomSheetProps, 'onDismiss'> {
  items: MenuItem[];
}

/** Closes itself when an item is pressed, then runs the item's action. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactNode {
  const pendingItem = useRef<MenuItem | null>(null);

  function selectItem(item: MenuItem): void {
    sheetProps.onClose();
    // iOS cannot present another sheet or an alert until this one is dismissed.
    if (Platform.OS === 'ios') pendingItem.current = item;
    else item.onPress();
  }

  function runPendingItem(): void {
    pendingItem.current?.onPress();
    pendingItem.current = null;
  }

  return (
    <BottomSheet {...sheetProps} onDismiss={runPendingItem}>
      <ListGroup>
        {items.map((item) => (
          <ListRow key={item.label} {...item} onPress={() => selectItem(item)} />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
